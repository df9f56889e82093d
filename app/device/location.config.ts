import {Platform} from 'react-native';
import {
  ActivityType,
  type Config,
  DesiredAccuracy,
  LocationFilterPolicy,
  PersistMode,
} from 'react-native-background-geolocation';
import type {TrackingMode, TrackingNotice} from './location.types';

/**
 * The library's defaults suit a delivery van: they smooth corners and switch the GPS off when the
 * phone lies still, as it does on a boat. `http` stays unset, so that it sends nothing anywhere.
 */
export const trackingConfig = (
  mode: TrackingMode,
  notice: TrackingNotice,
): Config => ({
  geolocation: {
    desiredAccuracy:
      Platform.OS === 'ios' ? DesiredAccuracy.Navigation : DesiredAccuracy.High,
    distanceFilter: 0,
    disableElasticity: true,
    locationUpdateInterval: 1000,
    fastestLocationUpdateInterval: 500,
    allowIdenticalLocations: true,
    pausesLocationUpdatesAutomatically: false,
    activityType: ActivityType.OtherNavigation,
    locationAuthorizationRequest: 'WhenInUse',
    disableLocationAuthorizationAlert: true,
    showsBackgroundLocationIndicator: true,
    filter: {
      policy: LocationFilterPolicy.PassThrough,
      useKalman: false,
      trackingAccuracyThreshold: 100,
    },
  },
  activity: {disableStopDetection: true, disableMotionActivityUpdates: true},
  app: {
    stopOnTerminate: mode !== 'recording',
    enableHeadless: true,
    startOnBoot: false,
    notification: {...notice, smallIcon: 'drawable/ic_notification'},
  },
  persistence: {
    persistMode: mode === 'recording' ? PersistMode.Location : PersistMode.None,
    maxDaysToPersist: 30,
    maxRecordsToPersist: -1,
    locationsOrderDirection: 'ASC',
    disableProviderChangeRecord: true,
  },
});
