import type {Start} from '@sailtrack/core/analysis';
import {MINUTE_MS, SECOND_MS} from '@sailtrack/core/time';
import type {Fix} from '@sailtrack/core/track';
import {locationDevice} from '../../device/location';
import {newId} from '../../helpers/id';
import {createTurns} from '../../helpers/turns';
import {currentAccount} from '../../store/currentAccount';
import {recordingChanged, type RecordingDetails} from '../../store/recording';
import {type Account, selectUserId} from '../../store/session';
import {selectLastBoatId} from '../../store/settings';
import {store, storeRestored} from '../../store/store';
import {watch} from '../../store/watch';
import {askForLocation, setGpsRecorder, startGps} from '../gps';
import {soundAlarmOnNewFault} from './alarm';
import {JOURNAL_VERSION, type JournalEntry, listJournalIds} from './journal';
import {openTake, type Take} from './take';
import {isInReach, isMine, takeInHand, takes} from './takes';

// Everything here is driven by fixes and taps, since a locked phone runs no timers.

/** A longer silence may hide fixes that reached the location library but not this code. */
const CATCH_UP_AFTER_MS = 3 * SECOND_MS;
/** Found later than this, a recording waits to be resumed: its sailor may be at home by now. */
const CARRY_ON_WITHIN_MS = 30 * MINUTE_MS;

const takeTurn = createTurns();
const arrived: Fix[] = [];
let listening = false;

const publish = () => {
  const recording = takeInHand()?.view() ?? null;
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
    const take = takeInHand();
    if (take) {
      await task(take);
    }
  });

const writeArrived = async () => {
  const fixes = arrived.splice(0);
  const take = takeInHand();
  if (take?.isRunning()) {
    if (fixes[0].t - take.newestT() > CATCH_UP_AFTER_MS) {
      await take.catchUp();
    }
    await take.writeFixes(fixes);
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
  return async (take: Take) => {
    if (take.isRunning()) {
      await take.catchUp();
    }
    await take.write([{type, t}]);
  };
};

const ownership = ({userId, folder}: Account): JournalEntry => ({
  type: 'owner',
  folder: userId ? folder : null,
});

const remove = async (take: Take) => {
  await take.remove();
  takes.delete(take);
  if (![...takes].some(other => other.isRunning())) {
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
  await inTurn(async () => {
    const entries: JournalEntry[] = [];
    const take = takeInHand() ?? openTake(newId());
    if (!takes.has(take)) {
      entries.push(
        {type: 'version', version: JOURNAL_VERSION},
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
    if (!take.isRunning()) {
      entries.push({type: 'run', t: Date.now()});
    }
    await take.write(entries);
    takes.add(take);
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
  const take = takeInHand();
  await change(halt('stop'));
  return !take || isMine(take);
};

/** The one in hand, unless another is named. */
export const discardRecording = (id = takeInHand()?.id) =>
  inTurn(async () => {
    const take = [...takes].find(other => other.id === id);
    if (take) {
      await remove(take);
    }
  });

/** For a deleted account. A sail under way carries on, as one with no account. */
export const eraseRecordingsOf = ({folder}: Account) =>
  inTurn(async () => {
    for (const take of takes) {
      if (take.owner() === folder) {
        await (take.isStopped()
          ? remove(take)
          : take.write([{type: 'owner', folder: null}]));
      }
    }
  });

/** The same `key` replaces a start, as after a recall, and `null` withdraws it. */
export const noteStart = (key: string, start: Start | null) =>
  change(take => take.write([{type: 'start', key, start}]));

/** The recording in hand with the account to save it in, unless that account is signed out. */
export const readRecording = () =>
  inTurn(async () => {
    const take = takeInHand();
    const account = currentAccount();
    return take && isMine(take) ? {...(await take.read()), account} : null;
  });

/** Whoever signs in gets the recording that has no account, and ends that of any other. */
const handOver = async () => {
  const account = currentAccount();
  for (const take of takes) {
    if (account.userId && take.owner() === null) {
      await take.write([ownership(account)]);
    } else if (!isInReach(take) && !take.isStopped()) {
      await halt('stop')(take);
    }
  }
};

const recover = async () => {
  await storeRestored;
  watch(selectUserId, () => {
    publish();
    void inTurn(handOver);
  });
  for (const id of await listJournalIds()) {
    const take = openTake(id);
    await take.replay();
    if (take.isRunning()) {
      await take.catchUp();
      if (Date.now() - take.newestT() > CARRY_ON_WITHIN_MS) {
        await take.write([{type: 'interruption', t: take.newestT()}]);
      }
    }
    takes.add(take);
  }
  await handOver();
};

/** Picks up a recording that the last launch left, and then starts the GPS service. */
export const startRecorder = () => startGps(inTurn(recover));
