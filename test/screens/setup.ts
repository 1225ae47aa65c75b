// Both libraries load native code on import.
jest.mock('expo-video', () => jest.requireActual('../fakes/fake-expo-video'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// Expo Router installs this mock, which lacks hooks that the app uses. The library runs under Jest.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// The first render of a file also compiles every screen.
jest.setTimeout(120_000);

// renderRouter switches to fake timers, under which the next test could not prepare its jobs.
beforeEach(() => {
  jest.useRealTimers();
});
