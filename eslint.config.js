const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];

/** The directories of src/ that each one may import. */
const ALLOWED_IMPORTS = {
  app: ['screens'],
  screens: ['stores', 'jobs', 'planner', 'services', 'ui', 'model'],
  stores: ['jobs', 'database', 'planner', 'services', 'model'],
  jobs: ['database', 'planner', 'services', 'ui/strings', 'model'],
  database: ['services', 'model'],
  planner: ['model'],
  services: ['model'],
  ui: ['model'],
  model: [],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `src/${layer}`,
    from: 'src',
    except: [layer, ...allowedLayers],
  })),
  { target: ['src', 'modules', 'index.ts'], from: ['dev', 'test', 'benchmarks', 'scripts'] },
  { target: ['dev', 'benchmarks', 'scripts'], from: 'test' },
  {
    target: ['src/!(services)/**', 'src/*.*', 'src/services/*.*', 'dev/**'],
    from: ['src/services/phone', 'modules/transcoder/native-modules.ts'],
    message: 'Only index.ts imports the phone adapters.',
  },
];

const HERMES_MESSAGE = 'Node and Chromium have this API, but Hermes does not.';

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'dist', 'coverage', 'test-results', '**/.expo', 'dev/.data']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // An adapter is async so that its synchronous library's exceptions become rejections.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'navigator', 'location', 'localStorage', 'crypto'].map(
          (name) => ({ name, message: HERMES_MESSAGE }),
        ),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app makes no network calls.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: TEST_FILES,
    ignores: ['test/e2e/**'],
    extends: [jestPlugin.configs['flat/recommended']],
  },
]);
