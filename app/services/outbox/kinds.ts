import type {Account, Call} from '../../client';

/** What sending an item needs, tied to the account that queued it. */
export interface Delivery {
  account: Account;
  /** For the routes that skip a change older than the one they hold. */
  changedAt: string;
  request: <Reply>(call: Call) => Promise<Reply>;
  /** Resolves with the photo's link. A retry does not upload it again. */
  uploadPhoto: (path: string) => Promise<string>;
}

/** A change to what others may see, in a form that the sailor can be told. */
export interface PrivacyChange {
  type:
    | 'block'
    | 'unblock'
    | 'approve'
    | 'remove'
    | 'approval'
    | 'matching'
    | 'zone'
    | 'zoneDeletion'
    | 'visibility'
    | 'trim'
    | 'sailDeletion'
    | 'postVisibility'
    | 'postDeletion';
  /** Of the sailor, zone or sail. */
  name?: string | null;
}

export interface OutboxKind<Payload> {
  /** Stored with each item: it must never change. */
  name: string;
  subject(payload: Payload): string;
  /** Other subjects that must have nothing in the outbox first. They must not wait for this one. */
  waitsFor?(payload: Payload): string[];
  /** On a subject, items go by rank, 0 if none is given, and then by age. */
  rank?(payload: Payload, refused?: boolean): number;
  /** One change to replace both a new one and another of its kind and subject; `null` keeps both. */
  merge?(older: Payload, newer: Payload): Payload | null;
  /** While it waits, the sailor is told that this is not in force. */
  privacyChange?(payload: Payload): PrivacyChange | null;
  /** Paths from `keepPhoto`. The files go when the item does. */
  photos?(payload: Payload): string[];
  /** Resolves once the server has confirmed the change. It may run again, so a repeat must be harmless. */
  send(payload: Payload, delivery: Delivery): Promise<void>;
}

export const kinds = new Map<string, OutboxKind<unknown>>();
