import {setTimeout as pause} from 'node:timers/promises';
import type {Visibility} from '@sailtrack/core/limits';
import {beatSteps, simulateSail} from '@sailtrack/core/simulator';
import type * as Store from '../store/store';
import type * as DataLayer from './dataLayer';
import {killApp, phone} from './phone';

const realNow = performance.now.bind(performance);

/** Waits, on the real clock, until `check` stops throwing. */
export const eventually = async (
  check,
  limitMs = 20_000,
  wait = () => pause(5),
) => {
  const deadline = realNow() + limitMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (realNow() > deadline) {
        throw error;
      }
      await wait();
    }
  }
};

/** Waits until the app has done all that it can do without time passing. */
export const idle = async () => {
  do {
    await pause(1);
  } while (phone.requestsUnderWay > 0);
};

/** Kills the app, if it runs, and starts its data layer with no screens. */
export const launchServices = async () => {
  killApp();
  const {store, storeRestored}: typeof Store = require('../store/store');
  await storeRestored;
  await require('../store/replies').replyRecords.open(
    require('../store/currentAccount').currentAccount(),
  );
  await require('../services/sync').startSync();
  const app: typeof DataLayer = require('./dataLayer');
  const select = <Args extends unknown[], Value>(
    selector: (state: Store.RootState, ...args: Args) => Value,
    ...args: Args
  ) => selector(store.getState(), ...args);
  return {
    ...app,
    store,
    select,
    sails: () => select(app.selectMySails),
    stateOf: ({id}) => select(app.selectSailSyncState, id),
    renderHook: hook => {
      const library = require('@testing-library/react-native/pure');
      const wrapper = props =>
        require('react').createElement(require('react-redux').Provider, {
          store,
          ...props,
        });
      return {...library, ...library.renderHook(hook, {wrapper})};
    },
    signIn: async ({credentials}) => {
      await app.signInWithEmail(credentials);
      await idle();
    },
  };
};

/** A short beat with two tacks, ready for `saveSail`. */
export const exampleSail = <
  Details extends Partial<Parameters<typeof DataLayer.saveSail>[0]>,
>(
  details?: Details,
  seed = 1,
) => ({
  track: simulateSail({script: beatSteps(2, 60), seed}).track,
  title: 'Evening sail',
  visibility: 'private' as Visibility,
  ...(details as Details),
});

export type Services = Awaited<ReturnType<typeof launchServices>>;
