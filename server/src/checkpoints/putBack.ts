import {setImmediate as letOthersRun} from 'node:timers/promises';
import {narrowerOf, withoutZone, withZone} from '@sailtrack/core/privacy';
import {ZONE_FIELD} from '../accounts/changeZone';
import {lockUser, updateUser, withHomePort} from '../accounts/queries';
import {readZone, saveZones} from '../accounts/zones';
import type {ChangeTimes} from '../changes';
import {takeBackCheer} from '../cheers/queries';
import {deleteComment} from '../comments/writes';
import type {Context} from '../context';
import type {Db} from '../database';
import {isOneOf} from '../database/isOneOf';
import {orNotFound, unlessGone} from '../errors';
import {block} from '../follows/queries';
import {deletePost, updatePost} from '../posts/writes';
import {isOnOthersBoat} from '../sails/boat';
import {deleteSail, updateSail} from '../sails/update';
import type {Checkpoint} from './checkpoint';
import {readTies} from './ties';

// Each step is safe to repeat, and undoes nothing that the owner has done since the restore.

/** SQLite works on the main thread, so other requests get a turn between items. */
const forEach = async <Item>(
  items: Item[],
  change: (item: Item) => Promise<unknown>,
) => {
  for (const item of items) {
    await letOthersRun();
    // What was made after the backup is not here, and so shows nothing.
    await change(item).catch(unlessGone);
  }
};

const laterFields = (times: ChangeTimes, than: ChangeTimes) =>
  Object.keys(times).filter(field => times[field] > (than[field] ?? ''));

/** The checkpoint's zones, with their very offsets, and over them any later change. */
const putBackZones = (db: Db, userId: string, checkpoint: Checkpoint) =>
  db.transaction().execute(async trx => {
    const user = await lockUser(trx, userId);
    const present = readZone(user.zone);
    const times: ChangeTimes = JSON.parse(user.changeTimes);
    let {zones} = checkpoint;
    for (const field of laterFields(times, checkpoint.changeTimes)) {
      if (field === 'privacyCenter' || field === 'privacyRadiusM') {
        zones = withHomePort(zones, {[field]: present[field]});
      } else if (field.startsWith(ZONE_FIELD)) {
        const id = field.slice(ZONE_FIELD.length);
        const zone = present.zones?.find(each => each.id === id);
        zones = zone ? withZone(zones, id, zone) : withoutZone(zones, id);
      }
    }
    for (const field of laterFields(checkpoint.changeTimes, times)) {
      if (field.startsWith('privacy') || field.startsWith(ZONE_FIELD)) {
        times[field] = checkpoint.changeTimes[field];
      }
    }
    await saveZones(trx, user, zones);
    await trx
      .updateTable('users')
      .set({changeTimes: JSON.stringify(times)})
      .where('id', '=', userId)
      .execute();
  });

/** A photo that was replaced is removed, since its successor has been lost. */
const putBackProfile = async (
  ctx: Context,
  userId: string,
  {displayName, approveFollowers, matchPublicSails, changeTimes}: Checkpoint,
) => {
  const user = await ctx.db
    .selectFrom('users')
    .select('changeTimes')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const lost = laterFields(changeTimes, JSON.parse(user.changeTimes));
  if (changeTimes.matchPublicSails) {
    // Every restore switches it off.
    lost.push('matchPublicSails');
  }
  for (const [field, value] of Object.entries({
    displayName,
    approveFollowers,
    matchPublicSails,
    photoUrl: null,
  })) {
    if (lost.includes(field)) {
      await updateUser(ctx, userId, {
        [field]: value,
        changedAt: changeTimes[field],
      });
    }
  }
};

const putBackSail = async (
  db: Db,
  userId: string,
  {id, values, changeTimes, onOthersBoat}: Checkpoint['sails'][number],
) => {
  const stored = db
    .selectFrom('sails')
    .selectAll()
    .where('id', '=', id)
    .where('userId', '=', userId);
  const before = orNotFound(await stored.executeTakeFirst());
  for (const field of laterFields(
    changeTimes,
    JSON.parse(before.changeTimes),
  )) {
    await updateSail(db, userId, id, {
      [field]: values[field],
      changedAt: changeTimes[field],
    });
  }
  // It was moved to a boat or a crew place that has been lost, and so has lost that owner's cut.
  if (onOthersBoat && !isOnOthersBoat(await stored.executeTakeFirstOrThrow())) {
    await updateSail(db, userId, id, {visibility: 'private'});
  }
};

const timesOf = ({changeTimes}: {changeTimes: string}): ChangeTimes =>
  JSON.parse(changeTimes);

/** A checkpoint has no texts, so a post that has been edited since is left to its author alone. */
const putBackPosts = async (db: Db, userId: string, {posts}: Checkpoint) => {
  const known = new Map(posts.map(post => [post.id, post]));
  const stored = await db
    .selectFrom('posts')
    .select(['id', 'visibility', 'commentsOff', 'changeTimes'])
    .where('userId', '=', userId)
    .execute();
  for (const post of stored) {
    const later = known.get(post.id) ?? post;
    const lost = laterFields(timesOf(later), timesOf(post));
    if (lost.includes('commentsOff')) {
      await updatePost(db, userId, post.id, {
        commentsOff: later.commentsOff === 1,
        changedAt: timesOf(later).commentsOff,
      });
    }
    const visibility = lost.includes('post')
      ? 'private'
      : narrowerOf(later.visibility, post.visibility);
    if (visibility !== post.visibility) {
      await db
        .updateTable('posts')
        .set({visibility})
        .where('id', '=', post.id)
        .execute();
    }
  }
};

const putBackCheers = async (
  db: Db,
  userId: string,
  {uncheeredPostIds}: Checkpoint,
  restoredAt: string,
) => {
  const cheers = await db
    .selectFrom('cheers')
    .select('postId')
    .where('userId', '=', userId)
    .where(isOneOf(db, 'postId', uncheeredPostIds))
    .where('createdAt', '<', restoredAt)
    .execute();
  await forEach(cheers, ({postId}) => takeBackCheer(db, userId, postId));
};

/** Hides again all that the account hid at the checkpoint. */
export const putBack = async (
  ctx: Context,
  userId: string,
  checkpoint: Checkpoint,
  restoredAt: string,
) => {
  const {db} = ctx;
  const kept = new Set(checkpoint.ties);
  const ended = (await readTies(ctx, userId)).filter(
    ({key, since}) => since < restoredAt && !kept.has(key),
  );
  // Before the zones, which past crew are to learn nothing of.
  await forEach(ended, ({end}) => end());
  await forEach(checkpoint.blockedIds, id => block(db, userId, id));
  await putBackZones(db, userId, checkpoint);
  await putBackProfile(ctx, userId, checkpoint);
  await forEach(checkpoint.deletedSailIds, id => deleteSail(db, userId, id));
  await forEach(checkpoint.sails, sail => putBackSail(db, userId, sail));
  await forEach(checkpoint.deletedPostIds, id => deletePost(ctx, userId, id));
  await putBackPosts(db, userId, checkpoint);
  await forEach(checkpoint.deletedCommentIds, id =>
    deleteComment(db, userId, id),
  );
  await putBackCheers(db, userId, checkpoint, restoredAt);
};
