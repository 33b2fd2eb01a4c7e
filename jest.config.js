// Expected dates are literal, so they must not depend on the machine's time zone.
process.env.TZ = 'UTC';

// Jest loads CommonJS only, so Babel also transforms these dependencies.
const ES_MODULE_PACKAGES = [
  '@exodus/bytes',
  '@expo-google-fonts',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@sentry',
  '@shopify',
  'd3-[^/]*',
  'immer',
  'marked',
  'react-error-boundary',
  'react-native[^/]*',
  'react-redux',
  'uuid',
  'yaml',
];

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/(android|ios|server)/'],
  transform: {
    '^.+\\.(js|ts|tsx)$': '<rootDir>/__tests__/support/babelTransformer.js',
    '\\.mjs$': '<rootDir>/__tests__/support/babelTransformer.js',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
};

// `id` names the cache directory. Its default is a hash of the checkout's path.
module.exports = {
  // With a cold cache, the first screen test transforms most of React Native.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      id: 'asterism-node',
      displayName: 'node',
      testEnvironment: '<rootDir>/__tests__/support/NodeEnvironment.js',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
    },
    {
      ...sharedOptions,
      id: 'asterism-react-native',
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpReactNative.js'],
      testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
    },
  ],
};
