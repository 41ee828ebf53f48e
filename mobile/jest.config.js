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

const createTransformer = (callerOptions) => [
  'babel-jest',
  { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', ...callerOptions } },
];

/** Compiles modules as Metro does for `platform`, React Compiler included. */
const createBaseProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  transform: {
    '/node_modules/.*\\.[jt]sx?$': createTransformer({ platform, isNodeModule: true }),
    '\\.[jt]sx?$': createTransformer({ platform, supportsReactCompiler: true }),
  },
  transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_UNCOMPILED.join('|')})`],
});

const units = {
  ...createBaseProject('ios'),
  displayName: 'units',
  testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
  testPathIgnorePatterns: ['<rootDir>/test/app/'],
};

/** The release's entry, rendered as one platform would, against the real server. */
const wholeApp = (platform) => ({
  ...createBaseProject(platform),
  displayName: platform,
  testMatch: ['<rootDir>/test/app/*.test.js', `<rootDir>/test/app/${platform}/*.test.js`],
  globalSetup: '<rootDir>/test/app/support/startServer.mjs',
  globalTeardown: '<rootDir>/test/app/support/stopServer.mjs',
  setupFilesAfterEnv: ['<rootDir>/test/app/support/nativeModules.js'],
});

export default {
  projects: [units, wholeApp('ios'), wholeApp('android')],
  testTimeout: 360_000,
};
