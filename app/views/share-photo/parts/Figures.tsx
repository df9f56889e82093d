import type {FC} from 'react';
import {G} from 'react-native-svg';
import {useCard} from './card';
import {type Placed, Words} from './Words';

interface FiguresProps extends Placed {
  columns: number;
  size?: number;
  rowHeight?: number;
  /** How many to leave out at the start, having been drawn large elsewhere. */
  skip?: number;
}

const GAP = 8;
const ANCHOR_SHARE = {start: 0, middle: 0.5, end: 1};

/** The sail's figures, in a grid from `x` to `x + width`. */
export const Figures: FC<FiguresProps> = ({
  x,
  y,
  width,
  columns,
  anchor = 'start',
  size = 18,
  rowHeight = size + 26,
  skip = 0,
}) => {
  const figures = useCard().figures.slice(skip);
  const across = Math.min(columns, figures.length);
  const cellWidth = width / across;
  return figures.map(({label, value}, index) => {
    const placed = {
      x: x + ((index % across) + ANCHOR_SHARE[anchor]) * cellWidth,
      y: y + Math.floor(index / across) * rowHeight,
      width: cellWidth - GAP,
      anchor,
    };
    return (
      <G key={label}>
        <Words {...placed} text={label} size={10} muted />
        <Words {...placed} y={placed.y + size + 2} text={value} size={size} />
      </G>
    );
  });
};
