import type {Fix} from '@sailtrack/core/track';

export type LocationAccess =
  'granted' | 'unasked' | 'refused' | 'approximate' | 'switchedOff';

/** What Android shows in its status bar while the GPS runs. */
export interface TrackingNotice {
  title: string;
  text: string;
}

/** `recording` outlives the app and keeps a second copy of each fix; `watching` keeps nothing. */
export type TrackingMode = 'off' | 'watching' | 'recording';

export interface LocationListener {
  onFix: (fix: Fix) => Promise<void>;
  onAccess: (access: LocationAccess) => void;
}

export interface LocationDevice {
  listen: (listener: LocationListener) => void;
  /** Safe to repeat, and must be after Android has recreated the activity. */
  setMode: (mode: TrackingMode, notice: TrackingNotice) => Promise<void>;
  readAccess: () => Promise<LocationAccess>;
  /** Shows the system's question. `setMode` must have run first. */
  requestAccess: () => Promise<LocationAccess>;
  /** `null` where no link leads there. */
  openSettings: (() => Promise<void>) | null;
  /** The second copy, oldest first. It goes on growing while no JavaScript runs. */
  keptFixesAfter: (tMs: number) => Promise<Fix[]>;
  forgetKeptFixes: () => Promise<void>;
}
