import type {Reducer} from '@reduxjs/toolkit';
import {type PersistedState, persistReducer} from 'redux-persist';
import {defineFormat, hasMetNewerData, type Migration} from '../device/formats';
import {keyValueStorage} from '../device/keyValueStorage';

const storage = {
  getItem: (key: string) => keyValueStorage.getItem(key),
  removeItem: (key: string) => keyValueStorage.removeItem(key),
  setItem: async (key: string, text: string) =>
    hasMetNewerData() || keyValueStorage.setItem(key, text),
};

/** Keeps a slice across launches. Add a migration when its shape changes. */
export const persisted = <State>(
  slice: {name: string; reducer: Reducer<State>},
  ...migrations: Migration[]
) => {
  const format = defineFormat<NonNullable<PersistedState>>(...migrations);
  return persistReducer(
    {
      key: slice.name,
      storage,
      version: format.version,
      migrate: async stored =>
        stored && format.upgrade(stored, stored._persist.version),
      // Or a slow read would start the app with an empty slice.
      timeout: 0,
    },
    slice.reducer,
  );
};
