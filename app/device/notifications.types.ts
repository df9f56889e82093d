export interface Note {
  /** A note replaces an earlier one with the same id. */
  id: string;
  title: string;
  body?: string;
  /** The address of the screen that a tap opens, such as `events/<id>`. */
  path: string;
}

export interface Reminder extends Note {
  /** Epoch milliseconds. */
  at: number;
}

export interface Notifier {
  /** Asks, unless the sailor has answered before. `name` is the channel's, in Android's settings. */
  allow: (name: string) => Promise<void>;
  show: (note: Note) => Promise<void>;
  /** Takes a note out of the tray, if it is there. */
  withdraw: (id: string) => Promise<void>;
  /** Replaces all that are set. */
  setReminders: (reminders: Reminder[]) => Promise<void>;
  /** Call it once, as the bundle loads: a tap may be what starts the app. */
  onTap: (open: (path: string) => void) => void;
}
