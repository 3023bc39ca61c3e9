import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier/flat';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

// A directory of app/ imports only from its own row and the rows below it.
const APP_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['controllers'],
  ['stores', 'services'],
  ['config', 'constants', 'locales', 'utils'],
];

const appLayerZones = APP_LAYERS.slice(0, -1).flatMap((layer, index) =>
  layer.map((directory) => ({
    target: APP_LAYERS.slice(index + 1).flatMap((row) => row.map((name) => `app/${name}`)),
    from: `app/${directory}`,
    except: directory === 'navigation' ? ['./types.ts'] : [],
    message: `Imports run one way: ${APP_LAYERS.map((row) => row.join(', ')).join(' > ')}.`,
  })),
);

const projectZones = [
  {
    target: ['index.ts', 'app', 'domain', 'functions'],
    from: ['dev', 'test', 'bench', 'scripts'],
    message: 'Shipped code must not import development code.',
  },
  { target: ['domain', 'functions'], from: 'app', message: 'Move shared code to domain/.' },
  { target: ['domain', 'app'], from: 'functions', message: 'Move shared code to domain/.' },
];

function restrictPackages(regex, message) {
  return { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/lib', '**/.expo', '.cache', 'dev/data', 'test-results']),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [...appLayerZones, ...projectZones] },
      ],
      // These parse every dependency to find what the compiler already reports.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'playwright.config.ts'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: { project: 'tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      // The suggested replacement for spreading a string, Intl.Segmenter, is missing on Hermes.
      '@typescript-eslint/no-misused-spread': ['error', { allow: ['string'] }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(json|png|jpg|ttf)$'] }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['app/**'],
    ignores: ['app/constants/**'],
    rules: {
      ...restrictPackages('^(node:|firebase-)', 'Server packages do not run on a phone.'),
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Use the dev entry.' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
          message: 'Use a color token from app/constants.',
        },
      ],
    },
  },
  {
    files: ['app/screens/**', 'app/components/**'],
    rules: restrictPackages('^(node:|@?firebase)|/services/firebase/', 'Use a hook.'),
  },
  {
    files: ['domain/**'],
    rules: restrictPackages(
      '^(node:|@?firebase|@?react|@?expo)',
      'domain/ runs on both the phone and the server.',
    ),
  },
  {
    // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
    files: ['test/e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['test/e2e/*.spec.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'clock', message: 'It outlasts the test. Use `person.setSystemTime`.' },
      ],
    },
  },
  prettierConfig,
);
