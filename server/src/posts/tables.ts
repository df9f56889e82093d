import type {Generated} from 'kysely';
import type {PostType, ReportReason} from '@sailtrack/core/limits';

export interface PostTables {
  posts: {
    id: string;
    userId: string;
    type: PostType;
    text: string;
    sailId: string | null;
    changeTimes: Generated<string>;
    createdAt: string;
  };
  postPhotos: {postId: string; position: number; photoId: string};
  deletedPosts: {userId: string; id: string};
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
