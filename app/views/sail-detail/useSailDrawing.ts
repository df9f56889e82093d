import type {AnalysedSail} from '@sailtrack/core/analysis';
import {SECOND_MS} from '@sailtrack/core/time';
import {sliceTrack, type Track} from '@sailtrack/core/track';
import {useMemo} from 'react';
import type {MapLine} from '../../components/map';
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
import type {Playhead, TimeRange} from '../../ui/charts/playhead';
import {type Part, startRange, stretchOver} from './parts';
import {useEventMarkers} from './useEventMarkers';

export interface SailScene {
  whole: AnalysedSail;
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
const CONTEXT_MS = 60 * SECOND_MS;
/** An instant is lit for this long on each side. */
const INSTANT_MS = 8 * SECOND_MS;

const trackOver = (
  {track}: AnalysedSail,
  ranges: TimeRange[],
  marginOf: (range: TimeRange) => number = () => 0,
): Track =>
  ranges.flatMap(range =>
    sliceTrack(
      track,
      stretchOver({
        fromMs: range.fromMs - marginOf(range),
        toMs: range.toMs + marginOf(range),
      }),
    ),
  );

/** All that the chart draws of a part, by side or else by `speeds`, and the camera that shows it. */
export const useSailDrawing = (
  {
    whole,
    part,
    study: {analysed, series, range},
    hidden,
    playhead,
    focus,
  }: SailScene,
  speeds: SpeedRange | null,
  bearingDeg: number,
) => {
  const {colors} = useTheme();
  const chartColors = useChartColors();
  const race = part.race === undefined ? null : whole.races[part.race];
  const course = useRaceDrawing(
    useMemo(() => (race ? [race] : analysed.races), [race, analysed]),
  );
  const events = useEventMarkers(analysed, playhead);

  const lines = useMemo(() => {
    const behind = race
      ? trackOver(whole, [
          {fromMs: startRange(race).fromMs, toMs: range.fromMs},
          {fromMs: range.toMs, toMs: race.finish.t},
        ])
      : [];
    const lit = trackOver(whole, focus ?? [], ({fromMs, toMs}) =>
      fromMs === toMs ? INSTANT_MS : 0,
    );
    return [
      ...lit.map((points): MapLine => ({
        points,
        color: chartColors.highlight,
        width: HIGHLIGHT_WIDTH,
        under: true,
      })),
      ...behind.map((points): MapLine => ({
        points,
        color: chartColors.trackBehind,
        width: 2,
        under: true,
      })),
      ...course.lines,
      ...(speeds
        ? linesBySpeed(series, speeds, colors)
        : linesBySide(series, colors)),
      ...hidden.flatMap((points): MapLine[] => [
        {points, color: chartColors.halo, width: 3.5},
        {points, color: chartColors.trackHidden, dash: 'dotted'},
      ]),
    ];
  }, [
    whole,
    race,
    range,
    focus,
    course,
    speeds,
    series,
    hidden,
    colors,
    chartColors,
  ]);

  const camera = useMemo(() => {
    const ends = race?.line ? [race.line.pin, race.line.boat] : [];
    const atStart = race && focus?.some(({fromMs}) => fromMs <= race.gun.t);
    return (
      (focus &&
        trackCamera(
          trackOver(whole, focus, () => CONTEXT_MS),
          bearingDeg,
          atStart ? ends : [],
        )) ??
      trackCamera(
        analysed.track,
        bearingDeg,
        typeof part.leg === 'number' ? [] : ends,
      )
    );
  }, [whole, analysed, race, part, focus, bearingDeg]);

  // Several races on one course are a tangle already.
  const crowded = !race && analysed.races.length > 1;
  const markers = useMemo(
    () => [...(crowded ? [] : events), ...course.markers],
    [crowded, events, course],
  );
  return {lines, markers, camera};
};
