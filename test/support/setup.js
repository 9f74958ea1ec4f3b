/* global jest, afterEach */
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('zustand', () => require('./resettable-zustand'));

require('react-native-reanimated').setUpTests();

afterEach(async () => {
  require('./resettable-zustand').resetStores();
  await require('@react-native-async-storage/async-storage').clear();
});
