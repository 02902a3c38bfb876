require('react-native-gesture-handler/jestSetup');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-video', () => require('./fakeExpoVideo'));

// The query cache's garbage collection timers must not keep Jest's process alive.
const timers = require('node:timers');

require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  ...timers,
  setTimeout: (callback, delayMs) => timers.setTimeout(callback, delayMs).unref(),
});
