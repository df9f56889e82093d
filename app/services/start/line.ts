import {
  bearingDeg,
  distanceM,
  type LatLon,
  type Line,
  wrap360,
} from '@sailtrack/core/geo';
import {MIN_LINE_LENGTH_M} from '@sailtrack/core/limits';
import {SECOND_MS} from '@sailtrack/core/time';
import {selectGps} from '../../store/gps';
import {selectLineFrame, type StartSetup} from '../../store/start';
import {store} from '../../store/store';
import {changeSetup, currentSetup, noteComingStart} from './setup';

const MAX_PING_AGE_MS = 4 * SECOND_MS;
export const MAX_PING_ACCURACY_M = 15;

type PingRefusal = 'noFix' | 'staleFix' | 'poorFix' | 'sameSpot';

const changeLine = (changes: Partial<StartSetup>) => {
  changeSetup(changes);
  noteComingStart();
};

/** Sets an end where the phone is now, or says why not. */
export const pingEnd = (end: keyof Line): PingRefusal | null => {
  const {latest, signal} = selectGps(store.getState());
  const other = currentSetup()[end === 'pin' ? 'boat' : 'pin'];
  const freshSince = Date.now() - MAX_PING_AGE_MS;
  if (!signal) {
    return 'noFix';
  }
  const poor = (signal.accuracyM ?? 0) > MAX_PING_ACCURACY_M;
  if (poor && signal.heardAt >= freshSince) {
    return 'poorFix';
  }
  if (!latest || latest.heardAt < freshSince) {
    return 'staleFix';
  }
  const {lat, lon} = latest.fix;
  if (other && distanceM(other, {lat, lon}) < MIN_LINE_LENGTH_M) {
    return 'sameSpot';
  }
  changeLine({[end]: {lat, lon}});
  return null;
};

export const loadLine = ({pin, boat}: Line, firstMark?: LatLon) =>
  changeLine({
    pin,
    boat,
    courseDeg: firstMark ? bearingDeg(pin, firstMark) : null,
  });

export const clearLine = () =>
  changeLine({pin: null, boat: null, courseDeg: null});

export const swapCourseSide = () => {
  const frame = selectLineFrame(store.getState());
  changeSetup({courseDeg: frame && wrap360(frame.courseDeg + 180)});
};

export const enterWind = (windFromDeg: number | null) =>
  changeSetup({windFromDeg, windAtMs: Date.now()});
