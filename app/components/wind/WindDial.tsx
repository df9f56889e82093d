import {directionDeg, type LatLon, planeAt} from '@sailtrack/core/geo';
import {type FC, useMemo, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Circle, G, Line, Path} from 'react-native-svg';
import {useTheme} from '../../theme';
import {DragArea, type Touch} from '../../ui/DragArea';

interface WindDialProps {
  name: string;
  fromDeg: number | null;
  /** Drawn in the middle, north up, to lay the wind against. */
  lines: LatLon[][];
  /** Called when the finger lifts. */
  onChange: (fromDeg: number) => void;
}

const SIZE = 240;
const RIM = 100;
const TRACK_RADIUS = 66;
const TICKS_DEG = Array.from({length: 36}, (_, i) => i * 10);

const sheet = StyleSheet.create({
  dial: {width: SIZE, height: SIZE, alignSelf: 'center'},
});

const trackPath = (lines: LatLon[][]) => {
  const {toPoint} = planeAt(lines[0]?.[0] ?? {lat: 0, lon: 0});
  const drawn = lines.map(line => line.map(toPoint));
  const points = drawn.flat();
  const middle = (values: number[]) =>
    (Math.min(...values) + Math.max(...values)) / 2;
  const [cx, cy] = [
    middle(points.map(({x}) => x)),
    middle(points.map(({y}) => y)),
  ];
  const scale =
    TRACK_RADIUS /
    Math.max(1, ...points.map(({x, y}) => Math.hypot(x - cx, y - cy)));
  return drawn
    .map(
      line =>
        `M${line.map(({x, y}) => `${(x - cx) * scale} ${(cy - y) * scale}`).join(' ')}`,
    )
    .join('');
};

export const WindDial: FC<WindDialProps> = ({
  name,
  fromDeg,
  lines,
  onChange,
}) => {
  const {colors} = useTheme();
  const [heldDeg, setHeldDeg] = useState<number | null>(null);
  const lastDeg = useRef(0);
  const path = useMemo(() => trackPath(lines), [lines]);
  const shownDeg = heldDeg ?? fromDeg;

  const turn = ({x, y}: Touch) => {
    lastDeg.current = Math.round(directionDeg(x - 0.5, 0.5 - y)) % 360;
    setHeldDeg(lastDeg.current);
  };
  const release = () => {
    onChange(lastDeg.current);
    setHeldDeg(null);
  };

  return (
    <DragArea
      role="img"
      aria-label={name}
      onDrag={turn}
      onRelease={release}
      style={sheet.dial}>
      <Svg
        width={SIZE}
        height={SIZE}
        viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        <Circle r={RIM} fill={colors.surface} stroke={colors.outline} />
        {TICKS_DEG.map(deg => (
          <Line
            key={deg}
            y1={-RIM}
            y2={(deg % 90 ? 6 : 14) - RIM}
            transform={`rotate(${deg})`}
            stroke={colors.outline}
            strokeWidth={deg ? 1 : 3}
          />
        ))}
        <Path
          d={path}
          fill="none"
          stroke={colors.text}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        {shownDeg !== null && (
          <G transform={`rotate(${shownDeg})`}>
            <Line
              y1={-RIM}
              y2={RIM}
              stroke={colors.wind}
              strokeDasharray="3 5"
            />
            <Circle cy={-RIM} r={18} fill={colors.wind} />
            <Path
              d={`M0 ${-RIM - 10}v19m-7-8l7 8l7-8`}
              fill="none"
              stroke={colors.background}
              strokeWidth={3}
              strokeLinecap="round"
            />
          </G>
        )}
      </Svg>
    </DragArea>
  );
};
