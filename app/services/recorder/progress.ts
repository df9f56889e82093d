import {SECOND_MS} from '@sailtrack/core/geo';
import {
  appendFix,
  createOdometer,
  emptySegment,
  type Fix,
  pointCount,
  simplifyTrack,
  sliceSegment,
  type Track,
} from '@sailtrack/core/track';
import type {Recording} from '../../store/recording';
import type {Entry} from './journal';

export const MAX_TRAIL_POINTS = 1000;

/** What a journal's entries add up to, in memory that does not grow with them. */
export const createProgress = (id: string) => {
  const odometer = createOdometer();
  let trail: Track = [];
  let newestT = 0;
  const state: Omit<Recording, 'trail' | 'fault'> = {
    id,
    status: 'stopped',
    interrupted: false,
    boatId: null,
    eventId: null,
    bankedMs: 0,
    runningSince: null,
    distanceNm: 0,
  };

  const addFix = (fix: Fix) => {
    newestT = Math.max(newestT, fix.t);
    const step = odometer.add(fix);
    if (!step) {
      return;
    }
    state.distanceNm = step.distanceNm;
    if (pointCount(trail) >= MAX_TRAIL_POINTS) {
      trail = simplifyTrack(trail, MAX_TRAIL_POINTS / 2);
    }
    if (step.startsSegment) {
      trail.push(emptySegment());
    }
    appendFix(trail[trail.length - 1], {...fix, sogKn: step.sogKn});
  };

  const halt = (t: number) => {
    state.bankedMs += Math.max(0, t - (state.runningSince ?? t));
    state.runningSince = null;
  };

  const apply = (entry: Entry) => {
    switch (entry.type) {
      case 'fix':
        return addFix(entry.fix);
      case 'run':
        halt(entry.t);
        odometer.breakLine();
        // A GPS that wakes up first repeats where it last was, which may be the sailor's home.
        newestT = Math.max(newestT, entry.t - SECOND_MS);
        state.status = 'recording';
        state.interrupted = false;
        state.runningSince = entry.t;
        return;
      case 'pause':
      case 'interruption':
      case 'stop':
        halt(entry.t);
        state.status = entry.type === 'stop' ? 'stopped' : 'paused';
        state.interrupted = entry.type === 'interruption';
        return;
      case 'details':
        Object.assign(state, entry.details);
    }
  };

  return {
    apply,
    isRunning: () => state.status === 'recording',
    /** Only fixes later than this are news. */
    newestT: () => newestT,
    snapshot: () => ({
      ...state,
      // The store freezes what it is given, and the last segment is still growing.
      trail: trail.map((segment, index) =>
        index < trail.length - 1 ? segment : sliceSegment(segment, 0, Infinity),
      ),
    }),
  };
};
