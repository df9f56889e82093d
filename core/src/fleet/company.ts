import {keptTrack} from '../analysis';
import {cosDeg, METRES_PER_DEG, wrap180} from '../geo';
import {HOUR_MS} from '../time';
import {
  type Bounds,
  shiftEdits,
  shiftTrack,
  type Track,
  trackBounds,
} from '../track';
import {trafficLog, visitsOf} from './clocks';
import {inTurn} from './steps';
import type {FleetEntry, LeftOut} from './types';

/** Where and when a boat was out. */
interface Extent extends Bounds {
  fromMs: number;
  toMs: number;
}

/** Further apart than this, boats share neither a course nor a breeze. */
const SAME_WATER_M = 2000;

const extentOf = (track: Track): Extent | null => {
  const bounds = trackBounds(track);
  return (
    bounds && {...bounds, fromMs: track[0].t[0], toMs: track.at(-1)!.t.at(-1)!}
  );
};

const sharesWater = (a: Extent, b: Extent): boolean => {
  const lonGapDeg =
    Math.abs(wrap180((a.west + a.east - b.west - b.east) / 2)) -
    (a.east - a.west + b.east - b.west) / 2;
  const gapDeg = Math.max(
    a.south - b.north,
    b.south - a.north,
    lonGapDeg * cosDeg(a.south),
  );
  return gapDeg * METRES_PER_DEG <= SAME_WATER_M;
};

const meets = (a: Extent, b: Extent) =>
  a.fromMs < b.toMs && b.fromMs < a.toMs && sharesWater(a, b);

/** For each boat, why it is left out, or `null`. Those that stay are the first that met another, and all linked to it. */
const absencesOf = (extents: Extent[]): (LeftOut['why'] | null)[] => {
  const first = extents.find(a => extents.some(b => a !== b && meets(a, b)));
  const together = new Set(first && [first]);
  let apart = extents;
  for (const boat of together) {
    apart = apart.filter(other => !(meets(boat, other) && together.add(other)));
  }
  return extents.map(boat => {
    if (together.has(boat)) {
      return null;
    }
    return extents.some(other => other !== boat && sharesWater(boat, other))
      ? 'otherTime'
      : 'otherWater';
  });
};

/** The boats that were out together, cleaned and on one clock, and those that were not. */
export function* gather(entries: FleetEntry[]) {
  const log = trafficLog();
  const cleaned = yield* inTurn(
    entries,
    ({id, name, edits = {}, track: recorded}) => {
      const track = keptTrack(recorded, edits);
      const visits = visitsOf(track);
      log.add(visits);
      return {id, name, track, edits, visits};
    },
  );
  // From the last, so that of two clocks that disagree the first boat's stands.
  const onClock = yield* inTurn(
    cleaned.filter(({track}) => track.length > 0).reverse(),
    ({visits, track, edits, ...named}) => {
      const byMs = edits.clockShiftMs ? 0 : log.correct(visits) * HOUR_MS;
      const shifted = shiftTrack(track, byMs);
      return {
        ...named,
        clockShiftMs: byMs,
        track: shifted,
        edits: shiftEdits(edits, byMs),
        extent: extentOf(shifted)!,
      };
    },
  );
  onClock.reverse();
  const absences = absencesOf(onClock.map(({extent}) => extent));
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
