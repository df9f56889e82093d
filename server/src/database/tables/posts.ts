import type {PostType, Visibility} from '@sailtrack/core/limits';
import type {Generated} from 'kysely';

export interface PostTables {
  posts: {
    id: string;
    userId: string;
    type: PostType;
    text: string;
    sailId: string | null;
    /** Never wider than its sail's. */
    visibility: Visibility;
    changeTimes: Generated<string>;
    createdAt: string;
  };
  postPhotos: {postId: string; position: number; photoId: string};
  deletedPosts: {userId: string; id: string};
}
