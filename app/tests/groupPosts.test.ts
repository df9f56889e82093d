import type {Post} from '@sailtrack/core/api/social';
import {beatSteps, simulateSail} from '@sailtrack/core/simulator';
import {outlineOf, trackTotals} from '@sailtrack/core/track';
import {groupPosts} from '../views/feed/groupPosts';

const {track} = simulateSail({script: beatSteps(2, 60)});
const sail = {...trackTotals(track), outline: outlineOf(track)};

const sailed = (id: string, userId = id) => ({id, userId, sail}) as Post;
const ashore = (count: number) =>
  Array.from({length: count}, (_, i) => ({id: `${i}`, sail: null}) as Post);

/** Each post's id, in the order shown, with the size of its group. */
const shown = (posts: Post[]) =>
  groupPosts(posts).map(({id, group}) => `${id}:${group.length}`);

test('a post from the same water moves up under the newest', () =>
  expect(shown([sailed('ana'), ...ashore(1), sailed('bo')])).toEqual([
    'ana:2',
    'bo:2',
    '0:1',
  ]));

test('one sailor’s two posts make no group, nor does a sail with no track', () => {
  const hidden = {...sailed('bo'), sail: {outline: null}} as Post;

  expect(shown([sailed('a', 'ana'), hidden, sailed('b', 'ana')])).toEqual([
    'a:1',
    'bo:1',
    'b:1',
  ]);
});

test('a later page moves nothing that has been read, but can join the last post', () => {
  expect(shown([sailed('ana'), ...ashore(19), sailed('bo')]).at(-1)).toBe(
    'bo:1',
  );
  expect(shown([...ashore(19), sailed('ana'), sailed('bo')]).at(-1)).toBe(
    'bo:2',
  );
});
