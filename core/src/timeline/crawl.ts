import {MPS_PER_KN} from '../geo';
import {chordM, overlapOf, secondsIn, type Span, stepsIn} from './grid';
import type {Timeline} from './timeline';

/** The five minutes before a gun. */
const SEQUENCE_S = 300;

/** The boat's speed, also where she counts as at rest: holding her place on a line, or circling within a few lengths. */
export const speedAt = (timeline: Timeline, sample: number): number => {
  const {sogKn, reportedKn, segments} = timeline;
  const known = sogKn[sample] || reportedKn[sample];
  if (known) {
    return known;
  }
  const near = overlapOf(
    {from: sample - 1, to: sample + 1},
    segments.find(({to}) => sample <= to) ?? {from: sample, to: sample},
  );
  return (
    chordM(timeline, near.from, near.to) /
      secondsIn(timeline, near) /
      MPS_PER_KN || 0
  );
};

/** The timeline, with no rest in these races or their starting sequences. Elsewhere a crawl is the GPS's wander. */
export const withCrawl = <Kind extends Timeline>(
  timeline: Kind,
  races: Span[],
): Kind => {
  const sogKn = timeline.sogKn.slice();
  const sequence = stepsIn(timeline, SEQUENCE_S);
  for (const {from, to} of races) {
    for (let i = Math.max(0, from - sequence); i <= to; i++) {
      sogKn[i] ||= speedAt(timeline, i);
    }
  }
  return {...timeline, sogKn};
};
