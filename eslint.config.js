const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**'];

/** Maps each production directory to the other directories that it may import. */
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', 'lib/runtime', 'lib/services', 'lib/domain', 'constants'],
  components: ['hooks', 'lib/runtime', 'lib/services', 'lib/domain', 'constants'],
  hooks: ['lib/runtime', 'lib/services', 'lib/domain', 'constants'],
  'lib/runtime': ['lib/storage', 'lib/services', 'lib/domain', 'locales', 'constants'],
  'lib/storage': ['lib/services', 'lib/domain'],
  'lib/adapters': ['lib/services', 'lib/domain', 'constants'],
  'lib/services': ['lib/domain'],
  'lib/domain': [],
  locales: [],
  constants: [],
};
const DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'test', 'scripts'];

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
    target: directory,
    from: DIRECTORIES.filter((other) => other !== directory && !allowed.includes(other)),
  })),
  { target: 'index.ts', from: ['dev', 'test', 'scripts'] },
  { target: 'dev', from: ['test', 'lib/adapters'] },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'screenshots/', 'test-results/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: { 'import/no-duplicates': 'error' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
