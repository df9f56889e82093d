import type {Point} from '@sailtrack/core/geo';

export type LabelSide = 'right' | 'left' | 'none';

interface Labelled extends Point {
  label?: string;
}

// Near enough for 13-point bold; measuring the text would cost more than drawing it.
const CHARACTER_WIDTH = 8;
const LINE_HEIGHT = 14;
const OFFSET = 12;

/** Where each label goes so that none covers a marker or another label. Earlier ones have first pick. */
export const labelSides = (
  markers: Labelled[],
  chartWidth = Infinity,
): LabelSide[] => {
  const taken = markers.map(({x, y}) => ({left: x, right: x, y}));
  const take = (left: number, right: number, y: number) =>
    !taken.some(
      box =>
        Math.abs(box.y - y) < LINE_HEIGHT &&
        box.left < right &&
        left < box.right,
    ) && taken.push({left, right, y}) > 0;

  return markers.map(({x, y, label}) => {
    if (!label) {
      return 'none';
    }
    const reach = OFFSET + label.length * CHARACTER_WIDTH;
    const fitsOnlyLeft = x + reach > chartWidth && x > reach;
    if (!fitsOnlyLeft && take(x + OFFSET, x + reach, y)) {
      return 'right';
    }
    return take(x - reach, x - OFFSET, y) ? 'left' : 'none';
  });
};
