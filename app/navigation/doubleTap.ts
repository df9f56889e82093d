// A double tap does one thing: for a moment, the spot that was tapped is dead, whatever now lies under it.
import type {Point} from '@sailtrack/core/geo';
import type {GestureResponderEvent} from 'react-native';
import {DOUBLE_TAP_MS, type Spot, spotOf} from './tapSpot';

interface Tap {
  handledAt: number;
  touch?: {at: number; finger: Point; spot: Spot};
  /** Of a control that does not tell where it was touched. */
  id?: string;
}

let last: Tap | undefined;

const holds = ({left, top, right, bottom}: Spot, {x, y}: Point) =>
  x >= left && x <= right && y >= top && y <= bottom;

const isSoon = (gapMs: number) => gapMs >= 0 && gapMs < DOUBLE_TAP_MS;

const follows = (first: Tap, {handledAt, touch, id}: Tap) =>
  first.touch && touch
    ? // By the touches' own clock, since the first tap's work may hold up the second.
      isSoon(touch.at - first.touch.at) && holds(first.touch.spot, touch.finger)
    : // What an unplaced control opens may lie anywhere under the finger.
      isSoon(handledAt - first.handledAt) &&
      (touch !== undefined || id === first.id);

const accept = (tap: Tap, repeats = false) => {
  const isSecond = last !== undefined && follows(last, tap);
  if (!isSecond) {
    last = repeats ? undefined : tap;
  }
  return !isSecond;
};

/** Each screen and dialog counts from its own corner. Both measurements answer at once. */
const touchOf = ({currentTarget, nativeEvent}: GestureResponderEvent) => {
  let touch: Tap['touch'];
  currentTarget.measure((_x, _y, _width, _height, pageX, pageY) =>
    currentTarget.measureInWindow((x, y, width, height) => {
      const finger = {
        x: x + nativeEvent.pageX - pageX,
        y: y + nativeEvent.pageY - pageY,
      };
      const spot = spotOf(finger, {x, y, width, height});
      touch = {at: nativeEvent.timestamp, finger, spot};
    }),
  );
  return touch;
};

/** Whether a press counts. One by keyboard or screen reader touches no spot, and always does. */
export const acceptTap = (
  event: GestureResponderEvent | undefined,
  repeats?: boolean,
): boolean => {
  const touch = event?.nativeEvent.pageX !== undefined && touchOf(event);
  return !touch || accept({handledAt: Date.now(), touch}, repeats);
};

/** The same, for a control that a native library draws: a bar's button or a swipe action. */
export const acceptUnplacedTap = (id: string): boolean =>
  accept({handledAt: Date.now(), id});
