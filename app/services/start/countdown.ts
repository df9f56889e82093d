import {syncedGunMs} from '@sailtrack/core/start';
import {MINUTE_MS} from '@sailtrack/core/time';
import {newId} from '../../helpers/id';
import {noteStart} from '../recorder';
import {changeSetup, currentSetup, noteCurrentStart} from './setup';

/** A countdown begun this soon after a gun follows a recall. A later one is the next race's. */
const RECALL_WITHIN_MS = 10 * MINUTE_MS;

export const startCountdown = (minutes: number) => {
  const nowMs = Date.now();
  const {countdown: last} = currentSetup();
  const recalled = last && nowMs < last.gunMs + RECALL_WITHIN_MS;
  changeSetup({
    countdown: {
      key: recalled ? last.key : newId(),
      gunMs: nowMs + minutes * MINUTE_MS,
      running: true,
    },
  });
  noteCurrentStart();
};

export const syncCountdown = () => {
  const {countdown} = currentSetup();
  if (countdown) {
    const gunMs = syncedGunMs(countdown.gunMs, Date.now());
    changeSetup({countdown: {...countdown, gunMs}});
    noteCurrentStart();
  }
};

/** Before the gun there was no start, so the recording loses it. */
export const stopCountdown = () => {
  const {countdown} = currentSetup();
  if (countdown && countdown.gunMs > Date.now()) {
    changeSetup({countdown: null});
    void noteStart(countdown.key, null);
  } else if (countdown) {
    changeSetup({countdown: {...countdown, running: false}});
  }
};
