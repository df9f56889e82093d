import type {Post} from '@sailtrack/core/api/social';
import {seemTogether} from '@sailtrack/core/nearby';

export interface GroupedPost {
  id: string;
  post: Post;
  /** The posts from the same water, this one among them. */
  group: Post[];
}

/** A page's worth. A post from a later page must not move up to where the reader has already been. */
const PAGE = 20;

const wereTogether = ({sail: one, userId}: Post, other: Post) =>
  userId !== other.userId &&
  !!one?.outline &&
  !!other.sail?.outline &&
  seemTogether(one, other.sail);

/** The feed, with posts from the same water moved up under the newest of them. */
export const groupPosts = (posts: Post[]): GroupedPost[] => {
  const groups: Post[][] = [];
  let firstOpen = 0;
  posts.forEach((post, i) => {
    if (i % PAGE === 0) {
      firstOpen = Math.max(0, groups.length - 1);
    }
    const group = groups
      .slice(firstOpen)
      .find(members => members.some(member => wereTogether(post, member)));
    if (group) {
      group.push(post);
    } else {
      groups.push([post]);
    }
  });
  return groups.flatMap(group =>
    group.map(post => ({id: post.id, post, group})),
  );
};
