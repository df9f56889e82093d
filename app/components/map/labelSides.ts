import type {Point} from '@sailtrack/core/geo';

export type LabelSide = 'right' | 'left' | 'none';

interface Labelled extends Point {
  label?: string;
}

// Near enough for 13-point bold; measuring the text would cost more than drawing it.
const CHARACTER_WIDTH = 8;
const LINE_HEIGHT = 14;
const OFFSET = 12;

/** Where each label goes so that none covers another nor, given the choice, a marker. Earlier ones have first pick. */
export const labelSides = (
  markers: Labelled[],
  chartWidth = Infinity,
): LabelSide[] => {
  const taken: {left: number; right: number; y: number}[] = [];
  const take = (left: number, right: number, y: number) =>
    !taken.some(
      box =>
        Math.abs(box.y - y) < LINE_HEIGHT &&
        box.left < right &&
        left < box.right,
    ) && taken.push({left, right, y}) > 0;

  const hidesMarker = (left: number, right: number, y: number) =>
    markers.some(
      other =>
        Math.abs(other.y - y) < LINE_HEIGHT &&
        left < other.x &&
        other.x < right,
    );

  return markers.map(({x, y, label}) => {
    if (!label) {
      return 'none';
    }
    const reach = OFFSET + label.length * CHARACTER_WIDTH;
    const fitsOnlyLeft = x + reach > chartWidth && x > reach;
    const right = [x + OFFSET, x + reach, y] as const;
    const left = [x - reach, x - OFFSET, y] as const;
    if (
      hidesMarker(...right) &&
      !hidesMarker(...left) &&
      x > reach &&
      take(...left)
    ) {
      return 'left';
    }
    if (!fitsOnlyLeft && take(...right)) {
      return 'right';
    }
    return take(...left) ? 'left' : 'none';
  });
};
