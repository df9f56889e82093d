import type {ReportReason} from '@sailtrack/core/limits';

export interface ReportTables {
  /** Open reports only. One goes when the operator deals with it, or with either sailor's account. */
  reports: {
    id: string;
    reporterId: string;
    userId: string;
    postId: string | null;
    /** With one, `text` is the comment's. */
    commentId: string | null;
    reason: ReportReason;
    note: string;
    createdAt: string;
    /** This and the rest are copies, from when the report was made. */
    displayName: string;
    text: string | null;
    sailId: string | null;
    sailTitle: string | null;
  };
  reportPhotos: {reportId: string; position: number; photoId: string};
}
