import {
  type AnalysedSail,
  sailSeries,
  sliceSail,
} from '@sailtrack/core/analysis';
import {MINUTE_MS, SECOND_MS} from '@sailtrack/core/time';
import {positionAt} from '@sailtrack/core/track';
import {type FC, useEffect, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {ChartMap, type MapMarker} from '../../components/map';
import {MovingBoats} from '../../components/replay/MovingBoats';
import {Scrubber} from '../../components/replay/Scrubber';
import {TimeStepper} from '../../components/replay/TimeStepper';
import {speedPlot} from '../../components/sails/plots';
import {messages as raceMessages} from '../../components/sails/races.messages';
import {trackCamera} from '../../components/sails/trackCamera';
import {RACE_GLYPHS} from '../../components/sails/useRaceDrawing';
import {useText} from '../../locale/text';
import {GUTTER, TOUCH_TARGET} from '../../theme';
import {useChartColors} from '../../theme/chartColors';
import type {Action} from '../../ui/actions';
import {Button} from '../../ui/Button';
import {
  stretchOver,
  type TimeRange,
  usePlayhead,
} from '../../ui/charts/playhead';
import {Plot} from '../../ui/charts/Plot';
import {TimeAxis} from '../../ui/charts/TimeAxis';
import {ChipBar} from '../../ui/ChipBar';
import {Column, Row} from '../../ui/Layout';
import {messages as startMessages} from '../edit-start/messages';
import {messages} from './messages';
import {useNearby} from './useNearby';

interface MomentEditorProps {
  analysed: AnalysedSail;
  /** Of a race's gun, each rounding and its finish. */
  times: number[];
  /** The index of the one that is being moved, and how far it may go. */
  moment: number;
  room: TimeRange;
  actions: Action[];
  onChoose: (moment: number) => void;
  onMove: (t: number) => void;
}

/** The whole wait for a gun would leave a thumb too little room for each minute. */
const GUN_REACH_MS = 8 * MINUTE_MS;
const DAY_POINTS = 3000;
/** A mark's time is known to a few seconds at best. */
const MARK_STEP_MS = 2 * SECOND_MS;

const sheet = StyleSheet.create({
  controls: {paddingHorizontal: GUTTER},
  axis: {marginHorizontal: GUTTER},
  // Two lines are kept free, so that the stepper stays under the thumb as buttons come and go.
  actions: {
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignContent: 'flex-start',
    minHeight: 2 * TOUCH_TARGET,
  },
});

/** One moment of a race, with the track from the one before to the one after. */
export const MomentEditor: FC<MomentEditorProps> = ({
  analysed,
  times,
  moment,
  room,
  actions,
  onChoose,
  onMove,
}) => {
  const text = useText();
  const {trackHidden, ownBoat, mark, startLine} = useChartColors();
  const t = times[moment];
  // A race with no marks yet may lie anywhere.
  const reachMs = moment === 0 && times.length > 2 ? GUN_REACH_MS : Infinity;
  const {fromMs, toMs, centre} = useNearby(room, t, reachMs);
  const boat = usePlayhead(t);
  useEffect(() => boat.set(t), [boat, t]);
  const handle = {...boat, set: onMove};

  const day = useMemo(
    () => ({
      lines: [
        ...sailSeries(analysed, DAY_POINTS).map(points => ({
          points,
          color: trackHidden,
          width: 1,
        })),
        ...analysed.races.flatMap(({line}) =>
          line
            ? {points: [line.pin, line.boat], color: startLine, width: 2}
            : [],
        ),
      ],
      boats: [{id: 'boat', track: analysed.track, color: ownBoat}],
    }),
    [analysed, trackHidden, startLine, ownBoat],
  );
  const {range, camera, lines, speeds} = useMemo(() => {
    const shown = {fromMs, toMs};
    const part = sliceSail(analysed, stretchOver(shown)) ?? analysed;
    const series = sailSeries(part);
    return {
      range: shown,
      camera: trackCamera(part.track, 0)!,
      lines: [
        ...day.lines,
        ...series.map(points => ({points, color: ownBoat, width: 2.5})),
      ],
      speeds: speedPlot(series, shown, part.maxSogKn),
    };
  }, [analysed, day, fromMs, toMs, ownBoat]);

  const kindOf = (i: number) =>
    i === 0 ? 'start' : i < times.length - 1 ? 'mark' : 'finish';
  const names = times.map((_, i) =>
    i === 0
      ? text(startMessages.gun)
      : text(raceMessages[kindOf(i)], {number: i}),
  );
  const markers = [moment - 1, moment + 1].flatMap((i): MapMarker[] => {
    const position = i in times && positionAt(analysed.track, times[i]);
    const color = kindOf(i) === 'mark' ? mark : startLine;
    return position
      ? [
          {
            ...RACE_GLYPHS[kindOf(i)],
            id: `${i}`,
            position,
            color,
            label: names[i],
          },
        ]
      : [];
  });

  return (
    <Column grow gap={0}>
      <ChartMap camera={camera} lines={lines} markers={markers}>
        <MovingBoats boats={day.boats} playhead={boat} />
      </ChartMap>
      <ChipBar
        label={text(messages.moment)}
        choices={names.map((label, value) => ({value, label}))}
        value={moment}
        onChange={chosen => (chosen === moment ? centre() : onChoose(chosen))}
      />
      <Scrubber playhead={handle} range={range}>
        <Plot {...speeds} />
      </Scrubber>
      <TimeAxis range={range} style={sheet.axis} />
      <Column gap={0} style={sheet.controls}>
        <TimeStepper
          name={names[moment]}
          playhead={handle}
          range={range}
          stepMs={moment === 0 ? SECOND_MS : MARK_STEP_MS}
        />
        <Row gap={0} style={sheet.actions}>
          {actions.map(action => (
            <Button key={action.label} compact variant="plain" {...action} />
          ))}
        </Row>
      </Column>
    </Column>
  );
};
