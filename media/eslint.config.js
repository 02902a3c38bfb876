import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

export default defineConfig(
  { ignores: ['output/'] },
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
);
