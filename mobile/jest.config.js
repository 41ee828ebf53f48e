const SHIPPED_UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@iconify-icons',
  '@material',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'is-network-error',
  'p-retry',
  'p-timeout',
  'react-redux',
  'standard-navigation',
];

const shared = {
  resolver: 'react-native-worklets/jest/resolver',
  transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_UNCOMPILED.join('|')})`],
};

const units = {
  ...shared,
  displayName: 'units',
  preset: 'jest-expo',
  testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
  testPathIgnorePatterns: ['<rootDir>/test/app/'],
};

/** The release's entry, rendered as one platform would, against the real server. */
const wholeApp = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // These presets look for a Babel config file, which Metro does without.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  testMatch: ['<rootDir>/test/app/*.test.js', `<rootDir>/test/app/${platform}/*.test.js`],
  globalSetup: '<rootDir>/test/app/support/startServer.mjs',
  globalTeardown: '<rootDir>/test/app/support/stopServer.mjs',
  setupFilesAfterEnv: ['<rootDir>/test/app/support/nativeModules.js'],
});

export default {
  projects: [units, wholeApp('ios'), wholeApp('android')],
  testTimeout: 360_000,
};
