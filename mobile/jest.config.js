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
  'react-redux',
];

export default {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
  transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_UNCOMPILED.join('|')})`],
  testTimeout: 60_000,
};
