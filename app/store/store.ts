import {configureStore} from '@reduxjs/toolkit';
import {useDispatch, useSelector} from 'react-redux';
import {persistStore} from 'redux-persist';
import {api} from './api';
import {chartAreasReducer} from './chartAreas';
import {daylightReducer} from './daylight';
import {gpsReducer} from './gps';
import {lastPositionReducer} from './lastPosition';
import {networkReducer} from './network';
import {offersReducer} from './offers';
import {otherBoatRecords} from './otherBoats';
import {outboxRecords, sendingIdReducer} from './outbox';
import {racingReducer} from './racing';
import {recordingReducer} from './recording';
import {attachRecords} from './records';
import {replyRecords} from './replies';
import {sailRecords} from './sails';
import {sessionReducer} from './session';
import {settingsReducer} from './settings';
import {startReducer} from './start';
import {toastReducer} from './toast';

export const store = configureStore({
  reducer: {
    api: api.reducer,
    chartAreas: chartAreasReducer,
    daylight: daylightReducer,
    gps: gpsReducer,
    lastPosition: lastPositionReducer,
    network: networkReducer,
    offers: offersReducer,
    otherBoats: otherBoatRecords.reducer,
    outbox: outboxRecords.reducer,
    racing: racingReducer,
    recording: recordingReducer,
    replies: replyRecords.reducer,
    sails: sailRecords.reducer,
    sendingId: sendingIdReducer,
    session: sessionReducer,
    settings: settingsReducer,
    start: startReducer,
    toast: toastReducer,
  },
  middleware: defaults =>
    // redux-persist's own actions carry functions.
    defaults({serializableCheck: false, immutableCheck: false}).concat(
      api.middleware,
    ),
});

attachRecords(store);

let markRestored = () => {};

/** Settles once the persisted slices have been read back. */
export const storeRestored = new Promise<void>(resolve => {
  markRestored = resolve;
});

export const persistor = persistStore(store, null, markRestored);

export type RootState = ReturnType<typeof store.getState>;

export const useStoreState = useSelector.withTypes<RootState>();
export const useStoreDispatch = useDispatch.withTypes<typeof store.dispatch>();
