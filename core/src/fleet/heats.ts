import {
  type AnalysedSail,
  type MarkedRace,
  type Race,
  raceThrough,
} from '../analysis';
import {distanceM} from '../geo';
import {bestOf, quantile} from '../maths';
import {MINUTE_MS, SECOND_MS} from '../time';
import {firstIndexFrom} from '../track';
import {apartM, pointOf, type Reading} from './corners';
import {courseOf, endsInDoubt} from './course';
import {centreOf, type Course, follow} from './following';
import type {Pauses} from './steps';

/** A boat's own reading of the day, and what her sailor said of it. */
export interface Entrant {
  sail: AnalysedSail;
  marked: MarkedRace[];
}

/** One gun, one course, and each boat's race round it. */
export interface Heat {
  course: Course;
  source: Race['source'];
  races: Map<AnalysedSail, Race>;
}

/** Guns this close are one. */
const SAME_GUN_MS = 75 * SECOND_MS;
/** A boat whose own gun is this far out still helps to read the course. */
const MISREAD_GUN_MS = 2 * MINUTE_MS;
/** A boat that is held up reads the gun late, and none reads it much too early. */
const GUN_QUANTILE = 0.4;
/** Longer than any start line. */
const SAME_LINE_M = 800;
/** A boat that is this much of the way to the first mark has left the line. */
const LEFT_THE_LINE = 0.2;
/** Fleets start at least three minutes apart, and a boat over four minutes late has not started. */
const LATE_MS = {nextFleet: 2.5 * MINUTE_MS, never: 4.5 * MINUTE_MS};

/** A recording may begin this much of the first leg after the gun. */
const MAX_UNSEEN = 0.5;

const isTold = ({race, isMarked}: Reading) =>
  isMarked || race.source === 'entered';

const isSameGun = (
  {race: a}: Reading,
  {race: b}: Reading,
  withinMs = SAME_GUN_MS,
) =>
  Math.abs(a.gun.t - b.gun.t) <= withinMs &&
  distanceM(a.gun, b.gun) <= SAME_LINE_M;

const overlaps = ({gun, finish}: Race, fromMs: number, toMs: number) =>
  gun.t < toMs && fromMs < finish.t;

const wasMarked = (marked: MarkedRace[], isRace: boolean, race: Race) =>
  marked.some(
    one =>
      one.isRace === isRace &&
      overlaps(race, Date.parse(one.from), Date.parse(one.to)),
  );

/** A gun that a sailor told, or else the one that most boats agree on. The readings are in time order. */
const surestOf = (readings: Reading[]): Reading => {
  const times = readings.map(({race}) => race.gun.t);
  return (
    readings.find(({race}) => race.source === 'entered') ??
    readings.find(isTold) ??
    bestOf(
      readings,
      ({race: {gun}}) =>
        firstIndexFrom(times, gun.t + SAME_GUN_MS / 2) -
        firstIndexFrom(times, gun.t - SAME_GUN_MS / 2),
    )!
  );
};

/** `unseen` is the share of the first leg that went before her recording began. */
const isAtLine = (
  sail: AnalysedSail,
  sample: number,
  course: Course,
  unseen = 0,
) => {
  const {start, waypoints} = course;
  const [boat, mark] = [pointOf(sail, sample), centreOf(waypoints[0])];
  return (
    apartM(boat, start) <= SAME_LINE_M + unseen * apartM(start, mark) &&
    apartM(boat, mark) >= (1 - LEFT_THE_LINE - unseen) * apartM(start, mark)
  );
};

/** Whether a boat's sailor told of another gun, or she waited at the line for a later one rather than start late. */
const isInAnotherFleet = (own: Reading, open: Reading[], course: Course) => {
  if (isTold(own)) {
    return overlaps(
      own.race,
      course.gunT,
      course.gunT + course.waypoints[0].elapsedMs,
    );
  }
  const lateMs = own.race.gun.t - course.gunT;
  return (
    lateMs > LATE_MS.nextFleet &&
    lateMs < course.waypoints[0].elapsedMs + LATE_MS.never &&
    isAtLine(own.sail, own.race.from, course) &&
    (lateMs > LATE_MS.never ||
      open.some(other => other !== own && isSameGun(own, other)))
  );
};

/** A boat's race round the fleet's course; `null` unless she was at the start and reached the first mark. */
const raceRound = (sail: AnalysedSail, course: Course): Race | null => {
  const {timeline} = sail;
  const {gunT, waypoints} = course;
  const [gun, ...passings] = follow(sail, course);
  const unseen = (timeline.t[gun] - gunT) / waypoints[0].elapsedMs;
  const started =
    waypoints[0].corners.has(sail) ||
    (unseen <= MAX_UNSEEN && isAtLine(sail, gun, course, unseen));
  if (!started || passings.length === 0) {
    return null;
  }
  const race = raceThrough(
    timeline,
    passings.map((to, i) => ({
      kind: waypoints[i].kind,
      from: passings[i - 1] ?? gun,
      to,
    })),
  );
  const durationS = (timeline.t[passings[0]] - gunT) / SECOND_MS;
  race.legs[0] = {...race.legs[0], t: gunT, durationS};
  return {
    ...race,
    gun: {...race.gun, t: gunT},
    lastLegInDoubt: passings.length === waypoints.length && endsInDoubt(course),
  };
};

/** The races of the day, in time order. */
export function* heatsOf(entrants: Entrant[]): Pauses<Heat[]> {
  let open = entrants
    .flatMap(({sail, marked}) =>
      sail.races.map(race => ({
        sail,
        race,
        isMarked: wasMarked(marked, true, race),
      })),
    )
    .sort((a, b) => a.race.gun.t - b.race.gun.t);
  const heats: Heat[] = [];

  while (open.length > 0) {
    const surest = surestOf(open);
    const {source} = surest.race;
    const gunT =
      source === 'entered'
        ? surest.race.gun.t
        : quantile(
            open
              .filter(one => isSameGun(surest, one))
              .map(({race}) => race.gun.t),
            GUN_QUANTILE,
          );
    const isInGroup = (one: Reading) =>
      isSameGun(surest, one, isTold(one) ? SAME_GUN_MS : MISREAD_GUN_MS);
    const group = open.filter(isInGroup);
    open = open.filter(one => !isInGroup(one));
    const course = yield* courseOf(group, gunT);
    if (course.waypoints.length === 0) {
      continue;
    }

    const line = group.find(({race}) => race.line)?.race.line ?? null;
    const others = new Set(
      open
        .filter(own => isInAnotherFleet(own, open, course))
        .map(({sail}) => sail),
    );
    const races = new Map<AnalysedSail, Race>();
    for (const {sail, marked} of entrants) {
      const race = others.has(sail) ? null : raceRound(sail, course);
      const isBusy = (heat: Heat) =>
        heat.races.has(sail) &&
        overlaps(heat.races.get(sail)!, gunT, race!.finish.t);
      if (race && !heats.some(isBusy) && !wasMarked(marked, false, race)) {
        races.set(sail, {...race, source, line});
      }
      if (race) {
        yield;
      }
    }
    open = open.filter(({sail, race}) => {
      const taken = races.get(sail);
      return !taken || !overlaps(race, gunT, taken.finish.t);
    });
    if (races.size > 0) {
      heats.push({course, source, races});
    }
    yield;
  }
  return heats.sort((a, b) => a.course.gunT - b.course.gunT);
}
