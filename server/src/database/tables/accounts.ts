import type {Language, NightMode, UnitSystem} from '@sailtrack/core/limits';
import type {Generated} from 'kysely';
import type {Flag} from '../columns';

export interface AccountTables {
  users: {
    id: string;
    email: string | null;
    passwordHash: string | null;
    displayName: string;
    /** The name without case or accents. */
    searchName: string;
    photoId: string | null;
    language: Language | null;
    units: UnitSystem;
    nightMode: NightMode;
    startAssistEnabled: Flag;
    bowOffsetM: number;
    approveFollowers: Flag;
    matchPublicSails: Generated<Flag>;
    /** `NoticeKind[]`, as JSON. */
    silenced: Generated<string>;
    /** Later notices are unread. */
    inboxReadUntil: Generated<string>;
    /** `ZoneSettings`, as JSON. */
    zone: string;
    /** Counts changes of the zone, so that what was cut by an earlier one is known to be stale. */
    zoneVersion: number;
    /** The `revision` of the latest change to this user's sails. */
    sailsRevision: number;
    changeTimes: Generated<string>;
    createdAt: string;
  };
  /** Where each account that came back from a backup stands. */
  restores: {
    userId: string;
    /** No one else gets anything of it. */
    held: Flag;
    backedUpAt: string;
    restoredAt: string;
    /** The time of the latest checkpoint that has been put back, or at first of the backup. */
    knownUntil: string;
    /** The sessions that were open at that checkpoint, and those whose own has come, as JSON. */
    awaited: string | null;
    heard: string;
  };
  passwordResets: {hash: string; userId: string; expiresAt: string};
}
