const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

/** From top to bottom. A layer imports only the layers after it. */
const LAYERS = ['navigation', 'screens', 'hooks', 'services', 'sync', 'db', 'platform', 'models'];

/** Directories that import no hook, service or query. */
const PURE_DIRECTORIES = ['components', 'stores', 'imaging', 'theme'];

function createZone(directory, forbiddenLayers) {
  return { target: `./src/${directory}`, from: forbiddenLayers.map((layer) => `./src/${layer}`) };
}

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => createZone(layer, LAYERS.slice(0, index + 1))),
  ...PURE_DIRECTORIES.map((directory) => createZone(directory, LAYERS.slice(0, 6))),
  createZone('screens', ['db']),
  createZone('platform', ['db']),
  { target: ['./src', './server', './protocol', './index.ts'], from: ['./dev', './test'] },
  { target: './src', from: './server' },
  { target: ['./server', './protocol'], from: './src' },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/', 'playwright-report/'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      // React Navigation types its hooks through an empty interface that extends the route list.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      // The compiler checks these four, and faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
]);
