import {prepareSail, sailUnder} from '../analysis';
import {frameFor} from '../timeline';
import {findWinds, type WindTold} from '../wind';
import {gather} from './company';
import {racesOf} from './races';
import {inTurn, type Pauses, type Steps, withProgress} from './steps';
import type {Fleet, FleetEntry} from './types';
import {enteredWind, fleetWinds, isLike} from './wind';

/** Cleaning, its clock, its timeline, its own wind, its say in the fleet's, its sail, its legs and its passages; and a race or two. */
const STEPS_A_BOAT = 10;

function* fleetOf(
  entries: FleetEntry[],
  told: Partial<WindTold>,
): Pauses<Fleet> {
  const {together, leftOut} = yield* gather(entries);
  if (together.length === 0) {
    return {boats: [], leftOut, wind: null, otherWind: null, races: []};
  }
  const frame = frameFor(together.map(({track}) => track));
  const prepared = yield* inTurn(together, ({track, edits}) =>
    prepareSail(track, edits, frame)!,
  );

  const enteredDeg = [told, ...together.map(({edits}) => edits)]
    .flatMap(({windFromDeg}) => windFromDeg ?? [])
    .at(0);
  const witnesses = yield* inTurn(
    enteredDeg === undefined ? prepared : [],
    ({timeline, spells, turns, edits}) => ({
      timeline,
      winds: findWinds(timeline, spells, turns, {
        windAnswerDeg: told.windAnswerDeg ?? edits.windAnswerDeg,
      }),
    }),
  );
  const [wind = null, otherWind = null] =
    enteredDeg === undefined
      ? yield* fleetWinds(witnesses)
      : [
          enteredWind(
            prepared.map(({timeline}) => timeline),
            enteredDeg,
          ),
        ];

  const entrants = yield* inTurn(
    together,
    ({id, name, clockShiftMs, edits}, i) => {
      const own = wind
        ? witnesses.at(i)?.winds.find(one => isLike(one, wind.fromDeg))
        : undefined;
      const read = sailUnder(prepared[i], wind ? [wind] : [], own);
      const sail = read.candidates[0] ?? read;
      return {
        boat: {id, name, clockShiftMs, sail},
        sail,
        marked: edits.markedRaces ?? [],
      };
    },
  );
  return {
    boats: entrants.map(({boat}) => boat),
    leftOut,
    wind,
    otherWind,
    races: wind ? yield* racesOf(entrants, wind) : [],
  };
}

/**
 * Several boats' recordings of one day, read together: one wind, and one gun and one course for
 * each race. A wind that is told here wins over one in a boat's own edits.
 */
export const compareFleet = (
  entries: FleetEntry[],
  told: Partial<WindTold> = {},
): Steps<Fleet> =>
  withProgress(fleetOf(entries, told), STEPS_A_BOAT * entries.length);
