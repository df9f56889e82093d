import type {NoticeKind} from '@sailtrack/core/limits';

export interface NoticeTables {
  /** A notice holds no copy of what it tells of, and is deleted with any row that it names. */
  notices: {
    /** Who is told. */
    userId: string;
    /** It names the fact, which is therefore told once. */
    id: string;
    kind: NoticeKind;
    createdAt: string;
    /** Who did it. */
    sailorId: string | null;
    postId: string | null;
    commentId: string | null;
    boatId: string | null;
    eventId: string | null;
    /** That of whoever is told, and the one that was near it. */
    sailId: string | null;
    otherSailId: string | null;
  };
}
