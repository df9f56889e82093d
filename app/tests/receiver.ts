import {setImmediate} from 'node:timers';
import {destination, MPS_PER_KN} from '@sailtrack/core/geo';
import {DAY_MS} from '@sailtrack/core/time';
import type {Fix} from '@sailtrack/core/track';
import {
  AuthorizationStatus,
  LocationFilterPolicy,
  PersistMode,
} from '@transistorsoft/background-geolocation-types';
import type {Config} from 'react-native-background-geolocation';
import {phone} from './phone';

// The native side of react-native-background-geolocation, and the tests' hand on it. It punishes
// each default that would lose part of a sail, as the library's documentation says it would.

export const ALLOWED = {status: AuthorizationStatus.WhenInUse};
export const REFUSED = {status: AuthorizationStatus.DeniedAlways};

const STOP_TIMEOUT_FIXES = 300;

const newReceiver = () => ({
  provider: {
    enabled: true,
    status: AuthorizationStatus.NotDetermined as number,
    accuracyAuthorization: 0,
  },
  /** What the sailor will answer when asked. */
  answer: ALLOWED as object,
  config: {} as Config,
  enabled: false,
  isMoving: false,
  stillFixes: 0,
  /** `app`; `headless` once Android has closed the window; `nobody` while JavaScript is suspended. */
  deliversTo: 'app',
  stored: [] as {uuid: string; timestamp: string}[],
  recordsRead: 0,
});

export const receiver = () =>
  (phone.kept.receiver ??= newReceiver()) as ReturnType<typeof newReceiver>;

/** As in the phone's settings. */
export const changeAccess = change => {
  phone.events.emit('providerchange', {
    ...Object.assign(receiver().provider, change),
  });
};

/** Lets all work that needs no timer finish. */
export const settle = () => new Promise(resolve => setImmediate(resolve));

/** Android freezes timers while the screen is locked. Only the fixes move the clock. */
export const freezeTimers = (now = '2026-06-13T10:00:00Z') =>
  jest.useFakeTimers({now: new Date(now), doNotFake: ['nextTick']});

const passes = ({geolocation = {}, activity = {}}: Config, fix) => {
  const keepsGoing =
    activity.disableStopDetection &&
    geolocation.pausesLocationUpdatesAutomatically === false;
  if (!keepsGoing && ++receiver().stillFixes > STOP_TIMEOUT_FIXES) {
    receiver().isMoving = false;
  }
  const unfiltered =
    geolocation.distanceFilter === 0 &&
    geolocation.filter?.policy === LocationFilterPolicy.PassThrough;
  return (
    receiver().isMoving &&
    (unfiltered || Math.round(fix.t / 1000) % 10 === 0) &&
    fix.accuracyM <= (geolocation.filter?.trackingAccuracyThreshold ?? 100)
  );
};

const store = ({persistence = {}}: Config, reading) => {
  const {stored} = receiver();
  if (persistence.persistMode !== PersistMode.None && !reading.sample) {
    stored.push(reading);
  }
  const oldest = Date.now() - (persistence.maxDaysToPersist ?? 1) * DAY_MS;
  while (stored.length > 0 && Date.parse(stored[0].timestamp) < oldest) {
    stored.shift();
  }
};

/** One reading from the satellites. The phone always believes that it is lying still. */
export const receive = async ({
  sample = false,
  ...given
}: Partial<Fix> & {sample?: boolean}) => {
  const fix = {t: Date.now(), accuracyM: 4, ...given};
  if (fix.t > Date.now() && 'clock' in setTimeout) {
    jest.setSystemTime(fix.t);
  }
  const {config, deliversTo} = receiver();
  if (passes(config, fix)) {
    const reading = {
      uuid: `${fix.t}`,
      timestamp: new Date(fix.t).toISOString(),
      sample,
      activity: {type: 'still', confidence: 100},
      coords: {
        latitude: fix.lat,
        longitude: fix.lon,
        accuracy: fix.accuracyM,
        speed: typeof fix.sogKn === 'number' ? fix.sogKn * MPS_PER_KN : -1,
        heading: fix.cogDeg ?? -1,
      },
    };
    store(config, reading);
    if (deliversTo === 'app') {
      phone.events.emit('location', reading);
    } else if (deliversTo === 'headless' && config.app?.enableHeadless) {
      phone.events.emit('headless', {name: 'location', params: reading});
    }
  }
  await settle();
};

/** A straight line, a fix a second. Gives where it ends. */
export const sail = async ({from, cogDeg, sogKn, seconds}) => {
  const startMs = Date.now();
  let position = from;
  for (let s = 1; s <= seconds; s++) {
    position = destination(from, cogDeg, sogKn * MPS_PER_KN * s);
    await receive({t: startMs + s * 1000, ...position, sogKn, cogDeg});
  }
  return position;
};

/** A whole track, moved in time so that it starts in a second. */
export const play = async track => {
  const shiftMs = Date.now() + 1000 - track[0].t[0];
  for (const segment of track) {
    for (const [i, t] of segment.t.entries()) {
      await receive({
        t: t + shiftMs,
        lat: segment.lat[i],
        lon: segment.lon[i],
        sogKn: segment.sogKn[i],
        cogDeg: segment.cogDeg[i],
      });
    }
  }
};
