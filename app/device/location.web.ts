import {keepAwake} from './keepAwake.web';
import {fixOf} from './location.reading';
import type {
  LocationAccess,
  LocationDevice,
  LocationListener,
} from './location.types';

const ACCESS: Record<PermissionState, LocationAccess> = {
  granted: 'granted',
  prompt: 'unasked',
  denied: 'refused',
};

let listener: LocationListener | undefined;
let watchId: number | undefined;
let letSleep: (() => void) | undefined;
/** Safari answers `prompt` even after the visitor has agreed. */
let agreed = false;

const queryPermission = () =>
  navigator.permissions.query({name: 'geolocation'});

const readAccess = async (): Promise<LocationAccess> => {
  const {state} = await queryPermission();
  return state === 'prompt' && agreed ? 'granted' : ACCESS[state];
};

/** A browser has no second copy of the fixes, and gives none while its screen is off. */
export const locationDevice: LocationDevice = {
  listen: next => {
    listener = next;
    void queryPermission().then(permission => {
      permission.onchange = () => next.onAccess(ACCESS[permission.state]);
    });
  },

  setMode: async mode => {
    letSleep?.();
    letSleep = mode === 'recording' ? keepAwake() : undefined;
    if (mode !== 'off') {
      watchId ??= navigator.geolocation.watchPosition(
        position => listener?.onFix(fixOf(position)),
        null,
        {enableHighAccuracy: true, maximumAge: 0},
      );
    } else if (watchId !== undefined) {
      navigator.geolocation.clearWatch(watchId);
      watchId = undefined;
    }
  },

  readAccess,

  requestAccess: async () => {
    agreed = await new Promise<boolean>(resolve =>
      navigator.geolocation.getCurrentPosition(
        () => resolve(true),
        error => resolve(error.code !== error.PERMISSION_DENIED),
        // Only the answer to the question matters here, not a position.
        {maximumAge: Infinity, timeout: 1000},
      ),
    );
    return agreed ? 'granted' : 'refused';
  },

  openSettings: null,
  keptFixesAfter: async () => [],
  forgetKeptFixes: async () => {},
};
