import type {Start} from '@sailtrack/core/analysis';
import {MINUTE_MS, SECOND_MS} from '@sailtrack/core/time';
import type {Fix} from '@sailtrack/core/track';
import type {Account} from '../../client';
import {locationDevice} from '../../device/location';
import {newId} from '../../helpers/id';
import {withLock} from '../../helpers/lock';
import {currentAccount} from '../../store/currentAccount';
import {recordingChanged, type RecordingDetails} from '../../store/recording';
import {selectUserId} from '../../store/session';
import {selectLastBoatId} from '../../store/settings';
import {store, storeRestored} from '../../store/store';
import {watch} from '../../store/watch';
import {askForLocation, setGpsRecorder, startGps} from '../gps';
import {soundAlarmOnNewFault} from './alarm';
import {JOURNAL_FORMAT, type JournalEntry, listJournalIds} from './journal';
import {currentRecording, isInReach, isMine, unsaved} from './ownership';
import {openRecording, type UnsavedRecording} from './unsavedRecording';

// Everything here is driven by fixes and taps, since a locked phone runs no timers.

/** A longer silence may hide fixes that reached the location library but not this code. */
const CATCH_UP_AFTER_MS = 3 * SECOND_MS;
/** Found later than this, a recording waits to be resumed: its sailor may be at home by now. */
const CARRY_ON_WITHIN_MS = 30 * MINUTE_MS;

const arrived: Fix[] = [];
let listening = false;

const publish = () => {
  const shown = currentRecording()?.view() ?? null;
  soundAlarmOnNewFault(shown?.fault ?? null);
  store.dispatch(recordingChanged(shown));
  if (listening !== (shown?.status === 'recording')) {
    listening = !listening;
    setGpsRecorder(listening ? onFix : null);
  }
};

const inOrder = <Result>(task: () => Promise<Result>) =>
  withLock('recorder', () => task().finally(publish));

const change = (task: (recording: UnsavedRecording) => Promise<void>) =>
  inOrder(async () => {
    const recording = currentRecording();
    if (recording) {
      await task(recording);
    }
  });

const writeArrived = async () => {
  const fixes = arrived.splice(0);
  const recording = currentRecording();
  if (recording?.isRunning()) {
    if (fixes[0].t - recording.newestT() > CATCH_UP_AFTER_MS) {
      await recording.catchUp();
    }
    await recording.writeFixes(fixes);
  }
};

/** Fixes that come while the disk is busy share one write. */
const onFix = async (fix: Fix) => {
  if (arrived.push(fix) === 1) {
    await inOrder(writeArrived);
  }
};

const halt = (type: 'pause' | 'stop') => {
  const t = Date.now();
  return async (recording: UnsavedRecording) => {
    if (recording.isRunning()) {
      await recording.catchUp();
    }
    await recording.write([{type, t}]);
  };
};

const ownership = ({userId, folder}: Account): JournalEntry => ({
  type: 'owner',
  folder: userId ? folder : null,
});

const remove = async (recording: UnsavedRecording) => {
  await recording.remove();
  unsaved.delete(recording);
  if (![...unsaved].some(other => other.isRunning())) {
    // Left behind, they would do no harm: no later recording takes fixes from before its start.
    await locationDevice.forgetKeptFixes().catch(() => {});
  }
};

/** Begins a recording, or carries on the one there is. `false` when location is not allowed. */
export const startRecording = async (
  details: Partial<RecordingDetails> = {},
) => {
  if ((await askForLocation()) !== 'granted') {
    return false;
  }
  await inOrder(async () => {
    const entries: JournalEntry[] = [];
    const recording = currentRecording() ?? openRecording(newId());
    if (!unsaved.has(recording)) {
      entries.push(
        {type: 'version', version: JOURNAL_FORMAT.version},
        ownership(currentAccount()),
        {
          type: 'details',
          details: {boatId: selectLastBoatId(store.getState())},
        },
      );
    }
    if (Object.keys(details).length > 0) {
      entries.push({type: 'details', details});
    }
    if (!recording.isRunning()) {
      entries.push({type: 'run', t: Date.now()});
    }
    await recording.write(entries);
    unsaved.add(recording);
  });
  return true;
};

export const resumeRecording = () => startRecording();

export const pauseRecording = () => change(halt('pause'));

/**
 * The recording stays on the phone until it is discarded, which saving it also does. `false` when
 * it has been put away for an account that is signed out.
 */
export const stopRecording = async () => {
  const recording = currentRecording();
  await change(halt('stop'));
  return !recording || isMine(recording);
};

/** The current one, unless another is named. */
export const discardRecording = (id = currentRecording()?.id) =>
  inOrder(async () => {
    const recording = [...unsaved].find(other => other.id === id);
    if (recording) {
      await remove(recording);
    }
  });

/** For a deleted account. A sail under way carries on, as one with no account. */
export const eraseRecordingsOf = ({folder}: Account) =>
  inOrder(async () => {
    for (const recording of unsaved) {
      if (recording.owner() === folder) {
        await (recording.isStopped()
          ? remove(recording)
          : recording.write([{type: 'owner', folder: null}]));
      }
    }
  });

/** The same `key` replaces a start, as after a recall, and `null` withdraws it. */
export const noteStart = (key: string, start: Start | null) =>
  change(recording => recording.write([{type: 'start', key, start}]));

/** The current recording with the account to save it in, unless that account is signed out. */
export const readRecording = () =>
  inOrder(async () => {
    const recording = currentRecording();
    const account = currentAccount();
    return recording && isMine(recording)
      ? {...(await recording.read()), account}
      : null;
  });

/** Whoever signs in gets the recording that has no account, and ends that of any other. */
const handOver = async () => {
  const account = currentAccount();
  for (const recording of unsaved) {
    if (account.userId && recording.owner() === null) {
      await recording.write([ownership(account)]);
    } else if (!isInReach(recording) && !recording.isStopped()) {
      await halt('stop')(recording);
    }
  }
};

const recover = async () => {
  await storeRestored;
  watch(selectUserId, () => {
    publish();
    void inOrder(handOver);
  });
  for (const id of await listJournalIds()) {
    const recording = openRecording(id);
    await recording.replay();
    if (recording.isRunning()) {
      await recording.catchUp();
      if (Date.now() - recording.newestT() > CARRY_ON_WITHIN_MS) {
        await recording.write([{type: 'interruption', t: recording.newestT()}]);
      }
    }
    unsaved.add(recording);
  }
  await handOver();
};

/** Picks up a recording that the last launch left, and then starts the GPS service. */
export const startRecorder = () => startGps(inOrder(recover));
