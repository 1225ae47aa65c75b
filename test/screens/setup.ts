// Both libraries load native code on import.
jest.mock('expo-video', () => jest.requireActual('../fakes/fake-expo-video'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// Expo Router installs this mock, which lacks hooks that the app uses. The library runs under Jest.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// Metro bundles this source. In the CommonJS build that Jest prefers, Babel misses its worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// The first render of a file also compiles every screen.
jest.setTimeout(120_000);

// renderRouter switches to fake timers, under which the next test could not prepare its jobs.
beforeEach(() => {
  jest.useRealTimers();
});
