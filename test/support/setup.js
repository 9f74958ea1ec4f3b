/* global jest, beforeEach */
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
jest.mock('socket.io-client', () => require('./socket-client'));
jest.mock('zustand', () => require('./resettable-zustand'));

require('react-native-reanimated').setUpTests();

beforeEach(async () => {
  require('./resettable-zustand').resetStores();
  await require('@react-native-async-storage/async-storage').clear();
});
