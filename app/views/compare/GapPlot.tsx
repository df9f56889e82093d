import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useFormat} from '../../locale/format';
import {useTheme} from '../../theme';
import {fractionOf, type TimeRange} from '../../ui/charts/playhead';
import {Text} from '../../ui/Text';

export interface Gap {
  t: number;
  /** Positive when behind. */
  gapS: number;
}

interface GapPlotProps {
  gaps: Gap[];
  range: TimeRange;
}

const WIDTH = 1000;
const HEIGHT = 100;
/** Clear of the marks' heads, and of the axis. */
const MARGIN = {top: 24, bottom: 4};
/** A few seconds either way must not look like a rout. */
const MIN_SPAN_S = 20;

/** The greatest lead is written only where there is room for it beside the line. */
const LABELLED_SHARE = 0.4;

const sheet = StyleSheet.create({
  extreme: {position: 'absolute', marginLeft: 10, fontSize: 11, lineHeight: 13},
  top: {top: 1},
  bottom: {bottom: 1},
});

/** The gap through a race: above the line in the boat's colour while she leads, below it in her rival's. */
export const GapPlot = memo(({gaps, range}: GapPlotProps) => {
  const {colors} = useTheme();
  const format = useFormat();
  const values = [0, ...gaps.map(({gapS}) => gapS)];
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const spanS = Math.max(MIN_SPAN_S, most - least);
  const topS = (least + most - spanS) / 2;
  const x = (t: number) => (fractionOf(range, t) * WIDTH).toFixed(1);
  const y = (gapS: number) =>
    (
      MARGIN.top +
      ((gapS - topS) / spanS) * (HEIGHT - MARGIN.top - MARGIN.bottom)
    ).toFixed(1);
  const line = (limit: (gapS: number) => number) =>
    `M${gaps.map(({t, gapS}) => `${x(t)} ${y(limit(gapS))}`).join(' ')}`;
  const area = (limit: typeof Math.min) =>
    `${line(gapS => limit(0, gapS))}V${y(0)}H${x(gaps[0].t)}Z`;
  const stroke = {fill: 'none', vectorEffect: 'non-scaling-stroke'} as const;

  return (
    <>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none">
        <Path d={area(Math.min)} fill={colors.accent} fillOpacity={0.6} />
        <Path d={area(Math.max)} fill={colors.rival} fillOpacity={0.6} />
        <Path d={`M0 ${y(0)}H${WIDTH}`} stroke={colors.outline} {...stroke} />
        <Path
          d={line(gapS => gapS)}
          stroke={colors.text}
          strokeWidth={1.25}
          {...stroke}
        />
      </Svg>
      {[least, most].map(
        (gapS, index) =>
          Math.abs(gapS) >= LABELLED_SHARE * spanS && (
            <Text
              key={index}
              aria-hidden
              variant="caption"
              color="text"
              allowFontScaling={false}
              style={[
                sheet.extreme,
                {left: `${fractionOf(range, gaps[0].t) * 100}%`},
                index === 0 ? sheet.top : sheet.bottom,
              ]}>
              {format.seconds(Math.round(Math.abs(gapS)))}
            </Text>
          ),
      )}
    </>
  );
});
