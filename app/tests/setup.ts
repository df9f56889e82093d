import {switchPhone, timers} from './phone';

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
jest.mock('react-native/Libraries/Modal/Modal', () => require('./modal'));

// What Hermes lacks. ESLint keeps it out of our code; this does the same for the libraries' paths that run here.
for (const name of ['TextDecoder', 'structuredClone']) {
  delete globalThis[name];
}
for (const name of [
  'DisplayNames',
  'ListFormat',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  delete Intl[name];
}
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');

// A killed app's timers die with it, and so never keep Jest running.
for (const name of ['setTimeout', 'setInterval']) {
  const start = globalThis[name];
  globalThis[name] = (...args) => {
    const timer = start(...args);
    timers.add(timer);
    return timer.unref();
  };
}

// Navigation's Mock warns of its own deprecated calls, and of options set as a screen closes.
const {warn} = console;
console.warn = (...args) =>
  /^\[(remx\]|RNN error\] Merge options)/.test(args[0]) || warn(...args);

afterAll(() => {
  // A timer set as the app dies would go off after Jest has left.
  Object.assign(globalThis, {setTimeout: () => 0});
  switchPhone();
});
