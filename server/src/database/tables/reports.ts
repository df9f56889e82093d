import type {ReportReason} from '@sailtrack/core/limits';

export interface ReportTables {
  /** Open reports only. One goes when the operator deals with it, or with what it is about. */
  reports: {
    id: string;
    reporterId: string;
    userId: string;
    postId: string | null;
    reason: ReportReason;
    note: string;
    createdAt: string;
  };
}
