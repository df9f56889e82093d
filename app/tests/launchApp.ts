import {killApp, phone} from './phone';

/**
 * Kills the app, if it runs, and starts it from index.js under navigation's Mock. React is loaded
 * afresh with it, so use the testing library that this returns, and `require` the app's modules.
 */
export const launchApp = () => {
  killApp();
  const library = require('@testing-library/react-native/pure');
  expect.extend(require('@testing-library/react-native/build/matchers'));

  const Mock = require('react-native-navigation/Mock');
  Mock.mockNativeComponents();

  library.render(
    require('react').createElement(Mock.ApplicationMock, {
      entryPoint: () => require('../index'),
    }),
  );
  phone.events.once('killed', library.cleanup);

  return {
    ...library,
    /** Queries within the screen on top. */
    visible: () =>
      library.within(
        library.screen.getAllByTestId(Mock.VISIBLE_SCREEN_TEST_ID).at(-1),
      ),
  };
};
