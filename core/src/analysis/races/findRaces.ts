import {quantile, ramp} from '../../maths';
import {isSameStart} from '../../start';
import {meanOver, piecesOf, secondsIn, type Span} from '../../timeline';
import {foldSpans} from '../boards';
import type {Sailing} from '../sailing';
import type {Race, SailEdits} from '../types';
import {type CourseLeg, raceThrough} from './race';

const STATES = [null, 'beat', 'reach', 'run'] as const;
const PIECE_S = 6;
const SWITCH_COST = 5;
const MIN_FIRST_BEAT_S = 240;
const MIN_LEGS = 3;

/** The likeliest way through idling, beating, reaching and running. */
const statesIn = (sailing: Sailing, spell: Span) => {
  const pieces = piecesOf(sailing, spell, PIECE_S);
  const speedsKn = pieces.map(piece => meanOver(sailing.sogKn, piece));
  const usualKn = quantile(speedsKn, 0.5);
  let totals = STATES.map(() => 0);
  const cameFrom = pieces.map(({from}, i) => {
    const deg = Math.abs(sailing.anglesDeg[from]);
    const slow = ramp(speedsKn[i] / usualKn, 0.65, 0.4);
    const costs = [
      1 - slow * 0.8,
      Math.max(slow, ramp(deg, 60, 80)),
      Math.max(slow, ramp(deg, 75, 55), ramp(deg, 120, 140)),
      Math.max(slow, ramp(deg, 135, 115)),
    ];
    const least = Math.min(...totals);
    const before = totals.map((total, state) =>
      total <= least + SWITCH_COST ? state : totals.indexOf(least),
    );
    totals = totals.map(
      (total, state) => Math.min(total, least + SWITCH_COST) + costs[state],
    );
    return before;
  });
  let state = totals.indexOf(Math.min(...totals));
  const path = pieces.map(piece => ({...piece, kind: STATES[state]}));
  for (let i = path.length - 1; i >= 0; state = cameFrom[i--][state]) {
    path[i].kind = STATES[state];
  }
  return foldSpans(
    path,
    () => true,
    (a, b) => a.kind === b.kind,
  );
};

/** A race is a long beat after idling, and the legs that follow it. */
export const findRaces = (
  sailing: Sailing,
  spells: Span[],
  {starts = []}: Partial<SailEdits>,
): Race[] => {
  const courses: CourseLeg[][] = [];
  for (const spell of spells) {
    let legs: CourseLeg[] | null = null;
    for (const {kind, ...span} of statesIn(sailing, spell)) {
      if (!kind) {
        legs = null;
      } else if (legs) {
        legs.push({...span, kind});
      } else if (
        kind === 'beat' &&
        secondsIn(sailing, span) >= MIN_FIRST_BEAT_S
      ) {
        legs = [{...span, kind}];
        courses.push(legs);
      }
    }
  }
  return courses
    .filter(legs => legs.length >= MIN_LEGS)
    .map(legs => {
      const race = raceThrough(sailing, legs);
      const start = starts.find(({gunAt}) => isSameStart(gunAt, race.gun.t));
      return start
        ? {
            ...race,
            source: 'entered',
            line: start.line,
            gun: {...race.gun, t: Date.parse(start.gunAt)},
          }
        : race;
    });
};
