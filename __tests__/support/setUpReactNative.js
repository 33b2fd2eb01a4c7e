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

require('../../src/i18n');
