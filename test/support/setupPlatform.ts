import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// expo-router's test library installs this mock, which lacks one hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

// Acceptance check 12: a test fails if the app uses a network API, even if it catches the error.
const usedNetworkApis = [];
for (const apiName of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
  globalThis[apiName] = function rejectNetworkUse() {
    usedNetworkApis.push(apiName);
    throw new Error(`${apiName} must not be used`);
  };
}

export function takeUsedNetworkApis() {
  return usedNetworkApis.splice(0);
}

afterEach(() => {
  expect(takeUsedNetworkApis()).toEqual([]);
});
