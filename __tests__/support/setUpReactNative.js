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

// Screens load lazily, so a `findBy` query can include the time to transform one.
require('@testing-library/react-native').configure({
  asyncUtilTimeout: 15_000,
});

require('../../src/i18n');
