import type {Start} from '@sailtrack/core/analysis';
import {MINUTE_MS, SECOND_MS} from '@sailtrack/core/geo';
import type {Fix} from '@sailtrack/core/track';
import {locationDevice} from '../../device/location';
import {newId} from '../../helpers/id';
import {createTurns} from '../../helpers/turns';
import {recordingChanged, type RecordingDetails} from '../../store/recording';
import {selectLastBoatId} from '../../store/settings';
import {store, storeRestored} from '../../store/store';
import {askForLocation, setGpsRecorder, startGps} from '../gps';
import {soundAlarmOnNewFault} from './alarm';
import {type Entry, findJournalId, JOURNAL_VERSION} from './journal';
import {openTake, type Take} from './take';

// Everything here is driven by fixes and taps, since a locked phone runs no timers.

/** A longer silence may hide fixes that reached the location library but not this code. */
const CATCH_UP_AFTER_MS = 3 * SECOND_MS;
/** Found later than this, a recording waits to be resumed: its sailor may be at home by now. */
const CARRY_ON_WITHIN_MS = 30 * MINUTE_MS;

const takeTurn = createTurns();
const arrived: Fix[] = [];
let current: Take | null = null;
let listening = false;

const publish = () => {
  const recording = current?.view() ?? null;
  soundAlarmOnNewFault(recording?.fault ?? null);
  store.dispatch(recordingChanged(recording));
  if (listening !== (recording?.status === 'recording')) {
    listening = !listening;
    setGpsRecorder(listening ? onFix : null);
  }
};

const inTurn = <Result>(task: () => Promise<Result>) =>
  takeTurn('recorder', () => task().finally(publish));

const change = (task: (take: Take) => Promise<void>) =>
  inTurn(async () => {
    if (current) {
      await task(current);
    }
  });

const writeArrived = async () => {
  const fixes = arrived.splice(0);
  if (current?.isRunning()) {
    if (fixes[0].t - current.newestT() > CATCH_UP_AFTER_MS) {
      await current.catchUp();
    }
    await current.writeFixes(fixes);
  }
};

/** Fixes that come while the disk is busy share one write. */
const onFix = async (fix: Fix) => {
  if (arrived.push(fix) === 1) {
    await inTurn(writeArrived);
  }
};

const halt = (type: 'pause' | 'stop') => {
  const t = Date.now();
  return change(async take => {
    if (take.isRunning()) {
      await take.catchUp();
    }
    await take.write([{type, t}]);
  });
};

/** Begins a recording, or carries on the one there is. `false` when location is not allowed. */
export const startRecording = async (
  details: Partial<RecordingDetails> = {},
) => {
  if ((await askForLocation()) !== 'granted') {
    return false;
  }
  await inTurn(async () => {
    const entries: Entry[] = [];
    if (!current) {
      current = openTake(newId());
      entries.push(
        {type: 'version', version: JOURNAL_VERSION},
        {
          type: 'details',
          details: {boatId: selectLastBoatId(store.getState())},
        },
      );
    }
    if (Object.keys(details).length > 0) {
      entries.push({type: 'details', details});
    }
    if (!current.isRunning()) {
      entries.push({type: 'run', t: Date.now()});
    }
    await current.write(entries);
  });
  return true;
};

export const resumeRecording = () => startRecording();

export const pauseRecording = () => halt('pause');

/** The recording stays on the phone until it is discarded, which saving it also does. */
export const stopRecording = () => halt('stop');

export const discardRecording = () =>
  change(async take => {
    await take.remove();
    current = null;
    // Left behind, they would do no harm: no later recording takes fixes from before its start.
    await locationDevice.forgetKeptFixes().catch(() => {});
  });

export const setRecordingDetails = (details: Partial<RecordingDetails>) =>
  change(take => take.write([{type: 'details', details}]));

/** The same `key` replaces a start, as after a recall, and `null` withdraws it. */
export const noteStart = (key: string, start: Start | null) =>
  change(take => take.write([{type: 'start', key, start}]));

export const readRecording = () => inTurn(async () => current?.read() ?? null);

const recover = async () => {
  await storeRestored;
  const id = await findJournalId();
  if (!id) {
    return;
  }
  const take = openTake(id);
  await take.replay();
  if (take.isRunning()) {
    await take.catchUp();
    if (Date.now() - take.newestT() > CARRY_ON_WITHIN_MS) {
      await take.write([{type: 'interruption', t: take.newestT()}]);
    }
  }
  current = take;
};

/** Picks up a recording that the last launch left, and then starts the GPS service. */
export const startRecorder = () => startGps(inTurn(recover));
