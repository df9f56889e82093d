import type {Fix} from '@sailtrack/core/track';
import {Linking, Platform} from 'react-native';
import BackgroundGeolocation, {
  AccuracyAuthorization,
  AuthorizationStatus,
  Event,
  type Location,
  Permission,
  type ProviderChangeEvent,
  SQLQueryOrder,
} from 'react-native-background-geolocation';
import {trackingConfig} from './location.config';
import {fixOf} from './location.reading';
import type {LocationAccess, LocationDevice} from './location.types';

const PAGE_SIZE = 200;

const accessOf = (provider: ProviderChangeEvent): LocationAccess => {
  if (!provider.enabled) {
    return 'switchedOff';
  }
  switch (provider.status) {
    case AuthorizationStatus.NotDetermined:
      return 'unasked';
    case AuthorizationStatus.Denied:
      // Android has no word for "not asked yet", and may be asked again until `DeniedAlways`.
      return Platform.OS === 'android' ? 'unasked' : 'refused';
    case AuthorizationStatus.Always:
    case AuthorizationStatus.WhenInUse:
      return provider.accuracyAuthorization === AccuracyAuthorization.Reduced
        ? 'approximate'
        : 'granted';
    default:
      return 'refused';
  }
};

const readAccess = async () =>
  accessOf(await BackgroundGeolocation.getProviderState());

export const locationDevice: LocationDevice = {
  listen: ({onFix, onAccess}) => {
    const deliver = async (reading: Location) => {
      // Samples are the library's own tries at a first position.
      if (!reading.sample) {
        await onFix(fixOf(reading));
      }
    };
    // Without a second callback, errors would arrive at the first.
    BackgroundGeolocation.onLocation(deliver, () => {});
    BackgroundGeolocation.onProviderChange(provider =>
      onAccess(accessOf(provider)),
    );
    // Once Android has closed the app's window, fixes come this way instead.
    BackgroundGeolocation.registerHeadlessTask(async ({name, params}) => {
      if (name === Event.Location) {
        await deliver(params as Location);
      }
    });
  },

  setMode: async (mode, notice) => {
    const state = await BackgroundGeolocation.ready(
      trackingConfig(mode, notice),
    );
    if (mode === 'off') {
      if (state.enabled) {
        await BackgroundGeolocation.stop();
      }
      return;
    }
    if (!state.enabled) {
      await BackgroundGeolocation.start();
    }
    if (!state.enabled || !state.isMoving) {
      // `start` alone takes one fix and then waits for the phone to be moved.
      await BackgroundGeolocation.changePace(true);
    }
  },

  readAccess,

  requestAccess: async () => {
    // A refusal rejects with a bare number; the provider's state says more.
    await BackgroundGeolocation.requestPermission(Permission.Location).catch(
      () => {},
    );
    const access = await readAccess();
    return access === 'unasked' ? 'refused' : access;
  },

  openSettings: () => Linking.openSettings(),

  keptFixesAfter: async tMs => {
    const fixes: Fix[] = [];
    // Newest first, so that the work follows what was missed, not the length of the sail.
    for (let offset = 0; ; offset += PAGE_SIZE) {
      const page = (await BackgroundGeolocation.getLocations({
        limit: PAGE_SIZE,
        offset,
        order: SQLQueryOrder.Desc,
      })) as Location[];
      const missed = page.map(fixOf).filter(fix => fix.t > tMs);
      fixes.push(...missed);
      if (page.length < PAGE_SIZE || missed.length === 0) {
        return fixes.sort((a, b) => a.t - b.t);
      }
    }
  },

  forgetKeptFixes: async () => {
    await BackgroundGeolocation.destroyLocations();
  },
};
