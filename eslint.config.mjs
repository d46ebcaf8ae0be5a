import { readdirSync } from 'node:fs';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const MOBILE_SOURCE = './apps/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** A layer imports only from the layers before it. */
const MOBILE_LAYERS = [
  'platform',
  'database',
  'services',
  'state',
  'ui',
  'components',
  'features',
  'shell',
  'app',
];

const importZones = [
  { target: './packages', from: './apps', message: 'A package imports no app.' },
  { target: './packages/contract', from: './packages/agronomy', message: 'The contract imports no package.' },
  { target: './apps/mobile', from: './apps/server', message: 'The apps meet only in the HTTP contract.' },
  { target: './apps/server', from: './apps/mobile', message: 'The apps meet only in the HTTP contract.' },
  ...['mobile', 'server'].map((app) => ({
    target: [`./apps/${app}/src`, `./apps/${app}/index.ts`],
    from: ['dev', 'test', 'scripts'].map((directory) => `./apps/${app}/${directory}`),
    message: 'Production code imports no stand-in or tooling.',
  })),
  ...MOBILE_LAYERS.slice(0, -1).map((layer, index) => ({
    target: `${MOBILE_SOURCE}/${layer}`,
    from: MOBILE_LAYERS.slice(index + 1).map((higherLayer) => `${MOBILE_SOURCE}/${higherLayer}`),
    message: `The order of layers is ${MOBILE_LAYERS.join(' < ')}.`,
  })),
  ...readdirSync(new URL(`${MOBILE_SOURCE}/features`, import.meta.url)).map((feature) => ({
    target: `${MOBILE_SOURCE}/features/${feature}`,
    from: `${MOBILE_SOURCE}/features`,
    except: [`./${feature}`],
    message: 'Features meet through the database, the routes and the shared layers.',
  })),
];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'apps/mobile/{ios,android}', 'test-results', 'playwright-report']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'apps/mobile' } },
      // The type checker covers the exports of dependencies, and parsing them takes minutes.
      'import/ignore': ['node_modules'],
    },
    rules: { eqeqeq: 'error', 'no-console': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map(({ rules }) => rules)),
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: importZones, basePath: import.meta.dirname }],
    },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: ['apps/mobile/src/database/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>.',
            },
          ],
          patterns: [
            {
              group: ['@nozbe/watermelondb', '@/database/read', '@/database/transaction'],
              message: 'Queries and transactions belong in src/database.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/scripts/**', 'apps/server/dev/**', 'benchmarks/**', ...TEST_FILES],
    rules: { 'no-console': 'off' },
  },
  {
    ignores: ['apps/mobile/**'],
    rules: {
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
]);
