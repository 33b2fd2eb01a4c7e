jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
require('react-native-gesture-handler/jestSetup.js');
require('@shopify/flash-list/jestSetup.js');
require('react-native-reanimated').setUpTests();

// React Native loads components on first use, which can be during a `findBy` query.
require('@testing-library/react-native').configure({
  asyncUtilTimeout: 15_000,
});

// react-native-modal uses this deprecated API, which would warn in each test file that opens a modal.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    logWarning(message, ...details);
  }
};

require('../../src/i18n');
