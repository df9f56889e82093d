import type {Generated} from 'kysely';
import type {PostType} from '@sailtrack/core/limits';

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
}
