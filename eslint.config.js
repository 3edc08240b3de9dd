import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';

const TESTS = ['**/*.test.js', 'server/testing/**', 'mobile/tests/**'];
const SERVER_ROUTE_FILES = ['server/**/{index,*routes,answers,inputs}.js', 'server/{http,cli,bin}/**'];

const NOT_IN_HERMES = [{ property: 'toSorted' }, { property: 'groupBy' }, { property: 'withResolvers' }].map(
  (name) => ({ ...name, message: "A phone's JavaScript engine lacks it." }),
);

// A folder imports only those listed before it, so no cycle can form. A new folder needs a place here.
const FOLDER_ORDER = {
  server: `
    db changes deadlines limits ledger outcomes sessions http
    city photos live notices threads impact cases accounts gateways health
    community wallet pickups quotes bookings messages rewards
    home operator demo backups cli bin`,
  'mobile/components': `
    ui calendar map terms help messages notices demo wallet payments impact challenges feed rewards
    account addresses pickup pickupForm collector requests quotes checkout reputation bookings provider
    profile home shell`,
  'mobile/hooks': `
    notices messages wallet payments addresses pickup collector requests quotes checkout provider shell`,
};

const folderZones = Object.entries(FOLDER_ORDER).flatMap(([root, names]) => {
  const order = names.trim().split(/\s+/);
  const all = readdirSync(join(import.meta.dirname, root), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => name);
  return all.map((folder) => ({
    target: `${root}/${folder}`,
    from: all
      .filter((other) => other !== folder && !order.slice(0, order.indexOf(folder) + 1).includes(other))
      .map((other) => `${root}/${other}`),
    message: 'Only folders listed before this one in FOLDER_ORDER may be imported.',
  }));
});

const assemblyZone = {
  target: 'server/!(backups|cli|bin)/**/*.js',
  from: 'server/{features,serve,open-*}.js',
  message: 'These files put the features together. Reach another feature through a hook.',
};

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
    files: Object.keys(FOLDER_ORDER).map((root) => `${root}/**`),
    ignores: TESTS,
    // Expo's rules hold the name "import".
    plugins: { folders: importPlugin },
    settings: { 'import/resolver': { node: { extensions: ['.js', '.jsx'] } } },
    rules: {
      'folders/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [...folderZones.filter(({ from }) => from.length > 0), assemblyZone],
        },
      ],
    },
  },
  {
    files: ['mobile/**'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] },
  },
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES, { object: 'Date', property: 'now' }] },
  },
]);
