import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {
  Language,
  NightMode,
  UnitSystem,
  Visibility,
} from '@sailtrack/core/limits';
import {persisted} from './persisted';

/** The settings that follow the account from phone to phone. */
export interface Preferences {
  /** `null` follows the phone's language. */
  language: Language | null;
  units: UnitSystem;
  nightMode: NightMode;
  startAssistEnabled: boolean;
  bowOffsetM: number;
}

export const DEFAULT_PREFERENCES: Preferences = {
  language: null,
  units: 'nautical',
  nightMode: 'auto',
  startAssistEnabled: false,
  bowOffsetM: 0,
};

interface Settings {
  preferences: Preferences;
  /** Chosen, and not yet in the outbox. A browser stores this at once, where a file takes a moment. */
  unqueued: Partial<Preferences>;
  disclaimerAccepted: boolean;
  lastVisibility: Visibility;
  lastBoatId: string | null;
}

const initialState: Settings = {
  preferences: DEFAULT_PREFERENCES,
  unqueued: {},
  disclaimerAccepted: false,
  lastVisibility: 'private',
  lastBoatId: null,
};

const slice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      action: PayloadAction<Partial<Preferences>>,
    ) => {
      Object.assign(state.preferences, action.payload);
    },
    unqueuedChanged: (state, action: PayloadAction<Partial<Preferences>>) => {
      state.unqueued = action.payload;
    },
    disclaimerAccepted: state => {
      state.disclaimerAccepted = true;
    },
    visibilityChosen: (state, action: PayloadAction<Visibility>) => {
      state.lastVisibility = action.payload;
    },
    boatChosen: (state, action: PayloadAction<string | null>) => {
      state.lastBoatId = action.payload;
    },
  },
  selectors: {
    selectPreferences: state => state.preferences,
    selectUnqueued: state => state.unqueued,
    selectDisclaimerAccepted: state => state.disclaimerAccepted,
    selectLastVisibility: state => state.lastVisibility,
    selectLastBoatId: state => state.lastBoatId,
  },
});

export const settingsReducer = persisted(slice);

export const {
  preferencesChanged,
  unqueuedChanged,
  disclaimerAccepted,
  visibilityChosen,
  boatChosen,
} = slice.actions;

export const {
  selectPreferences,
  selectUnqueued,
  selectDisclaimerAccepted,
  selectLastVisibility,
  selectLastBoatId,
} = slice.selectors;
