import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TESTS = ['**/*.test.js', 'server/testing/**', 'mobile/tests/**'];
const SERVER_BASE = 'db,ledger,deadlines,gateways,cases,changes,threads,notices,photos,city';
const SERVER_FEATURES =
  'home|pickups|quotes|bookings|messages|wallet|rewards|impact|community|operator|demo|live|cli';
const SERVER_ROUTE_FILES = ['server/**/{index,*routes,answers,inputs}.js', 'server/{http,cli,bin}/**'];

// Imports run one way. A later entry replaces an earlier one for the same file, so each lists all that it bans.
const ban = (files, patterns, ignores = []) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const folders = (names, message) => ({ regex: `^(\\.\\./)+(${names})(/|$)`, message });

const noServer = folders('server', 'The app reaches the server through its API.');
const noRoutes = folders('app', 'Routes import screens, never the other way.');
const noTransport = { regex: '^axios|/api/client$', message: 'Only services talk to the API.' };
const noRouteFiles = {
  regex: '[/-]routes\\.js$|^fastify',
  message: 'Routes call operations, never the other way.',
};

const importDirections = [
  ban(
    ['core/**'],
    [
      {
        regex: '^(?!\\./|(geo-coordinates-parser|ibantools)$)',
        message: 'core is pure: it imports only itself and two parsers.',
      },
    ],
  ),
  ban(['server/*/**'], [noRouteFiles], SERVER_ROUTE_FILES),
  ban(
    [`server/{${SERVER_BASE}}/**`],
    [noRouteFiles, folders(SERVER_FEATURES, 'Features stand on this layer. Reach them through a hook.')],
    SERVER_ROUTE_FILES,
  ),
  ban(['mobile/{app,components}/**'], [noServer, noRoutes, noTransport]),
  ban(
    ['mobile/{hooks,context}/**'],
    [noServer, noRoutes, noTransport, folders('components', 'Components use hooks, never the other way.')],
  ),
  ban(
    ['mobile/{services,utils,styles,localization}/**'],
    [
      noServer,
      noRoutes,
      folders('components|hooks|context', 'This layer lies beneath components and hooks.'),
    ],
  ),
];

export default defineConfig([
  globalIgnores(['web', 'data', 'test-results', 'mobile/{dist,generated,android,ios,.expo,public}']),
  { files: ['**/*.{js,jsx,mjs,cjs}'], extends: [js.configs.recommended] },
  { ignores: ['core/**', 'mobile/**'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  { files: ['mobile/**/*.mjs'], languageOptions: { globals: globals.node } },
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
  importDirections,
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', { object: 'Date', property: 'now' }] },
  },
]);
