const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/(server|media|dist|e2e)/'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpJest.js'],
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
  ],
};
