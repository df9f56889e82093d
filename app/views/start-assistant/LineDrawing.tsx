import type {LatLon, Line, Point} from '@sailtrack/core/geo';
import {clamp} from '@sailtrack/core/maths';
import type {LineFrame} from '@sailtrack/core/start';
import type {FC} from 'react';
import {View} from 'react-native';
import Svg, {G, Path, Rect, Text} from 'react-native-svg';
import {Glyph} from '../../components/map/MarkerGlyph';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {useChartColors} from '../../theme/chartColors';
import {svgFontFamily} from '../../theme/font';
import {messages} from './messages';

const WIDTH = 360;
const HEIGHT = 124;
const LINE_Y = 44;
const LEFT_X = 64;
const RIGHT_X = WIDTH - LEFT_X;
const EDGE = 12;
const HALF_HULL = 12;
const WIND_ARROW = 'M0-13V13M-6 5L0 13L6 5';

const within = (value: number, max: number) => clamp(value, EDGE, max - EDGE);

/** To the line's own scale. A boat out of the picture waits at its edge. */
const place = ({x, y}: Point, lengthM: number): Point => {
  const scale = (RIGHT_X - LEFT_X) / lengthM;
  return {
    x: within(LEFT_X + x * scale, WIDTH),
    y: within(LINE_Y - y * scale, HEIGHT - HALF_HULL),
  };
};

interface LineDrawingProps {
  frame: LineFrame;
  bow: LatLon | null;
  cogDeg: number | null;
  windFromDeg: number | null;
  favoured: keyof Line | null;
}

/** The line as the helm sees it from behind, with the course at the top. */
export const LineDrawing: FC<LineDrawingProps> = ({
  frame,
  bow,
  cogDeg,
  windFromDeg,
  favoured,
}) => {
  const text = useText();
  const format = useFormat();
  const colors = useChartColors();
  const font = {fontSize: 13, fontFamily: svgFontFamily, fill: colors.label};
  const boat = bow && place(frame.toPoint(bow), frame.lengthM);
  const length = format.metres(frame.lengthM);

  const end = (name: keyof Line, onLeft: boolean) => (
    <G transform={`translate(${onLeft ? LEFT_X : RIGHT_X} ${LINE_Y})`}>
      {favoured === name && (
        <Glyph shape="ring" size={30} color={colors.mark} />
      )}
      <Glyph
        shape={name === 'pin' ? 'dot' : 'square'}
        size={15}
        color={colors.mark}
      />
      <Text {...font} y={31} textAnchor="middle" fontWeight="700">
        {text(messages[`end.${name}`])}
      </Text>
    </G>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={text(messages.drawing, {length})}
      style={{aspectRatio: WIDTH / HEIGHT}}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect width={WIDTH} height={HEIGHT} fill={colors.water} />
        <Rect width={WIDTH} height={LINE_Y} fill={colors.shore} />
        <Text {...font} x={8} y={17}>
          {text(messages.courseSide)}
        </Text>
        <Text {...font} x={WIDTH - 8} y={17} textAnchor="end">
          {length}
        </Text>
        <Path
          d={`M${LEFT_X} ${LINE_Y}H${RIGHT_X}`}
          stroke={colors.startLine}
          strokeWidth={2}
          strokeDasharray={[7, 5]}
        />
        {end('pin', frame.pinOnLeft)}
        {end('boat', !frame.pinOnLeft)}
        {windFromDeg !== null && (
          <Path
            d={WIND_ARROW}
            transform={`translate(${WIDTH / 2} 20) rotate(${windFromDeg - frame.courseDeg})`}
            fill="none"
            stroke={colors.label}
            strokeWidth={2}
          />
        )}
        {boat && (
          <G
            transform={`translate(${boat.x} ${boat.y}) rotate(${(cogDeg ?? frame.courseDeg) - frame.courseDeg}) translate(0 ${HALF_HULL})`}>
            <Glyph shape="boat" size={2 * HALF_HULL} color={colors.ownBoat} />
          </G>
        )}
      </Svg>
    </View>
  );
};
