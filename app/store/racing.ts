import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RaceEvent} from '@sailtrack/core/api/events';
import {persisted} from './persisted';

/** The race that this phone sends its position to. */
export interface JoinedRace {
  eventId: string;
  eventName: string;
  boatId: string;
  startLine?: RaceEvent['startLine'];
  /** Consent was given by this account, for this recording, and ends with either. */
  accountFolder: string;
  recordingId: string;
}

type SendingState =
  | 'connecting'
  | 'sending'
  | 'boatInUse'
  | 'privacyPending'
  | 'heldBack'
  | 'paused';

interface RacingState {
  joined: JoinedRace | null;
  sending: SendingState;
  /** The zone that was last added because the boat lay at a berth. */
  berthZoneId?: string;
}

const initialState: RacingState = {joined: null, sending: 'connecting'};

const slice = createSlice({
  name: 'racing',
  initialState,
  reducers: {
    joinedRaceChanged: (state, action: PayloadAction<JoinedRace | null>) => {
      state.joined = action.payload;
      delete state.berthZoneId;
    },
    berthHidden: (state, action: PayloadAction<string>) => {
      state.berthZoneId = action.payload;
    },
    sendingChanged: (state, action: PayloadAction<SendingState>) => {
      state.sending = action.payload;
    },
  },
  selectors: {
    selectJoinedRace: state => state.joined,
    selectBerthZoneId: state => state.berthZoneId,
    selectSending: state => state.sending,
  },
});

export const racingReducer = persisted(slice);

export const {berthHidden, joinedRaceChanged, sendingChanged} = slice.actions;

export const {selectBerthZoneId, selectJoinedRace, selectSending} =
  slice.selectors;
