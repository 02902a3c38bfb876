const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const LAYER_DEPENDENCIES = {
  domain: [],
  config: [],
  constants: ['domain'],
  database: ['domain'],
  services: ['domain', 'database', 'config', 'assets'],
  context: ['domain', 'database', 'services', 'config', 'constants'],
  hooks: ['domain', 'database', 'services', 'config', 'constants', 'context'],
  components: ['domain', 'constants', 'context', 'assets'],
  app: ['domain', 'services', 'config', 'constants', 'context', 'hooks', 'components', 'assets'],
};
const DIRECTORIES = [...Object.keys(LAYER_DEPENDENCIES), 'assets', 'dev', 'scripts', 'e2e'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const importZones = Object.entries(LAYER_DEPENDENCIES).map(([layer, dependencies]) => ({
  target: `./${layer}`,
  from: DIRECTORIES.filter((name) => name !== layer && !dependencies.includes(name)).map(
    (name) => `./${name}`,
  ),
  message: `${layer}/ may import only: ${dependencies.join(', ') || 'itself'}.`,
}));

module.exports = defineConfig([
  globalIgnores([
    'server',
    'media',
    '**/dist',
    '**/.expo',
    'assets/generated',
    '**/*.generated.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // The type checker covers these, and they parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-restricted-paths': [
        'error',
        { zones: [...importZones, { target: './index.tsx', from: './dev' }] },
      ],
    },
  },
  {
    files: ['domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'node:*'] }] },
  },
  { files: TEST_FILES, rules: { 'import/no-restricted-paths': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
