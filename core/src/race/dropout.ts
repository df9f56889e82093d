import {bearingDeg, distanceM, type LatLon, MPS_PER_KN, wrap180} from '../geo';
import {SECOND_MS} from '../time';
import {type Layout, nextTarget} from './course';
import {type Hop, type RaceFix, roundingRadiusM} from './hop';

/** Three missed positions: long enough to go round a mark unseen. */
const DROPOUT_MS = 20 * SECOND_MS;

/** A boat may sail this much faster unseen than it did on either side of the dropout. */
const SPEED_MARGIN = 1.5;
const SLOWEST_KN = 3;
const UNKNOWN_SPEED_KN = 8;

/** A beat or a run is sailed up to this far off the bearing of the next mark. */
const TOWARDS_DEG = 75;
const AWAY_DEG = 100;

export const isDropout = ({from, to}: Hop): boolean =>
  to.t - from.t >= DROPOUT_MS;

/** When the boat passed each point, had it sailed by them all; `null` if it had no time to. */
export const timesVia = (
  {from, to}: Hop,
  points: LatLon[],
): number[] | null => {
  let sailedM = 0;
  const reachedM = [...points, to].map(
    (point, i) => (sailedM += distanceM(points[i - 1] ?? from, point)),
  );
  const speedKn = Math.max(
    SLOWEST_KN,
    from.sogKn ?? to.sogKn ?? UNKNOWN_SPEED_KN,
    to.sogKn ?? 0,
  );
  const reachM =
    (speedKn * MPS_PER_KN * SPEED_MARGIN * (to.t - from.t)) / SECOND_MS;
  return sailedM > reachM + roundingRadiusM({from, to})
    ? null
    : reachedM
        .slice(0, -1)
        .map(m => Math.round(from.t + ((to.t - from.t) * m) / sailedM));
};

/**
 * The times of the roundings that a dropout hid. Time enough is no proof, since the boat
 * may have been slow, so it must also be seen sailing from that mark towards the next.
 */
export const unseenRoundings = (
  layout: Layout,
  marksRounded: number,
  dropout: Hop,
  seen: RaceFix & {cogDeg: number},
): number[] => {
  const offCourseDeg = (target: LatLon) =>
    Math.abs(wrap180(bearingDeg(seen, target) - seen.cogDeg));
  const passed: LatLon[] = [];
  for (const mark of layout.marks.slice(marksRounded)) {
    passed.push(mark);
    const times = timesVia(dropout, passed);
    if (!times || offCourseDeg(mark) < AWAY_DEG) {
      break;
    }
    const next = nextTarget(layout, marksRounded + passed.length);
    if (!next || offCourseDeg(next) <= TOWARDS_DEG) {
      return times;
    }
  }
  return [];
};
