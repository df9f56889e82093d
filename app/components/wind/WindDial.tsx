import {
  directionDeg,
  type LatLon,
  planeAt,
  type Point,
} from '@sailtrack/core/geo';
import {type FC, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Svg, {Circle, Line, Path} from 'react-native-svg';
import {TOUCH_TARGET, useTheme} from '../../theme';
import {rosePoint} from './rose';
import {WindBadge} from './WindBadge';

interface WindDialProps {
  /** Of the handle. */
  name: string;
  fromDeg: number | null;
  /** Drawn in the middle, north up, to lay the wind against. */
  lines: LatLon[][];
  /** Called when the finger lifts. */
  onChange: (fromDeg: number) => void;
}

const SIZE = 248;
const RIM = 100;
const TRACK_RADIUS = 66;
const TICKS_DEG = Array.from({length: 36}, (_, i) => i * 10);

const sheet = StyleSheet.create({
  dial: {width: SIZE, height: SIZE, alignSelf: 'center'},
  handle: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    margin: (SIZE - TOUCH_TARGET) / 2,
  },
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

/** Only its handle drags, so that a swipe across the rest scrolls the page. */
export const WindDial: FC<WindDialProps> = ({
  name,
  fromDeg,
  lines,
  onChange,
}) => {
  const {colors} = useTheme();
  const [heldDeg, setHeldDeg] = useState<number | null>(null);
  const path = useMemo(() => trackPath(lines), [lines]);
  const shownDeg = heldDeg ?? fromDeg;

  // The target stays put until the finger lifts, and the finger is measured from its corner.
  const handle = rosePoint(fromDeg ?? 0, RIM);
  const degAt = ({x, y}: Point) =>
    Math.round(
      directionDeg(
        handle.x + x - TOUCH_TARGET / 2,
        TOUCH_TARGET / 2 - handle.y - y,
      ),
    ) % 360;
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onUpdate(finger => setHeldDeg(degAt(finger)))
    .onEnd((finger, lifted) => lifted && onChange(degAt(finger)))
    .onFinalize(() => setHeldDeg(null));

  return (
    <View style={sheet.dial}>
      <Svg
        aria-hidden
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
          <Line
            y1={-RIM}
            y2={RIM}
            transform={`rotate(${shownDeg})`}
            stroke={colors.wind}
            strokeDasharray="3 5"
          />
        )}
        <WindBadge
          fromDeg={shownDeg ?? 0}
          offset={RIM}
          hollow={shownDeg === null}
        />
      </Svg>
      <GestureDetector gesture={drag}>
        <View
          accessible
          role="img"
          aria-label={name}
          collapsable={false}
          style={[sheet.handle, {left: handle.x, top: handle.y}]}
        />
      </GestureDetector>
    </View>
  );
};
