import type {RaceLeg, WindwardTimeline} from '../../analysis';
import {type Span, stepsIn} from '../../timeline';
import {holds, overlap, restsIn} from './pace';
import {circlesIn, penaltyIn} from './penalties';
import {slowSpellsOn, stopIn} from './stops';
import type {Incident} from './types';

/** A shorter stop in a tack, a gybe or a rounding is that turn's cost. */
const MAX_TURN_LOSS_S = 60;
const TURN_S = 12;

const joined = (spans: Span[]): Span[] => {
  const all: Span[] = [];
  for (const {from, to} of spans.sort((a, b) => a.from - b.from)) {
    const last = all.at(-1);
    if (last && from <= last.to) {
      last.to = Math.max(last.to, to);
    } else {
      all.push({from, to});
    }
  }
  return all;
};

/** Penalty turns, capsizes and other stops, in time order. `turns` are the samples of the tacks, gybes and roundings. */
export const findIncidents = (
  timeline: WindwardTimeline,
  race: Span,
  legs: RaceLeg[],
  turns: number[],
): Incident[] => {
  const isOfTurn = ({kind, lossS, from, to}: Incident) =>
    kind === 'stop' &&
    lossS <= MAX_TURN_LOSS_S &&
    turns.some(turn =>
      holds({from: from - stepsIn(timeline, TURN_S), to}, turn),
    );
  // A finish at a mark, and the sail home, look like one more leg with a stop in it.
  const mayHaveFinished = ({kind, to}: Incident) =>
    kind === 'stop' &&
    to + stepsIn(timeline, TURN_S) >= legs[legs.length - 1].from;
  // A pause in the recording hides what happened in it.
  const wasRecorded = ({from, to}: Span) =>
    timeline.segments.some(segment => segment.from <= from && to <= segment.to);

  return joined([
    ...circlesIn(timeline, race),
    ...restsIn(timeline, race),
    ...legs.flatMap(leg => slowSpellsOn(timeline, leg)),
  ])
    .flatMap(
      span =>
        penaltyIn(timeline, span, race, legs) ??
        stopIn(timeline, span, race) ??
        [],
    )
    .filter(one => wasRecorded(one) && !isOfTurn(one) && !mayHaveFinished(one))
    .filter((one, i, all) => i === 0 || !overlap(one, all[i - 1]));
};
