import type {Note, Reminder} from '../../device/notifications.types';

export interface PushMessage {
  /** To be shown now. */
  news: Note[];
  /** The ids of earlier news that has been read in the app, or whose subject has gone. */
  withdrawn: string[];
  /** All that are still to come. The phone holds them, so they show with the app closed. */
  reminders: Reminder[];
}

/** Where notifications come from. A push vendor's service would be another one of these. */
export interface PushGateway {
  /** Starts the messages of whoever is signed in, now and later. */
  register(): Promise<void>;
  /** Returns the way to stop listening. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
