import {DAY_MS, isoNow} from '@sailtrack/core/time';
import type {Context} from '../context';
import {sailsNear} from '../nearby';
import {notify, retract} from '../notices/notify';

/** Only so many of a sailor's latest sails are news, and for so long after their upload. */
const LATEST_SAILS = 5;
const NEWS_FOR_MS = 30 * DAY_MS;
/** The rest of a fleet is on the sail's own screen. */
const SAILORS_A_SAIL = 5;

/**
 * A match changes with either sailor's zones, trim, follows and settings. So these notices are made
 * and retracted as their reader asks, from what that reader may be told at that moment.
 */
export const noteWhoWasNear = async (ctx: Context, userId: string) => {
  const {db} = ctx;
  const sails = await db
    .selectFrom('sails')
    .select('id')
    .where('userId', '=', userId)
    .where('createdAt', '>', isoNow(-NEWS_FOR_MS))
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .limit(LATEST_SAILS)
    .execute();
  const told = await db
    .selectFrom('notices')
    .select(['id', 'sailId', 'otherSailId', 'sailorId'])
    .where('userId', '=', userId)
    .where('sailId', 'is not', null)
    .execute();

  const stale = new Set(told);
  for (const {id: sailId} of sails) {
    const near = await sailsNear(ctx, userId, sailId);
    const standing = told.filter(
      notice =>
        notice.sailId === sailId &&
        near.some(({id}) => id === notice.otherSailId),
    );
    standing.forEach(notice => stale.delete(notice));
    const known = new Set(standing.map(({sailorId}) => sailorId));
    for (const {id: otherSailId, userId: sailorId} of near) {
      if (known.size < SAILORS_A_SAIL && !known.has(sailorId)) {
        known.add(sailorId);
        await notify(db, [userId], {
          kind: 'nearby',
          sailorId,
          sailId,
          otherSailId,
        });
      }
    }
  }
  for (const {id} of stale) {
    await retract(db, {userId, id});
  }
};
