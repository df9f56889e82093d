import type {PostType, Visibility} from '@sailtrack/core/limits';
import type {Generated} from 'kysely';
import type {Flag} from '../columns';

export interface PostTables {
  posts: {
    id: string;
    userId: string;
    type: PostType;
    text: string;
    sailId: string | null;
    /** Never wider than its sail's. */
    visibility: Visibility;
    /** These two are kept by `recount`, for a reader who is in no block. */
    cheers: Generated<number>;
    comments: Generated<number>;
    commentsOff: Generated<Flag>;
    changeTimes: Generated<string>;
    createdAt: string;
  };
  postPhotos: {postId: string; position: number; photoId: string};
  deletedPosts: {userId: string; id: string};
  cheers: {userId: string; postId: string; createdAt: string};
  /** For the checkpoint of the sailor who took it back. */
  deletedCheers: {userId: string; postId: string};
  comments: {
    id: string;
    postId: string;
    userId: string;
    text: string;
    at: string | null;
    /** The sail's when `at` was given, so that the moment follows a later correction of its clock. */
    clockShiftMs: number;
    createdAt: string;
  };
  /** By whoever deleted it: its author, or the post's. */
  deletedComments: {userId: string; id: string};
}
