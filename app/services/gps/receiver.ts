import {createOdometer, type Fix} from '@sailtrack/core/track';
import {AppState} from 'react-native';
import {locationDevice} from '../../device/location';
import type {LocationAccess, TrackingMode} from '../../device/location.types';
import {withLock} from '../../helpers/lock';
import {translate} from '../../locale/text';
import {gpsChanged} from '../../store/gps';
import {positionSeen} from '../../store/lastPosition';
import {store} from '../../store/store';
import {messages} from './messages';

// One GPS for the whole app: it runs while anything needs it, and no longer.

type FixListener = (fix: Fix) => void;
type Recorder = (fix: Fix) => Promise<void>;

const watchers = new Set<{onFix?: FixListener}>();
let odometer = createOdometer();
let recorder: Recorder | null = null;

const wantedMode = (access: LocationAccess): TrackingMode => {
  if (access === 'unasked' || access === 'refused') {
    return 'off';
  }
  // A recording stays on while location is switched off: a locked phone could not start it again.
  if (recorder) {
    return 'recording';
  }
  return watchers.size > 0 && access === 'granted' ? 'watching' : 'off';
};

const noticeFor = (mode: TrackingMode) =>
  mode === 'recording'
    ? {
        title: translate(messages.recordingTitle),
        text: translate(messages.recordingText),
      }
    : {
        title: translate(messages.watchingTitle),
        text: translate(messages.watchingText),
      };

const inOrder = <Result>(task: () => Promise<Result>) => withLock('gps', task);

const applyMode = async (access: LocationAccess) => {
  const mode = wantedMode(access);
  const failed = await locationDevice.setMode(mode, noticeFor(mode)).then(
    () => false,
    () => true,
  );
  store.dispatch(gpsChanged({access, failed}));
  return access;
};

/** Brings the GPS into line with what is wanted and allowed now. */
const refreshGps = () =>
  inOrder(async () => applyMode(await locationDevice.readAccess()));

/** Puts the system's question, if it is still open. */
export const askForLocation = () =>
  inOrder(async () => {
    const access = await applyMode(await locationDevice.readAccess());
    return access === 'unasked'
      ? applyMode(await locationDevice.requestAccess())
      : access;
  });

/** `null` in a browser, where no link leads there. */
export const openLocationSettings = locationDevice.openSettings;

const share = (raw: Fix) => {
  const heardAt = Date.now();
  const signal = {accuracyM: raw.accuracyM, heardAt};
  const step = odometer.add(raw);
  if (!step) {
    store.dispatch(gpsChanged({signal}));
    return;
  }
  const fix = {...raw, sogKn: step.sogKn, cogDeg: step.cogDeg};
  store.dispatch(
    gpsChanged({signal, latest: {fix, heardAt}, tripNm: step.distanceNm}),
  );
  store.dispatch(positionSeen(fix));
  watchers.forEach(({onFix}) => onFix?.(fix));
};

export const forgetTrip = () => {
  odometer = createOdometer();
  store.dispatch(gpsChanged({latest: null, tripNm: 0}));
};

/** Keeps the GPS on, also with the screen locked, until the returned function is called. */
export const watchGps = (onFix?: FixListener) => {
  const watcher = {onFix};
  watchers.add(watcher);
  void refreshGps();
  return () => {
    watchers.delete(watcher);
    void refreshGps();
  };
};

/** The recorder gets each fix first, and as it came. */
export const setGpsRecorder = (next: Recorder | null) => {
  recorder = next;
  void refreshGps();
};

/**
 * Call it as the app's code loads, for Android's headless task. The GPS is left as it is until
 * `recovered` settles, so that a recording under way is never switched off.
 */
export const startGps = (recovered: Promise<unknown>) => {
  void inOrder(() => Promise.allSettled([recovered]));
  locationDevice.listen({
    onFix: async fix => {
      const written = recorder?.(fix);
      share(fix);
      await written;
    },
    onAccess: access => void inOrder(() => applyMode(access)),
  });
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      void refreshGps();
    }
  });
  void refreshGps();
};
