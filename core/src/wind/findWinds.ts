import type {Span, Timeline, Turn} from '../timeline';
import {estimateWinds} from './estimate';
import {measuredWind} from './instruments';
import {compassDeg, type Wind, windThrough} from './wind';

/** What the sailor said of the wind's direction. */
export interface WindTold {
  /** It holds for the whole sail, and wins over all else. */
  windFromDeg: number | null;
  /** Roughly where it came from, which picks one of two winds that fit the track. */
  windAnswerDeg?: number | null;
}

/** The wind of a sail, from its best source. Two where the track fits both, the likelier first; none where there is no telling. */
export const findWinds = (
  timeline: Timeline,
  spells: Span[],
  turns: Turn[],
  {windFromDeg = null, windAnswerDeg = null}: Partial<WindTold>,
): Wind[] => {
  if (windFromDeg !== null) {
    const series = timeline.segments.flatMap(({from, to}) =>
      [from, to].map(end => ({t: timeline.t[end], fromDeg: windFromDeg})),
    );
    return [windThrough(series, 'entered', compassDeg(windFromDeg))];
  }
  const estimates = estimateWinds(timeline, spells, turns, windAnswerDeg);
  const shown = estimates.find(({sure}) => sure) ?? null;
  const measured = measuredWind(timeline, spells, turns, shown);
  return measured ? [measured] : estimates;
};
