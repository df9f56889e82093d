import type {Point} from '@sailtrack/core/geo';

export type LabelSide = 'right' | 'left' | 'above' | 'below' | 'none';

interface Labelled extends Point {
  label?: string;
  keepsLabel?: boolean;
}

interface Box {
  left: number;
  right: number;
  y: number;
}

// Near enough for 13-point bold; measuring the text would cost more than drawing it.
const CHARACTER_WIDTH = 8;
const LINE_HEIGHT = 14;
const OFFSET = 12;
/** From a marker's middle to that of a label above or below it. */
export const LABEL_RISE = 19;

const isClear = ({left, right, y}: Box, of: Box[]) =>
  !of.some(
    box =>
      Math.abs(box.y - y) < LINE_HEIGHT && box.left < right && left < box.right,
  );

/**
 * Where each label goes so that none covers another label, or a marker. Those that must be kept have
 * first pick, and may cover a marker; then the earlier ones pick.
 */
export const labelSides = (
  markers: Labelled[],
  chartWidth = Infinity,
): LabelSide[] => {
  const glyphs = markers.map(({x, y}) => ({left: x, right: x, y}));
  const keptGlyphs = glyphs.filter((_, i) => markers[i].keepsLabel);
  const labels: Box[] = [];

  const place = ({x, y, label = '', keepsLabel}: Labelled): LabelSide => {
    const width = label.length * CHARACTER_WIDTH;
    const reach = OFFSET + width;
    const centred = {left: x - width / 2, right: x + width / 2};
    const spots: (Box & {side: LabelSide})[] = [
      {side: 'right', left: x + OFFSET, right: x + reach, y},
      {side: 'left', left: x - reach, right: x - OFFSET, y},
    ];
    if (x < reach && x > 0) {
      spots.pop();
    } else if (x + reach > chartWidth) {
      spots.shift();
    }
    if (keepsLabel) {
      spots.push(
        {side: 'above', ...centred, y: y - LABEL_RISE},
        {side: 'below', ...centred, y: y + LABEL_RISE},
      );
    }
    const free = spots.filter(box => isClear(box, labels));
    const spot = keepsLabel
      ? (free.find(box => isClear(box, keptGlyphs)) ?? free[0])
      : free.find(box => isClear(box, glyphs));
    return spot && labels.push(spot) ? spot.side : 'none';
  };

  return markers
    .map(marker => (marker.label && marker.keepsLabel ? place(marker) : null))
    .map((side, i) => side ?? (markers[i].label ? place(markers[i]) : 'none'));
};
