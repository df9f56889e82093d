import type {Reducer} from '@reduxjs/toolkit';
import {persistReducer} from 'redux-persist';
import {keyValueStorage} from '../device/keyValueStorage';

/** Keeps a slice across launches. Raise `version`, with a migration, when its shape changes. */
export const persisted = <State>(
  slice: {name: string; reducer: Reducer<State>},
  version: number,
) =>
  persistReducer(
    // Without `timeout: 0`, a slow read would start the app with an empty slice.
    {key: slice.name, version, storage: keyValueStorage, timeout: 0},
    slice.reducer,
  );
