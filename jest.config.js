const nodeBabelOptions = require('./scripts/nodeBabelOptions');

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  '@sayem314',
  '@scure',
  '@noble',
  'birpc',
  'immer',
  'lucide-react-native',
  'nanoid',
  'nitro-core',
  'react-redux',
];
const SCREEN_DIRECTORIES = '/test/(acceptance|components|platform|screens)/';

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
  ],
};
const nodeConfig = {
  ...sharedConfig,
  testEnvironment: '<rootDir>/test/support/nodeEnvironment.js',
  transform: {'\\.m?js$': ['babel-jest', nodeBabelOptions]},
};

module.exports = {
  testTimeout: 120000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...nodeConfig,
      displayName: 'services',
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: [SCREEN_DIRECTORIES, '/test/e2e/'],
    },
    {
      ...sharedConfig,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      transform: {'\\.mjs$': 'babel-jest'},
      resolver: 'react-native-reanimated/jest/resolver',
      testEnvironment: '<rootDir>/test/support/screenEnvironment.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/support/setupScreens.js',
      ],
      testRegex: `${SCREEN_DIRECTORIES}.*\\.test\\.js$`,
    },
    {
      ...nodeConfig,
      displayName: 'e2e',
      testMatch: ['<rootDir>/test/e2e/**/*.test.js'],
    },
  ],
};
