const js = require('@eslint/js');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

const APP_FILES = ['index.js', 'App.js', 'src/**/*.js'];

const TOOLING_IMPORTS = {
  regex: '^node:|(^|/)(dev|test|scripts)/',
  message: 'The app must not import Node modules or development tooling.',
};
const NATIVE_IMPORTS = {
  regex:
    '^(@notifee/|@sayem314/|@react-native-(async-storage|camera-roll|clipboard)/|onnxruntime|react-native-(android-widget|background-actions|bootsplash|capture-protection|compressor|config|device-info|fs|haptic-feedback|keychain|localize|nitro|permissions|quick|share|video))',
  message: 'Only src/platform imports non-UI native libraries.',
};
const UI_IMPORTS = {
  regex:
    '^react(-native|-redux|-i18next)?$|/(screens|components|hooks|store|navigation|platform)/',
  message:
    'Services and repositories receive their dependencies as arguments and import no UI.',
};
const DATABASE_IMPORTS = {
  regex: '/database/',
  message: 'The UI reaches the database through services.',
};
const SERVICE_IMPORTS = {
  regex: '/services/',
  message: 'Repositories must not import services.',
};

const restrictImports = (files, patterns) => ({
  files,
  rules: {'no-restricted-imports': ['error', {patterns}]},
});

const HERMES_MESSAGE = 'Hermes does not implement this.';
const MISSING_HERMES_PROPERTIES = [
  ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
    property => ({object: 'Intl', property}),
  ),
  ...['Object', 'Map'].map(object => ({object, property: 'groupBy'})),
  {object: 'AbortSignal'},
  {property: 'toSorted'},
  {property: 'throwIfAborted'},
].map(entry => ({...entry, message: HERMES_MESSAGE}));

const HERMES_GLOBALS = [
  '__DEV__',
  'AbortController',
  'TextEncoder',
  'atob',
  'btoa',
  'clearInterval',
  'clearTimeout',
  'performance',
  'queueMicrotask',
  'require',
  'setInterval',
  'setTimeout',
];

module.exports = [
  {ignores: ['android/', 'ios/', 'build/', '**/*.generated.js']},
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  reactHooks.configs.flat.recommended,
  {
    settings: {react: {version: 'detect'}},
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'prefer-const': 'error',
      'react/prop-types': 'off',
    },
  },
  {ignores: APP_FILES, languageOptions: {globals: globals.node}},
  {
    files: ['dev/**/*.js', 'scripts/screenshots/**/*.js', 'test/e2e/**/*.js'],
    languageOptions: {globals: globals.browser},
  },
  {files: ['test/**/*.js'], languageOptions: {globals: globals.jest}},
  {
    files: APP_FILES,
    // `console` is absent on purpose: recognised text must never reach a log.
    languageOptions: {
      globals: Object.fromEntries(
        HERMES_GLOBALS.map(name => [name, 'readonly']),
      ),
    },
    rules: {
      'no-restricted-properties': ['error', ...MISSING_HERMES_PROPERTIES],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'Property[key.name=/^(margin|padding|border)(Top|Bottom)?(Left|Right)/]',
          message: 'Use start and end, so that right-to-left layouts mirror.',
        },
      ],
    },
  },
  restrictImports(APP_FILES, [TOOLING_IMPORTS, NATIVE_IMPORTS]),
  restrictImports(
    ['index.js', 'src/platform/**/*.js', 'src/widgets/**/*.js'],
    [TOOLING_IMPORTS],
  ),
  restrictImports(
    ['src/{screens,components,hooks,store,navigation}/**/*.js'],
    [TOOLING_IMPORTS, NATIVE_IMPORTS, DATABASE_IMPORTS],
  ),
  restrictImports(
    ['src/services/**/*.js'],
    [TOOLING_IMPORTS, NATIVE_IMPORTS, UI_IMPORTS],
  ),
  restrictImports(
    ['src/database/**/*.js'],
    [TOOLING_IMPORTS, NATIVE_IMPORTS, UI_IMPORTS, SERVICE_IMPORTS],
  ),
];
