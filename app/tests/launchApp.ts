import {setTimeout as pause} from 'node:timers/promises';
import {eventually, idle} from './launchServices';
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

  require('react-native-navigation')
    .Navigation.events()
    .registerCommandListener(require('./modal').refuseUnderDialog);

  library.render(
    require('react').createElement(Mock.ApplicationMock, {
      entryPoint: () => require('../index'),
    }),
  );
  phone.events.once('killed', library.cleanup);

  const topScreen = () =>
    library.screen.getAllByTestId(Mock.VISIBLE_SCREEN_TEST_ID).at(-1);

  /** Queries within the screen on top. */
  const visible = () => library.within(topScreen());

  /** Unlike the library's `findBy`, it waits for the server without moving a frozen clock. */
  const find = query =>
    eventually(
      async () => {
        await library.act(idle);
        return query(visible());
      },
      undefined,
      () => library.act(() => pause(5)),
    );

  const fire = async (query, ...event) => {
    const element = await find(query);
    await library.act(async () => void library.fireEvent(element, ...event));
  };

  return {
    ...library,
    visible,
    find,
    shows: text => find(screen => screen.getByText(text)),
    press: name => fire(screen => screen.getByRole('button', {name}), 'press'),
    /** Navigation's Mock gives a top bar's buttons no label. */
    pressInBar: label =>
      fire(
        () =>
          topScreen()
            .findAll(({props}) => props.button?.accessibilityLabel === label)
            .at(-1).children[0],
        'press',
      ),
    type: (label, text) =>
      fire(screen => screen.getByLabelText(label), 'changeText', text),
  };
};
