import {
  type AnalysedSail,
  keptTrack,
  type PreparedSail,
  prepareSail,
  sailUnder,
} from '../analysis';
import {planeAt, type Point} from '../geo';
import {rounded} from '../maths';
import {HOUR_MS} from '../time';
import {frameFor} from '../timeline';
import {shiftEdits, shiftTrack} from '../track';
import {findWinds, type Wind, type WindTold} from '../wind';
import {absencesOf, extentOf, trafficLog, visitsOf} from './company';
import {ladderOf, middleOfFleet, passagesOf} from './passages';
import {type Heat, heatsOf} from './races';
import type {
  Fleet,
  FleetBoat,
  FleetEntry,
  FleetRace,
  LeftOut,
  Starter,
  Steps,
} from './types';
import {fleetWinds} from './wind';

/** Each stage's share of the work, as the point at which it ends. */
const DONE = {cleaning: 0.2, clocks: 0.25, winds: 0.6, sails: 0.9, races: 1};

/** Maps one item a step, while progress goes from `from` to `to`. */
function* inSteps<Item, Result>(
  items: Item[],
  [from, to]: number[],
  work: (item: Item, index: number) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(work(item, results.length));
    yield from + ((to - from) * results.length) / items.length;
  }
  return results;
}

/** The boats that were out together, cleaned and on one clock. */
function* gather(entries: FleetEntry[]) {
  const log = trafficLog();
  const cleaned = yield* inSteps(entries, [0, DONE.cleaning], entry => {
    const {edits = {}} = entry;
    const track = keptTrack(entry.track, edits);
    const visits = visitsOf(track);
    log.add(visits);
    return {...entry, track, edits, visits};
  });
  // From the last, so that of two clocks that disagree the first boat's stands.
  const onClock = yield* inSteps(
    cleaned.filter(({track}) => track.length > 0).reverse(),
    [DONE.cleaning, DONE.clocks],
    ({visits, track, edits, id, name}) => {
      const byMs = edits.clockShiftMs ? 0 : log.correct(visits) * HOUR_MS;
      const shifted = shiftTrack(track, byMs);
      return {
        id,
        name,
        clockShiftMs: byMs,
        track: shifted,
        edits: shiftEdits(edits, byMs),
        extent: extentOf(shifted)!,
      };
    },
  );
  const absences = absencesOf(onClock.reverse().map(({extent}) => extent));
  const leftOut: LeftOut[] = [
    ...cleaned.flatMap(({id, name, track}) =>
      track.length > 0 ? [] : {id, name, why: 'noPositions' as const},
    ),
    ...onClock.flatMap(({id, name}, i) => {
      const why = absences[i];
      return why ? {id, name, why} : [];
    }),
  ];
  return {together: onClock.filter((_, i) => !absences[i]), leftOut};
}

/** An entered wind, over the whole time that any boat was out. */
const enteredWind = (sails: PreparedSail[], windFromDeg: number): Wind[] => {
  const [wind, ...others] = sails.map(
    ({timeline}) => findWinds(timeline, [], [], {windFromDeg})[0],
  );
  const series = [wind, ...others]
    .flatMap(w => w.series)
    .sort((a, b) => a.t - b.t);
  return [{...wind, series: [series[0], series[series.length - 1]]}];
};

function* raceOf(
  {course, source, races}: Heat,
  boats: Map<AnalysedSail, FleetBoat>,
  wind: Wind,
): Generator<void, FleetRace> {
  const {gunT, start, waypoints} = course;
  const centres = waypoints.map(({buoys: [a, b = a]}) => ({
    x: (a.x + b.x) / 2,
    y: (a.y + b.y) / 2,
  }));
  const ladders = waypoints.map(({elapsedMs}, i) => {
    const midMs = gunT + (elapsedMs + (waypoints[i - 1]?.elapsedMs ?? 0)) / 2;
    return ladderOf(centres[i - 1] ?? start, centres[i], wind.fromDegAt(midMs));
  });
  const starters: Starter[] = [];
  for (const [sail, race] of races) {
    starters.push({
      boat: boats.get(sail)!,
      race,
      finished: race.legs.length === waypoints.length,
      passages: passagesOf(sail, race, ladders),
    });
    yield;
  }
  // The frame's metres are true along a track, so positions are taken from a place on one.
  const [{boat, race}] = starters;
  const {x, y} = boat.sail.timeline;
  const plane = planeAt(race.gun);
  const positionOf = (point: Point) => {
    const {lat, lon} = plane.toLatLon({
      x: point.x - x[race.from],
      y: point.y - y[race.from],
    });
    return {lat: rounded(lat, 6), lon: rounded(lon, 6)};
  };
  return {
    gunT,
    source,
    legs: waypoints.map(({kind}) => kind),
    marks: waypoints.slice(0, -1).map(({buoys: [a, b]}, i) => ({
      ...positionOf(centres[i]),
      gate: b ? [positionOf(a), positionOf(b)] : null,
    })),
    finish: positionOf(centres[centres.length - 1]),
    starters,
    middle: middleOfFleet(starters, gunT),
  };
}

function* racesOf(boats: FleetBoat[], wind: Wind) {
  const bySail = new Map(boats.map(boat => [boat.sail, boat]));
  const heats = yield* heatsOf([...bySail.keys()]);
  const races: FleetRace[] = [];
  for (const heat of heats) {
    races.push(yield* raceOf(heat, bySail, wind));
  }
  for (const {sail} of boats) {
    sail.races = heats.flatMap(heat => heat.races.get(sail) ?? []);
  }
  return races;
}

/**
 * Several boats' recordings of one day, read together: one wind, and one gun and one course for
 * each race. A wind that is told here wins over one in a boat's own edits.
 */
export function* compareFleet(
  entries: FleetEntry[],
  told: Partial<WindTold> = {},
): Steps<Fleet> {
  const {together, leftOut} = yield* gather(entries);
  const frame = frameFor(together.map(({track}) => track));
  const [windFromDeg = null] = [
    told,
    ...together.map(({edits}) => edits),
  ].flatMap(edits => edits.windFromDeg ?? []);
  const witnesses = yield* inSteps(
    together,
    [DONE.clocks, DONE.winds],
    ({track, edits}) => {
      const prepared = prepareSail(track, edits, frame)!;
      const {timeline, spells, turns} = prepared;
      const windAnswerDeg = told.windAnswerDeg ?? edits.windAnswerDeg;
      const winds =
        windFromDeg === null
          ? findWinds(timeline, spells, turns, {windAnswerDeg})
          : [];
      return {...prepared, winds};
    },
  );
  const [wind = null, otherWind = null] =
    windFromDeg === null || together.length === 0
      ? fleetWinds(witnesses)
      : enteredWind(witnesses, windFromDeg);
  yield DONE.winds;

  const boats = yield* inSteps(
    together,
    [DONE.winds, DONE.sails],
    ({id, name, clockShiftMs}, i) => {
      const sail = sailUnder(witnesses[i], wind ? [wind] : []);
      return {id, name, clockShiftMs, sail: sail.candidates[0] ?? sail};
    },
  );
  const racing = wind && racesOf(boats, wind);
  let step = racing?.next();
  for (; step && !step.done; step = racing!.next()) {
    yield DONE.sails;
  }
  return {boats, leftOut, wind, otherWind, races: step?.value ?? []};
}

/** Runs all the steps at once. */
export const completed = <Result>(steps: Steps<Result>): Result => {
  for (;;) {
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
  }
};
