import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {persisted} from './persisted';

/** The race that this phone sends its position to. */
export interface JoinedRace {
  eventId: string;
  eventName: string;
  boatId: string;
  /** Consent was given by this account, for this recording, and ends with either. */
  accountFolder: string;
  recordingId: string;
}

type SendingState =
  'connecting' | 'sending' | 'boatInUse' | 'privacyPending' | 'paused';

interface RacingState {
  joined: JoinedRace | null;
  sending: SendingState;
}

const initialState: RacingState = {joined: null, sending: 'connecting'};

const slice = createSlice({
  name: 'racing',
  initialState,
  reducers: {
    joinedRaceChanged: (state, action: PayloadAction<JoinedRace | null>) => {
      state.joined = action.payload;
    },
    sendingChanged: (state, action: PayloadAction<SendingState>) => {
      state.sending = action.payload;
    },
  },
  selectors: {
    selectJoinedRace: state => state.joined,
    selectSending: state => state.sending,
  },
});

export const racingReducer = persisted(slice);

export const {joinedRaceChanged, sendingChanged} = slice.actions;

export const {selectJoinedRace, selectSending} = slice.selectors;
