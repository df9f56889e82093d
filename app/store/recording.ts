import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Track} from '@sailtrack/core/track';

// A view of the recorder's journal, which is the only stored copy.

export interface RecordingDetails {
  boatId: string | null;
  eventId: string | null;
}

export type WriteFault = 'diskFull' | 'writeFailed';

export interface Recording extends RecordingDetails {
  id: string;
  /** A stopped recording waits to be saved, discarded or carried on. */
  status: 'recording' | 'paused' | 'stopped';
  /** Paused by the recorder, because the phone had ended the app long before. */
  interrupted: boolean;
  /** Time recorded before `runningSince`. */
  bankedMs: number;
  runningSince: number | null;
  distanceNm: number;
  /** The track so far, thinned to a fixed number of points. */
  trail: Track;
  fault: WriteFault | null;
}

const initialState: {current: Recording | null} = {current: null};

const slice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    recordingChanged: (_, action: PayloadAction<Recording | null>) => ({
      current: action.payload,
    }),
  },
  selectors: {
    selectRecording: state => state.current,
    selectRecordingStatus: state => state.current?.status ?? null,
  },
});

export const recordingReducer = slice.reducer;

export const {recordingChanged} = slice.actions;

export const {selectRecording, selectRecordingStatus} = slice.selectors;

export const elapsedMs = ({bankedMs, runningSince}: Recording, nowMs: number) =>
  bankedMs + (runningSince === null ? 0 : Math.max(0, nowMs - runningSince));
