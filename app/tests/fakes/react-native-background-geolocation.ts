import {
  AuthorizationStatus,
  SQLQueryOrder,
} from '@transistorsoft/background-geolocation-types';
import {nativeCalls, phone} from '../phone';
import {receiver} from '../receiver';

// The library's JavaScript side. Its native side, which outlives the app, is in ../receiver.ts.

export * from '@transistorsoft/background-geolocation-types';

const native = nativeCalls();
let isReady = false;

const state = () => ({
  enabled: receiver().enabled,
  isMoving: receiver().isMoving,
});

const onceReady = call =>
  native((...args) => {
    if (!isReady) {
      throw new Error('Called before ready(), so with the default settings.');
    }
    return call(...args);
  });

const listenTo = event => listener => {
  phone.events.on(event, listener);
  return {remove: () => phone.events.off(event, listener)};
};

const isAllowed = () =>
  [AuthorizationStatus.Always, AuthorizationStatus.WhenInUse].some(
    status => status === receiver().provider.status,
  );

export default {
  onLocation: listenTo('location'),
  onProviderChange: listenTo('providerchange'),
  registerHeadlessTask: listenTo('headless'),

  ready: native(config => {
    if (config.http?.url || config.transistorAuthorizationToken) {
      throw new Error('This would send positions off the phone.');
    }
    isReady = true;
    receiver().config = config;
    return state();
  }),
  start: onceReady(() => {
    if (!isAllowed()) {
      throw new Error('Permission denied');
    }
    Object.assign(receiver(), {enabled: true, isMoving: false});
    return state();
  }),
  changePace: onceReady(isMoving => {
    if (!receiver().enabled) {
      throw new Error('BackgroundGeolocation is disabled');
    }
    Object.assign(receiver(), {isMoving, stillFixes: 0});
    return state();
  }),
  stop: onceReady(() => {
    Object.assign(receiver(), {enabled: false, isMoving: false});
    return state();
  }),

  getProviderState: native(() => ({...receiver().provider})),
  requestPermission: onceReady(() => {
    const {provider, answer} = receiver();
    if (provider.status === AuthorizationStatus.NotDetermined) {
      Object.assign(provider, answer);
    }
    return isAllowed() ? provider.status : Promise.reject(provider.status);
  }),

  getLocations: native(({limit = Infinity, offset = 0, order}) => {
    const {stored} = receiver();
    const count = Math.max(0, Math.min(limit, stored.length - offset));
    receiver().recordsRead += count;
    return Array.from({length: count}, (_, i) =>
      stored.at(order === SQLQueryOrder.Desc ? -1 - offset - i : offset + i),
    );
  }),
  destroyLocations: native(() => {
    receiver().stored = [];
    return true;
  }),
};
