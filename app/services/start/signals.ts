import {
  type Cue,
  cueAt,
  msToNextSecond,
  secondsToGun,
} from '@sailtrack/core/start';
import {Vibration} from 'react-native';
import {selectRecording} from '../../store/recording';
import {selectPreferences} from '../../store/settings';
import {selectGunMs} from '../../store/start';
import {type RootState, store} from '../../store/store';
import {watch} from '../../store/watch';
import {watchGps} from '../gps';
import {noteComingStart} from './setup';

/** Android's lengths; an iPhone's vibration has only one. */
const VIBRATION_MS: Record<Cue, number> = {minute: 600, second: 120, gun: 1200};

/** Vibrates until the gun. Returns the way to stop sooner. */
const signalUntil = (gunMs: number) => {
  let last = secondsToGun(gunMs, Date.now());
  let timer: ReturnType<typeof setTimeout> | undefined;

  const tick = () => {
    const seconds = secondsToGun(gunMs, Date.now());
    // Fixes are not exactly a second apart, so one may step over a signal.
    const stepped = last - seconds > 1 ? cueAt(seconds + 1) : null;
    const cue = seconds < last && (cueAt(seconds) ?? stepped);
    last = seconds;
    if (cue) {
      Vibration.vibrate(VIBRATION_MS[cue]);
    }
    clearTimeout(timer);
    if (seconds > 0) {
      timer = setTimeout(tick, msToNextSecond(gunMs, Date.now()));
    } else {
      releaseGps();
    }
  };
  // A locked Android phone runs no timers, but fixes still come.
  const releaseGps = watchGps(tick);
  tick();

  return () => {
    clearTimeout(timer);
    releaseGps();
  };
};

const selectSignalledGunMs = (state: RootState) =>
  selectPreferences(state).startAssistEnabled ? selectGunMs(state) : null;

/** Keeps a countdown going on any screen, and after a restart. */
export const startSignals = () => {
  let stop: (() => void) | null = null;
  const follow = (gunMs: number | null) => {
    stop?.();
    stop = gunMs !== null && gunMs > Date.now() ? signalUntil(gunMs) : null;
  };
  follow(selectSignalledGunMs(store.getState()));
  watch(selectSignalledGunMs, follow);
  // Record may be pressed with the countdown already running.
  watch(state => selectRecording(state)?.id, noteComingStart);
};
