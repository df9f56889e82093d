import type {SeriesPoint} from '@sailtrack/core/analysis';
import {
  fitTurned,
  metresPerPx,
  projectionOf,
  type Size,
} from '@sailtrack/core/chart';
import type {RaceDebrief} from '@sailtrack/core/debrief';
import {distanceM, type LatLon, type Line} from '@sailtrack/core/geo';
import {SECOND_MS} from '@sailtrack/core/time';
import {courseAt, positionAt, type Track} from '@sailtrack/core/track';
import {type FC, memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path, Text as SvgText} from 'react-native-svg';
import {
  Glyph,
  linePath,
  type MapMarker,
  MarkerGlyphs,
  Projected,
} from '../../../components/map';
import {ScaleBar} from '../../../components/map/ScaleBar';
import {SpeedLegend} from '../../../components/sails/Legend';
import {runsOf} from '../../../components/sails/runs';
import {speedColor, speedRangeOf} from '../../../components/sails/trackLines';
import {RACE_GLYPHS} from '../../../components/sails/useRaceDrawing';
import {WindBadge} from '../../../components/wind/WindBadge';
import {useFormat} from '../../../locale/format';
import {useText} from '../../../locale/text';
import {RADIUS, themedSheet, useTheme} from '../../../theme';
import {useChartColors} from '../../../theme/chartColors';
import {svgFontFamily} from '../../../theme/font';
import {useSize} from '../../../ui/useSize';
import {messages} from './messages';

interface StartPictureProps {
  debrief: RaceDebrief;
  track: Track;
  /** From two minutes before the gun until a little after it. */
  series: SeriesPoint[][];
  windFromDeg: number;
}

/** Seconds before the gun. Where they crowd, the first are kept. */
const COUNTDOWN_S = [60, 120, 30, 90];
const MARGINS = {top: 40, right: 52, bottom: 44, left: 52};
/** In points: a boat that waits in one place gets one time, and not a heap. */
const APART = 30;
const MAX_ZOOM = 18.5;

const useSheet = themedSheet(({colors}) => ({
  frame: {
    height: 250,
    borderRadius: RADIUS,
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  foot: {
    position: 'absolute',
    left: 8,
    right: 8,
    bottom: 4,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
}));

const Drawing: FC<StartPictureProps & {size: Size}> = ({
  debrief: {race, start},
  track,
  series,
  windFromDeg,
  size,
}) => {
  const sheet = useSheet();
  const text = useText();
  const format = useFormat();
  const {colors} = useTheme();
  const chart = useChartColors();
  const {gun, line} = race;
  const ends = line ? [line.pin, line.boat] : [];
  const viewport = fitTurned(
    [gun, ...series.flat(), ...ends],
    windFromDeg,
    size,
    MARGINS,
    MAX_ZOOM,
  );
  const project = projectionOf(viewport);
  const speeds = speedRangeOf(series);
  const atGun = positionAt(track, gun.t);

  const lineEnd = (end: keyof Line, position: LatLon) => {
    const {x, y} = project(position);
    const bias = start.bias?.end === end ? start.bias : null;
    const color = bias ? colors.success : chart.startLine;
    return (
      <G key={end} transform={`translate(${x} ${y})`}>
        <Glyph {...RACE_GLYPHS.start} color={color} />
        <SvgText
          y={-14}
          textAnchor="middle"
          fill={color}
          fontSize={12}
          fontWeight="700"
          fontFamily={svgFontFamily}>
          {text(messages[`start.${end}`]) +
            (bias ? ` +${format.metres(bias.advantageM)}` : '')}
        </SvgText>
      </G>
    );
  };

  const markers: MapMarker[] = [
    {
      id: 'gun',
      position: gun,
      shape: 'boat',
      color: chart.ownBoat,
      headingDeg: atGun && courseAt(track, atGun),
      label: text(messages['start.gun']),
    },
  ];
  for (const beforeS of COUNTDOWN_S) {
    const position = positionAt(track, gun.t - beforeS * SECOND_MS);
    const apartM = APART * metresPerPx(viewport);
    if (
      position &&
      markers.every(other => distanceM(other.position, position) > apartM)
    ) {
      markers.push({
        id: `${beforeS}`,
        position,
        shape: 'ring',
        size: 7,
        color: chart.label,
        label: `−${format.clock(beforeS)}`,
      });
    }
  }

  return (
    <>
      <Svg aria-hidden {...size}>
        <G transform="translate(22 22) scale(0.7)">
          <WindBadge fromDeg={0} />
        </G>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {line && (
            <Path
              d={linePath([ends], project)}
              stroke={chart.startLine}
              strokeWidth={1.5}
            />
          )}
          {series
            .flatMap(points =>
              runsOf(points, ({t, sogKn}) =>
                t < gun.t
                  ? speedColor(sogKn, speeds, colors.speedScale)
                  : chart.trackBehind,
              ),
            )
            .map(({key: color, items}) => (
              <Path
                key={items[0].t}
                d={linePath([items], project)}
                stroke={color}
                strokeWidth={items[0].t < gun.t ? 4 : 2.5}
              />
            ))}
        </G>
        {line && [lineEnd('pin', line.pin), lineEnd('boat', line.boat)]}
        <Projected viewport={viewport}>
          <MarkerGlyphs markers={markers} chartWidth={size.width} />
        </Projected>
      </Svg>
      <View style={sheet.foot}>
        <ScaleBar camera={viewport} />
        <SpeedLegend {...speeds} />
      </View>
    </>
  );
};

/** The approach, wind up and coloured by speed, with the time to go along it. */
export const StartPicture = memo((props: StartPictureProps) => {
  const sheet = useSheet();
  const text = useText();
  const {water} = useChartColors();
  const [size, onLayout] = useSize();
  return (
    <View
      accessible
      role="img"
      aria-label={text(messages['start.picture'])}
      onLayout={onLayout}
      style={[sheet.frame, {backgroundColor: water}]}>
      {size && <Drawing {...props} size={size} />}
    </View>
  );
});
