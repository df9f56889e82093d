import type {Step} from './smoother';

/** Further than GPS wanders at a mooring. */
export const BERTH_M = 35;
/** A boat slower than this over the berth, half a knot, has stopped. */
export const MAX_BERTH_CROSSING_MS = 140_000;

interface Tally {
  distanceM: number;
  topKn: number;
}

/**
 * By positions alone, noise that swings smoothly is just like a penalty turn, except that it goes
 * on. So once a boat has stayed too long in one berth, what was counted there is taken back.
 */
export const createMooringCheck = (tally: Tally, arrivedT: number) => {
  let eastM = 0;
  let northM = 0;
  let furthestM2 = 0;
  let arrivalM = 0;
  let arrivalKn = 0;

  /** `vouched` when the receiver's own speed says that the boat moves. */
  return (t: number, step: Step, vouched: boolean) => {
    eastM += step.eastM;
    northM += step.northM;
    const outM2 = eastM * eastM + northM * northM;
    if (outM2 > furthestM2) {
      furthestM2 = outM2;
    }
    const free = vouched || outM2 >= BERTH_M * BERTH_M;
    if (t - arrivedT > MAX_BERTH_CROSSING_MS) {
      tally.distanceM = Math.min(
        tally.distanceM,
        arrivalM + Math.sqrt(furthestM2),
      );
      tally.topKn = free ? tally.topKn : arrivalKn;
    }
    if (free) {
      eastM = northM = furthestM2 = 0;
      arrivedT = t;
      arrivalM = tally.distanceM;
      arrivalKn = tally.topKn;
    }
  };
};
