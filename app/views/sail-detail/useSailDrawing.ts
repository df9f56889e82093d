import type {AnalysedSail, Start} from '@sailtrack/core/analysis';
import {SECOND_MS} from '@sailtrack/core/time';
import {sliceTrack, type Track} from '@sailtrack/core/track';
import {useMemo} from 'react';
import type {MapLine} from '../../components/map';
import {startRange} from '../../components/sails/raceMarks';
import {runsOf} from '../../components/sails/runs';
import {trackCamera} from '../../components/sails/trackCamera';
import {
  linesBySide,
  linesBySpeed,
  type SpeedRange,
} from '../../components/sails/trackLines';
import {useRaceDrawing} from '../../components/sails/useRaceDrawing';
import type {Study} from '../../components/sails/useStudy';
import {useTheme} from '../../theme';
import {useChartColors} from '../../theme/chartColors';
import {
  isWithin,
  type Playhead,
  stretchOver,
  type TimeRange,
} from '../../ui/charts/playhead';
import type {Part} from './parts';
import {useEventMarkers} from './useEventMarkers';

export interface SailScene {
  whole: AnalysedSail;
  starts: Start[];
  part: Part;
  study: Study;
  /** The part that my privacy zone keeps from others. */
  hidden: Track;
  playhead: Playhead;
  /** What to light up and look at, when not all of the part. */
  focus: TimeRange[] | null;
}

export const HIGHLIGHT_WIDTH = 14;
/** Enough of the track on each side to see what led to a moment and what came of it. */
const CONTEXT_MS = 45 * SECOND_MS;
/** An instant is lit for this long on each side. */
const INSTANT_MS = 8 * SECOND_MS;

const widened = ({fromMs, toMs}: TimeRange, marginMs: number): TimeRange => ({
  fromMs: fromMs - marginMs,
  toMs: toMs + marginMs,
});

const trackOver = ({track}: AnalysedSail, ranges: TimeRange[]): Track =>
  ranges.flatMap(range => sliceTrack(track, stretchOver(range)));

/** What has its colours: the focus, or else the part, or of a race day its races. The rest is faint. */
const frontOf = ({
  part,
  study: {analysed, range},
  focus,
}: Pick<SailScene, 'part' | 'study' | 'focus'>): TimeRange[] => {
  if (focus) {
    return focus.map(lit => widened(lit, CONTEXT_MS));
  }
  return part.race === undefined && !part.stretch && analysed.races.length > 0
    ? analysed.races.map(({gun, finish}) => ({fromMs: gun.t, toMs: finish.t}))
    : [range];
};

/** All that the chart draws of a part, by side or else by `speeds`, and the camera that shows it. */
export const useSailDrawing = (
  {whole, starts, part, study, hidden, playhead, focus}: SailScene,
  speeds: SpeedRange | null,
  bearingDeg: number,
) => {
  const {colors} = useTheme();
  const chartColors = useChartColors();
  const {analysed, series, range} = study;
  const race = part.race === undefined ? null : whole.races[part.race];
  const course = useRaceDrawing(
    useMemo(() => (race ? [race] : analysed.races), [race, analysed]),
  );
  const front = useMemo(
    () => frontOf({part, study, focus}),
    [part, study, focus],
  );
  const events = useEventMarkers(analysed, front, playhead);

  const lines = useMemo(() => {
    const runs = series.flatMap(line =>
      runsOf(line, ({t}) => isWithin(front, t)),
    );
    const pointsOf = (inFront: boolean) =>
      runs.filter(({key}) => key === inFront).map(({items}) => items);
    const restOfRace = race
      ? [
          {fromMs: startRange(race).fromMs, toMs: range.fromMs},
          {fromMs: range.toMs, toMs: race.finish.t},
        ]
      : [];
    const lit = (focus ?? []).map(one =>
      one.fromMs === one.toMs ? widened(one, INSTANT_MS) : one,
    );
    return [
      ...trackOver(whole, lit).map((points): MapLine => ({
        points,
        color: chartColors.highlight,
        width: HIGHLIGHT_WIDTH,
        under: true,
      })),
      ...[...trackOver(whole, restOfRace), ...pointsOf(false)].map(
        (points): MapLine => ({
          points,
          color: chartColors.trackBehind,
          width: 2,
          under: true,
        }),
      ),
      ...course.lines,
      // With no wind there is no race for a line to belong to.
      ...(whole.races.length > 0 ? [] : starts).flatMap(({line}): MapLine[] =>
        line
          ? [{points: [line.pin, line.boat], color: chartColors.startLine}]
          : [],
      ),
      ...(speeds
        ? linesBySpeed(pointsOf(true), speeds, colors)
        : linesBySide(pointsOf(true), colors)),
      ...hidden.flatMap((points): MapLine[] => [
        {points, color: chartColors.halo, width: 3.5},
        {points, color: chartColors.trackHidden, dash: 'dotted'},
      ]),
    ];
  }, [
    whole,
    starts,
    race,
    range,
    focus,
    front,
    course,
    speeds,
    series,
    hidden,
    colors,
    chartColors,
  ]);

  const camera = useMemo(() => {
    const atStart =
      race &&
      typeof part.leg !== 'number' &&
      (focus ?? [range]).some(
        ({fromMs}) => fromMs <= race.legs[0].t + CONTEXT_MS,
      );
    const ends = atStart && race.line ? [race.line.pin, race.line.boat] : [];
    return (
      (focus && trackCamera(trackOver(whole, front), bearingDeg, ends)) ??
      trackCamera(analysed.track, bearingDeg, ends)
    );
  }, [whole, analysed, race, part, range, focus, front, bearingDeg]);

  // Several races on one course are a tangle already.
  const crowded = !race && !focus && analysed.races.length > 1;
  const markers = useMemo(
    () => [...(crowded ? [] : events), ...course.markers],
    [crowded, events, course],
  );
  return {lines, markers, camera};
};
