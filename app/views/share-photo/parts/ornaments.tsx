import times from 'lodash/times';
import type {FC} from 'react';
import {Circle, G, Path, Rect} from 'react-native-svg';
import {rosePoint} from '../../../components/wind/rose';
import {SIGNAL_COLORS} from '../../../theme/cardInks';
import {type Box, CARD, useCard} from './card';

interface RulingProps {
  gap: number;
  /** Squared paper, not lined. */
  squared?: boolean;
}

export const Ruling: FC<RulingProps> = ({gap, squared}) => {
  const lines = times(
    CARD.height / gap,
    i =>
      `M0 ${i * gap}H${CARD.width}${squared ? `M${i * gap} 0V${CARD.height}` : ''}`,
  );
  return (
    <Path d={lines.join('')} stroke={useCard().ink.detail} strokeWidth={0.5} />
  );
};

interface RoseProps {
  x: number;
  y: number;
  radius: number;
  color: string;
}

/** A compass card's rim, with a point at north. */
export const Rose: FC<RoseProps> = ({x, y, radius, color}) => {
  const ticks = times(72, i => {
    const outer = rosePoint(i * 5, radius);
    const inner = rosePoint(i * 5, radius - (i % 9 ? 5 : 12));
    return `M${outer.x} ${outer.y}L${inner.x} ${inner.y}`;
  });
  return (
    <G transform={`translate(${x} ${y})`} stroke={color}>
      <Circle r={radius + 3} fill="none" strokeWidth={1.5} />
      <Path d={ticks.join('')} />
      <Path d={`M0 ${-radius - 16}l6 13h-12z`} fill={color} />
    </G>
  );
};

const {red, yellow, blue, white} = SIGNAL_COLORS;

/** S, A, I and L in the International Code of Signals, each in a square of 12. */
const FLAGS = [
  [
    {d: 'M0 0h12v12h-12z', fill: white},
    {d: 'M4 4h4v4h-4z', fill: blue},
  ],
  [
    {d: 'M0 0h6v12h-6z', fill: white},
    {d: 'M6 0h6l-3 6l3 6h-6z', fill: blue},
  ],
  [
    {d: 'M0 0h12v12h-12z', fill: yellow},
    {d: 'M3 6a3 3 0 1 0 6 0a3 3 0 1 0-6 0z'},
  ],
  [{d: 'M0 0h12v12h-12z', fill: yellow}, {d: 'M6 0h6v6h-12v6h6z'}],
];

export const SignalHoist: FC<{x: number}> = ({x}) => {
  const {detail} = useCard().ink;
  return (
    <G stroke={detail}>
      <Path d={`M${x} 0V${CARD.height}`} />
      {FLAGS.map((shapes, flag) => (
        <G
          key={flag}
          transform={`translate(${x} ${84 + flag * 64}) scale(4.5)`}
          strokeWidth={0.15}>
          {shapes.map(({d, fill = detail}) => (
            <Path key={d} d={d} fill={fill} />
          ))}
        </G>
      ))}
    </G>
  );
};

/** An airmail envelope's edge. */
export const AirmailEdge: FC = () => (
  <G fill="none" strokeWidth={14} strokeDasharray="18 36">
    <Rect {...CARD} stroke={red} />
    <Rect {...CARD} stroke={blue} strokeDashoffset={27} />
  </G>
);

/** The boat's speed through the sail. */
export const SpeedTrace: FC<Box> = ({x, y, width, height}) => {
  const {series, ink} = useCard();
  const speedsKn = series.flat().map(({sogKn}) => sogKn);
  const topKn = Math.max(1, ...speedsKn);
  const bars = times(width / 5).map((bar, _, {length}) => {
    const sogKn = speedsKn[Math.floor((bar / length) * speedsKn.length)];
    return `M${x + bar * 5 + 1.5} ${y + height}v${-1 - (sogKn / topKn) * height}`;
  });
  return <Path d={bars.join('')} stroke={ink.track} strokeWidth={3} />;
};
