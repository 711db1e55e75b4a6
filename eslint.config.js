import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

// For each directory of src/, the other directories that it may import.
const ALLOWED_IMPORTS = {
  navigation: ['features', 'components', 'store', 'theme', 'i18n'],
  features: [
    'components',
    'store',
    'services',
    'linguistics',
    'theme',
    'i18n',
    'config',
  ],
  components: ['theme', 'i18n'],
  store: ['linguistics'],
  services: ['linguistics', 'config'],
  linguistics: [],
  theme: [],
  i18n: [],
  config: [],
};

// Node or Chromium has these built-ins, so tests and screenshots pass, but Hermes does not.
const METHODS_MISSING_IN_HERMES = [
  'toSorted',
  'throwIfAborted',
  'isWellFormed',
  'toWellFormed',
  'union',
  'intersection',
  'difference',
  'symmetricDifference',
  'isSubsetOf',
  'isSupersetOf',
  'isDisjointFrom',
];
const STATICS_MISSING_IN_HERMES = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
};
const GLOBALS_MISSING_IN_HERMES = [
  'crypto',
  'document',
  'localStorage',
  'MessageChannel',
  'WebAssembly',
];
const HERMES_MESSAGE = 'It is missing in Hermes or React Native.';

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowed]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowed].map(directory => `./${directory}`),
  message: `src/${layer} may import: ${allowed.join(', ') || 'nothing else in src/'}.`,
}));

const releaseZone = {
  target: ['./src', './App.js', './index.js'],
  from: ['./dev', './scripts', './test'],
  message: 'The release must work without dev/, scripts/ and test/.',
};

export default [
  {ignores: ['dist/', '**/.expo/', 'android/', 'ios/']},
  ...expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'prefer-const': 'error',
      // Node resolves relative imports only with their extension.
      'import/extensions': ['error', 'ignorePackages'],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.js', 'dev/**/*.js', 'App.js', 'index.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-restricted-paths': [
        'error',
        {zones: [...layerZones, releaseZone]},
      ],
      'no-restricted-globals': [
        'error',
        ...GLOBALS_MISSING_IN_HERMES.map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...METHODS_MISSING_IN_HERMES.map(property => ({
          property,
          message: HERMES_MESSAGE,
        })),
        ...Object.entries(STATICS_MISSING_IN_HERMES).flatMap(
          ([object, properties]) =>
            properties.map(property => ({
              object,
              property,
              message: HERMES_MESSAGE,
            })),
        ),
      ],
    },
  },
  {
    files: ['src/features/*/*.js', 'src/navigation/*.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex:
                '^\\.\\./(features/|(?!\\.\\./|(features|components|store|theme|i18n)/))[^/]+/(?!index\\.js$)',
              message: 'Import another feature through its index.js.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['scripts/**', 'test/**', '**/*.test.js', '**/*.cjs', '*.config.js'],
    languageOptions: {globals: {...globals.node, ...globals.jest}},
  },
];
