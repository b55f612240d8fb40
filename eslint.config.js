import js from '@eslint/js';
import lingui from 'eslint-plugin-lingui';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.{test,spec}.{ts,tsx}', '**/testing/**', 'e2e/**'];

const workspace = name => [`@jobsite/${name}`, `@jobsite/${name}/*`, `**/../${name}/src/**`];
const forbidImports = (message, group) => ({
  'no-restricted-imports': ['error', {patterns: [{group, message}]}],
});

const CORE_ONLY = {
  group: ['app', 'e2e', 'bench'].flatMap(workspace),
  message: 'The server may use core only.',
};

/** The folders and files of server/src, from the top. Whatever is not named is on the ground. */
const SERVER_FLOORS = [
  'cli|demo|nodeClient|server|metrics',
  'accounts|sites|membership|location|groups|tokens|places|plans|radio',
  'rooms',
];

const filesOn = floor =>
  floor.split('|').flatMap(name => [`server/src/${name}/**`, `server/src/${name}.ts`]);

/** Each entry covers what stands below one more floor, and overrides the entry before it. */
const downwardImports = SERVER_FLOORS.map((_, index) => {
  const above = SERVER_FLOORS.slice(0, index + 1).join('|');
  const upward = prefix => ({
    regex: `^${prefix}(${above})(/|$)`,
    message: "The server's folders import only downward: see docs/architecture.md.",
  });
  const restricted = (files, prefix) => ({
    files: [files],
    ignores: [...TESTS, ...filesOn(above)],
    rules: {'no-restricted-imports': ['error', {patterns: [CORE_ONLY, upward(prefix)]}]},
  });
  return [restricted('server/src/*.ts', '\\./'), restricted('server/src/*/**', '(\\.\\./)+')];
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
  {files: ['server/**'], rules: {'no-restricted-imports': ['error', {patterns: [CORE_ONLY]}]}},
  downwardImports,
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
  {
    files: ['app/src/**/*.{ts,tsx}'],
    // These hold names, and errors that no user sees.
    ignores: [
      ...TESTS,
      'app/src/audio/**',
      'app/src/{constants/screens,i18n/index,location/gps.web,startup/secureServer}.ts',
    ],
    plugins: {lingui},
    rules: {
      'lingui/t-call-in-function': 'error',
      'lingui/no-unlocalized-strings': [
        'error',
        {
          // Text for users starts with a capitalised word.
          ignore: ['^(?![A-Z][a-z]+\\b)', '^(Jobsite Push Talk|Wallet)$'],
          ignoreNames: ['screen', 'Authorization'],
          ignoreFunctions: ['api'],
        },
      ],
    },
  },
  {
    files: ['{app,core}/src/**'],
    ignores: [...TESTS, '**/*.web.*', '**/web/**'],
    rules: {
      // Browsers, Node and the types have all of these, so nothing else would notice.
      'no-restricted-properties': [
        'error',
        ...[
          {property: 'toSorted'},
          {property: 'throwIfAborted'},
          {object: 'Object', property: 'groupBy'},
          {object: 'Map', property: 'groupBy'},
          {object: 'Array', property: 'fromAsync'},
          {object: 'AbortSignal', property: 'abort'},
          {object: 'crypto', allowProperties: ['getRandomValues']},
          {object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat']},
        ].map(builtIn => ({...builtIn, message: 'Hermes lacks it, so it throws on a phone.'})),
      ],
    },
  },
);
