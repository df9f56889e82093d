import {SECOND_MS} from '@sailtrack/core/time';
import {createOdometer, type Fix} from '@sailtrack/core/track';
import type {Recording} from '../../store/recording';
import type {JournalEntry} from './journal';
import {createTrail} from './trail';

/** What a journal's entries add up to, in memory that does not grow with them. */
export const createProgress = (id: string) => {
  const odometer = createOdometer();
  const trail = createTrail();
  let newestT = 0;
  let owner: string | null = null;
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
    if (step) {
      state.distanceNm = step.distanceNm;
      trail.extend(fix, step.startsSegment);
    }
  };

  const halt = (t: number) => {
    state.bankedMs += Math.max(0, t - (state.runningSince ?? t));
    state.runningSince = null;
  };

  const apply = (entry: JournalEntry) => {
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
      case 'owner':
        owner = entry.folder;
        return;
      case 'details':
        Object.assign(state, entry.details);
    }
  };

  return {
    apply,
    isRunning: () => state.status === 'recording',
    isStopped: () => state.status === 'stopped',
    /** The folder of its account; `null` with none. */
    owner: () => owner,
    /** Only fixes later than this are news. */
    newestT: () => newestT,
    snapshot: () => ({...state, trail: trail.copy()}),
  };
};
