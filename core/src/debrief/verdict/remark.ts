import type {Span, Timeline} from '../../timeline';
import type {Finding} from '../finding';
import type {LegFigures, RaceFigures} from '../race/types';
import type {Evidence, RaceInFleet, Remark, Topic} from './types';

/** One race, and all that is known of it. */
export interface Case extends RaceFigures {
  timeline: Timeline;
  fleet: RaceInFleet | null;
}

export const evidenceOf = (
  {timeline: {t}}: Case,
  spans: Span[],
  moment?: {t: number},
): Evidence => ({
  stretches: spans.map(({from, to}) => ({fromMs: t[from], toMs: t[to]})),
  atMs: moment?.t ?? t[spans[0].from],
});

export const remark = (
  topic: Topic,
  id: Finding['id'],
  values: Finding['values'],
  evidence: Evidence,
): Remark => ({topic, finding: {id, values}, evidence});

/** The values by which a sentence names a leg. */
export const nameOf = ({kind, nth}: LegFigures) => ({leg: kind, nth});

/** From the final approach until the boat is well on its way. */
export const startEvidence = (facts: Case): Evidence => {
  const {start, race, timeline} = facts;
  const away = Math.max(
    race.from,
    start.buildUp?.to ?? 0,
    start.restart?.to ?? 0,
  );
  const steps = Math.round(30 / timeline.stepS);
  const span = {
    from: Math.max(start.from, race.from - 2 * steps),
    to: Math.min(away + steps, race.to),
  };
  return evidenceOf(facts, [span], race.gun);
};
