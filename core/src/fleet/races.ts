import {type AnalysedSail, type Race, raceThrough} from '../analysis';
import {distanceM} from '../geo';
import {bestOf, median} from '../maths';
import {MINUTE_MS, SECOND_MS} from '../time';
import {firstIndexFrom} from '../track';
import {type Course, courseOf, follow} from './course';
import {apartM, pointOf, type Reading} from './marks';

/** One gun, one course, and each boat's race round it. */
export interface Heat {
  course: Course;
  source: Race['source'];
  races: Map<AnalysedSail, Race>;
}

/** Starts follow each other at three minutes or more, so guns this close are one. */
const SAME_GUN_MS = 75 * SECOND_MS;
/** Longer than any start line. */
const SAME_LINE_M = 800;
/** A boat that starts later than this is scored as not having started. */
const LATEST_START_MS = 4.5 * MINUTE_MS;
/** A recording may begin this long after the gun. */
const LATEST_FIX_MS = MINUTE_MS;

const isSameGun = ({race: a}: Reading, {race: b}: Reading) =>
  Math.abs(a.gun.t - b.gun.t) <= SAME_GUN_MS &&
  distanceM(a.gun, b.gun) <= SAME_LINE_M;

/** The largest group that agrees on a gun. They are in time order. */
const largestStart = (readings: Reading[]): Reading[] => {
  const times = readings.map(({race}) => race.gun.t);
  const seed = bestOf(
    readings,
    ({race: {gun}}) =>
      firstIndexFrom(times, gun.t + SAME_GUN_MS / 2) -
      firstIndexFrom(times, gun.t - SAME_GUN_MS / 2),
  )!;
  return readings.filter(reading => isSameGun(seed, reading));
};

const overlaps = (race: Race, fromMs: number, toMs: number) =>
  race.gun.t < toMs && fromMs < race.finish.t;

/** A boat's race round the fleet's course; `null` unless she was at the start and reached the first mark. */
const raceRound = (sail: AnalysedSail, course: Course): Race | null => {
  const {timeline} = sail;
  const gun = firstIndexFrom(timeline.t, course.gunT);
  const wasThere =
    timeline.t[gun] - course.gunT <= LATEST_FIX_MS &&
    apartM(pointOf(sail, gun), course.start) <= SAME_LINE_M;
  const samples = wasThere ? follow(sail, course) : [];
  if (samples.length === 0) {
    return null;
  }
  const race = raceThrough(
    timeline,
    samples.map((to, i) => ({
      kind: course.waypoints[i].kind,
      from: samples[i - 1] ?? gun,
      to,
    })),
  );
  return {...race, gun: {...race.gun, t: course.gunT}};
};

/** The races of the day, in time order. It pauses after each piece of work. */
export function* heatsOf(sails: AnalysedSail[]): Generator<void, Heat[]> {
  let open = sails
    .flatMap(sail => sail.races.map(race => ({sail, race})))
    .sort((a, b) => a.race.gun.t - b.race.gun.t);
  const heats: Heat[] = [];

  while (open.length > 0) {
    const group = largestStart(open);
    const entered = group.find(({race}) => race.source === 'entered')?.race;
    const gunT = entered?.gun.t ?? median(group.map(({race}) => race.gun.t));
    const course = courseOf(group, gunT);
    const source = entered ? 'entered' : 'track';
    open = open.filter(reading => !group.includes(reading));
    yield;

    const races = new Map<AnalysedSail, Race>();
    for (const sail of sails) {
      const own = open.find(
        ({sail: its, race}) =>
          its === sail &&
          race.gun.t > gunT &&
          race.gun.t < gunT + (course.waypoints[0]?.elapsedMs ?? 0),
      );
      const isInAnotherFleet =
        own &&
        (own.race.gun.t > gunT + LATEST_START_MS ||
          open.some(other => other !== own && isSameGun(own, other)));
      const race = isInAnotherFleet ? null : raceRound(sail, course);
      const isBusy = ({races: others}: Heat) =>
        others.has(sail) && overlaps(others.get(sail)!, gunT, race!.finish.t);
      if (race && !heats.some(isBusy)) {
        races.set(sail, {...race, source, line: entered?.line ?? null});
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
