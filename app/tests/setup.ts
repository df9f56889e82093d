import {switchPhone} from './phone';

// Libraries that bring their own fake. Ours are in fakes/, where jest.config.js finds them.
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
jest.mock('react-native-reanimated', () =>
  require('react-native-reanimated/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A retry that the app has set for half an hour from now must not keep Jest running.
for (const name of ['setTimeout', 'setInterval']) {
  const start = globalThis[name];
  globalThis[name] = (...args) => start(...args).unref();
}

afterAll(() => {
  switchPhone();
});
