import {fireEvent, render, screen} from '@testing-library/react-native';
import {acceptUnplacedTap} from '../navigation/doubleTap';
import {Touchable} from '../ui/Touchable';

const ROW = {width: 390, height: 48};
/** A screen counts from under the top bar, and a dialog from the window's top. */
const SCREEN_TOP = 90;

let pressed: string[];
let now = Date.now();

/** Taps a control whose top is at `top` in the window, `afterMs` after the last tap. */
const tap = (
  name: string,
  afterMs: number,
  {x = 200, y = 324, top = 300, origin = SCREEN_TOP, heldUpMs = 0} = {},
) => {
  now += afterMs;
  jest.setSystemTime(now + heldUpMs);
  type Measured = (...box: number[]) => void;
  fireEvent.press(screen.getByLabelText(name), {
    nativeEvent: {pageX: x, pageY: y - origin, timestamp: now},
    currentTarget: {
      measure: (answer: Measured) =>
        answer(0, 0, ROW.width, ROW.height, 0, top - origin),
      measureInWindow: (answer: Measured) =>
        answer(0, top, ROW.width, ROW.height),
    },
  });
};

beforeEach(() => {
  pressed = [];
  jest.useFakeTimers({now: (now += 10_000)});
  render(
    <>
      {['first', 'next', 'stepper'].map(name => (
        <Touchable
          key={name}
          aria-label={name}
          repeats={name === 'stepper'}
          onPress={() => pressed.push(name)}
        />
      ))}
    </>,
  );
});

test.each([150, 400])(
  'a tap %i ms later on the same spot is dropped, whatever lies there',
  gapMs => {
    tap('first', 0);
    tap('next', gapMs, {x: 225, y: 335});
    tap('next', 500);
    expect(pressed).toEqual(['first', 'next']);
  },
);

test('also on a dialog that has opened there, and when the first tap held the second up', () => {
  tap('first', 0);
  tap('next', 300, {origin: 0, heldUpMs: 2000});
  expect(pressed).toEqual(['first']);
});

test('the next row counts at once, however near, and so does the far end of the same row', () => {
  tap('first', 0, {y: 345});
  tap('next', 150, {y: 352, top: 348});
  tap('next', 150, {x: 30, y: 352, top: 348});
  expect(pressed).toEqual(['first', 'next', 'next']);
});

test('a stepper repeats, but takes no tap that was meant for what it replaced', () => {
  tap('stepper', 0);
  tap('stepper', 150);
  tap('first', 150);
  tap('stepper', 150);
  expect(pressed).toEqual(['stepper', 'stepper', 'first']);
});

test('a screen reader or a keyboard loses no press', () => {
  tap('first', 0);
  fireEvent.press(screen.getByLabelText('next'), {nativeEvent: {}});
  fireEvent.press(screen.getByLabelText('next'), {nativeEvent: {}});
  expect(pressed).toEqual(['first', 'next', 'next']);
});

test('a bar button or swipe action counts straight after a field, once, and shields what it opens', () => {
  tap('first', 0);
  expect([acceptUnplacedTap('menu'), acceptUnplacedTap('menu')]).toEqual([
    true,
    false,
  ]);
  tap('next', 300, {y: 60, top: 0, origin: 0});
  expect(pressed).toEqual(['first']);
});
