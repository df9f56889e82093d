import {configureStore} from '@reduxjs/toolkit';
import {useDispatch, useSelector} from 'react-redux';
import {persistStore} from 'redux-persist';
import {daylightReducer} from './daylight';
import {gpsReducer} from './gps';
import {lastPositionReducer} from './lastPosition';
import {recordingReducer} from './recording';
import {settingsReducer} from './settings';
import {toastReducer} from './toast';

export const store = configureStore({
  reducer: {
    daylight: daylightReducer,
    gps: gpsReducer,
    lastPosition: lastPositionReducer,
    recording: recordingReducer,
    settings: settingsReducer,
    toast: toastReducer,
  },
  middleware: defaults =>
    // redux-persist's own actions carry functions.
    defaults({serializableCheck: false, immutableCheck: false}),
});

let markRestored = () => {};

/** Settles once the persisted slices have been read back. */
export const storeRestored = new Promise<void>(resolve => {
  markRestored = resolve;
});

export const persistor = persistStore(store, null, markRestored);

export type RootState = ReturnType<typeof store.getState>;

export const useStoreState = useSelector.withTypes<RootState>();
export const useStoreDispatch = useDispatch.withTypes<typeof store.dispatch>();
