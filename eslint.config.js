const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The directories of src/ that each layer may import, besides itself. */
const ALLOWED_IMPORTS = {
  domain: ['utils'],
  utils: [],
  locales: ['domain', 'utils'],
  theme: ['domain'],
  db: ['domain', 'utils'],
  api: ['domain', 'utils'],
  ports: ['api', 'db', 'domain', 'utils'],
  services: ['api', 'db', 'domain', 'locales', 'ports', 'utils'],
  adapters: ['api', 'db', 'domain', 'locales', 'ports', 'theme', 'components', 'utils'],
  components: ['domain', 'locales', 'theme', 'utils'],
  contexts: ['components', 'domain', 'locales', 'ports', 'services', 'theme', 'utils'],
  hooks: [
    'components',
    'contexts',
    'domain',
    'locales',
    'navigation',
    'ports',
    'services',
    'utils',
  ],
  screens: ['components', 'domain', 'hooks', 'locales', 'navigation', 'ports', 'theme', 'utils'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'android',
    'ios',
    'server',
    'playwright-report',
    'test-results',
    'src/api/schema.ts',
    'src/db/migrations',
  ]),
  expoConfig,
  {
    rules: {
      // These rules parse every imported package and repeat checks that TypeScript makes.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,dev,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: ['./index.ts', './src'], from: ['./dev', './test'] }, ...layerZones] },
      ],
    },
  },
  {
    files: ['src/{api,db,domain,services,utils}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo)',
              message: 'This layer runs without React or native modules. Use a port.',
            },
          ],
        },
      ],
    },
  },
]);
