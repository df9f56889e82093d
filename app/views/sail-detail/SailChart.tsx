import type {Start} from '@sailtrack/core/analysis';
import {type Track, trackBounds} from '@sailtrack/core/track';
import {type FC, type ReactNode, useMemo, useState} from 'react';
import {View} from 'react-native';
import {type CameraGoal, ChartMap, type MapLine} from '../../components/map';
import {MovingBoats} from '../../components/replay/MovingBoats';
import {
  linesBySide,
  linesBySpeed,
  speedRangeOf,
} from '../../components/sails/trackLines';
import type {Study} from '../../components/sails/useStudy';
import {useText} from '../../locale/text';
import {RADIUS, themedSheet, useTheme} from '../../theme';
import {useChartColors} from '../../theme/chartColors';
import type {Playhead} from '../../ui/charts/playhead';
import {IconButton} from '../../ui/IconButton';
import {useSize} from '../../ui/useSize';
import {SidesLegend, SpeedLegend} from './Legend';
import {messages} from './messages';
import {useEventMarkers} from './useEventMarkers';
import type {OpenQuestion} from './useWindQuestion';
import {WindArrow} from './WindArrow';
import {WindChoices} from './WindChoices';

interface SailChartProps {
  study: Study;
  starts: Start[];
  /** The part that my privacy zone keeps from others. */
  hidden: Track;
  playhead: Playhead;
  question: OpenQuestion | null;
  /** Where to look, when not at the whole track. */
  focus: CameraGoal | null;
  onShowAll: () => void;
  /** Above the chart's own buttons. */
  button: ReactNode;
}

const KEY_HEIGHT = 28;
const EDGE = 8;

const useSheet = themedSheet(({colors}) => ({
  chart: {flex: 1},
  key: {
    position: 'absolute',
    top: EDGE,
    left: EDGE,
    maxWidth: '77%',
    minHeight: KEY_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingHorizontal: 8,
    borderRadius: RADIUS,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  buttons: {position: 'absolute', top: EDGE, right: EDGE, gap: 8},
}));

export const SailChart: FC<SailChartProps> = ({
  study: {analysed, series},
  starts,
  hidden,
  playhead,
  question,
  focus,
  onShowAll,
  button,
}) => {
  const sheet = useSheet();
  const text = useText();
  const {colors} = useTheme();
  const chartColors = useChartColors();
  const {track, wind} = analysed;
  const [key, onKeyLayout] = useSize();
  const [wantsSides, setWantsSides] = useState(true);
  const bySide = wantsSides && wind !== null;

  const top = EDGE + (key?.height ?? KEY_HEIGHT);

  const whole = useMemo(() => ({bounds: trackBounds(track)!}), [track]);
  const speeds = useMemo(() => speedRangeOf(series), [series]);
  const boats = useMemo(
    () => [{id: 'boat', track, color: chartColors.ownBoat}],
    [track, chartColors],
  );
  const markers = useEventMarkers(analysed, playhead);
  const lines = useMemo(
    (): MapLine[] => [
      ...starts.map(({line}) => ({
        points: [line.pin, line.boat],
        color: chartColors.startLine,
      })),
      ...(bySide
        ? linesBySide(series, colors)
        : linesBySpeed(series, speeds, colors)),
      ...hidden.flatMap((points): MapLine[] => [
        {points, color: chartColors.halo, width: 3.5},
        {points, color: chartColors.trackHidden, dash: 'dotted'},
      ]),
    ],
    [starts, bySide, series, speeds, hidden, colors, chartColors],
  );

  return (
    <View style={sheet.chart}>
      <ChartMap
        name={text(messages.chart)}
        camera={focus ?? whole}
        insets={{top}}
        lines={lines}
        markers={markers}>
        <MovingBoats boats={boats} playhead={playhead} />
      </ChartMap>
      {question && <WindChoices question={question} top={top} />}
      <View onLayout={onKeyLayout} style={sheet.key}>
        {wind && <WindArrow wind={wind} />}
        {bySide ? <SidesLegend /> : <SpeedLegend {...speeds} />}
      </View>
      <View style={sheet.buttons}>
        {button}
        {wind && (
          <IconButton
            floating
            icon={bySide ? 'speedometer' : 'sail-boat'}
            label={text(bySide ? messages.colorBySpeed : messages.colorBySide)}
            onPress={() => setWantsSides(!bySide)}
          />
        )}
        {focus && (
          <IconButton
            floating
            icon="fit-to-screen-outline"
            label={text(messages['stretch.whole'])}
            onPress={onShowAll}
          />
        )}
      </View>
    </View>
  );
};
