import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.{test,spec}.{ts,tsx}', '**/testing/**', 'e2e/**'];

const workspace = name => [`@jobsite/${name}`, `@jobsite/${name}/*`, `**/../${name}/src/**`];
const forbidImports = (message, group) => ({
  'no-restricted-imports': ['error', {patterns: [{group, message}]}],
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', '.cache', 'app/ios', 'app/android']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {files: ['**/*.{js,cjs,mjs}'], languageOptions: {globals: globals.node}},
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
    },
  },
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: forbidImports('core uses no other workspace, no React and no Node.', [
      ...['server', 'app', 'e2e', 'bench'].flatMap(workspace),
      'node:*',
      'react*',
      'expo*',
    ]),
  },
  {
    files: ['server/**'],
    rules: forbidImports(
      'The server may use core only.',
      ['app', 'e2e', 'bench'].flatMap(workspace),
    ),
  },
  {
    files: ['app/**'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      ...forbidImports('The app may use core only.', ['server', 'e2e', 'bench'].flatMap(workspace)),
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // Metro finds assets, and Jest its mocks, through require().
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
