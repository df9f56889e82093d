import {HOUR_MS, isoTime} from '@sailtrack/core/time';
import {
  selectStartLine,
  selectStartSetup,
  startChanged,
  startForgotten,
  type StartSetup,
} from '../../store/start';
import {persistor, store} from '../../store/store';
import {noteStart} from '../recorder';

/** Yesterday's line would give today's boat a confident, wrong distance. */
const KEPT_MS = 12 * HOUR_MS;

export const currentSetup = () => selectStartSetup(store.getState());

export const changeSetup = (changes: Partial<StartSetup>) => {
  store.dispatch(startChanged({...changes, changedAtMs: Date.now()}));
  // At once, since a locked phone would put off the write.
  void persistor.flush();
};

export const forgetStaleSetup = () => {
  if (Date.now() - currentSetup().changedAtMs > KEPT_MS) {
    store.dispatch(startForgotten());
  }
};

/** Puts the running countdown's start into the recording, in place of what it noted before. */
export const noteCurrentStart = () => {
  const {countdown} = currentSetup();
  const line = selectStartLine(store.getState());
  if (countdown?.running) {
    const gunAt = isoTime(countdown.gunMs);
    void noteStart(countdown.key, {gunAt, ...(line && {line})});
  }
};

/** A line pinged after the gun belongs to the next race, and leaves the last start as it was. */
export const noteComingStart = () => {
  if ((currentSetup().countdown?.gunMs ?? 0) > Date.now()) {
    noteCurrentStart();
  }
};
