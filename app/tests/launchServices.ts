import {setTimeout as pause} from 'node:timers/promises';
import {beatSteps, simulateSail} from '@sailtrack/core/simulator';
import {killApp, phone} from './phone';

const realNow = performance.now.bind(performance);

/** Waits, on the real clock, until `check` stops throwing. */
export const eventually = async (check, limitMs = 20_000) => {
  const deadline = realNow() + limitMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (realNow() > deadline) {
        throw error;
      }
      await pause(5);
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
  const {store, storeRestored} = require('../store/store');
  await storeRestored;
  await require('../services/sync').startSync();
  const app = {
    ...require('../services/library'),
    ...require('../services/outbox'),
    ...require('../services/session'),
    ...require('../store/outbox'),
    ...require('../store/sails'),
    ...require('../store/session'),
    ...require('../store/settings'),
  };
  const select = (selector, ...args) => selector(store.getState(), ...args);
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
export const exampleSail = (details = {}, seed = 1) => ({
  track: simulateSail({script: beatSteps(2, 60), seed}).track,
  title: 'Evening sail',
  visibility: 'private',
  ...details,
});
