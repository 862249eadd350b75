require('react-native-reanimated').setUpTests();
// The automatic cleanup yields before it unmounts, which lets a FlatList's timer update outside act().
require('@testing-library/react-native/dont-cleanup-after-each');
afterEach(require('@testing-library/react-native').cleanupAsync);
// The default of 1 s is too short for a first render while other workers use the CPU.
require('@testing-library/react-native').configure({
  asyncUtilTimeout: 10_000,
});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
