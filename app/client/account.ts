import {idFor} from '../helpers/id';

/** Whose data is in use. Work that takes time holds on to it, so that it never lands in another's. */
export interface Account {
  serverUrl: string;
  /** `null` with no account. */
  userId: string | null;
  /** Holds all of this account's files. */
  folder: string;
}

export const GUEST_FOLDER = 'guest';

export const accountOf = (
  serverUrl: string,
  userId: string | null,
): Account => ({
  serverUrl,
  userId,
  folder: userId ? `accounts/${idFor(`${serverUrl} ${userId}`)}` : GUEST_FOLDER,
});
