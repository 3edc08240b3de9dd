import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

export default defineConfig([
  globalIgnores(['web', 'data', 'test-results', 'mobile/{dist,android,ios,.expo,public}']),
  { files: ['**/*.{js,jsx,mjs,cjs}'], extends: [js.configs.recommended] },
  { ignores: ['core/**', 'mobile/**'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['mobile/**/*.{js,jsx}'],
    extends: [expo],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { 'no-console': 'error' },
  },
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'max-lines': ['error', 400],
    },
  },
]);
