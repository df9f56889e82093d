import {sql} from 'kysely';
import type {Page} from '@sailtrack/core/api/common';
import type {Sail, SailUpdates} from '@sailtrack/core/api/sails';
import type {Context} from '../context';
import {prepared} from '../database/prepared';
import {fetchPage} from '../http/paging';
import type {Summary} from './disclosure';
import {LISTED_COLUMNS, selectSails, type Source} from './selection';
import {rebuildSummaries} from './summaries';

const UPDATES_PAGE_SIZE = 100;

type Listed = Pick<Source, keyof Source & (keyof Sail | 'summary')>;

export const toSail = (row: Listed, summary: Summary): Sail => ({
  id: row.id,
  userId: row.userId,
  title: row.title,
  visibility: row.visibility,
  boatId: row.boatId,
  sailNumber: row.sailNumber,
  eventId: row.eventId,
  ...summary,
});

const toSails = async (ctx: Context, viewerId: string, rows: Listed[]) => {
  const stale = rows.filter(row => !row.summary);
  const rebuilt = await rebuildSummaries(ctx, viewerId, stale);
  return rows.flatMap(row => {
    const summary = row.summary ? JSON.parse(row.summary) : rebuilt.get(row.id);
    return summary ? toSail(row, summary) : [];
  });
};

const readListed = prepared((db, viewerId: string, ...ids: string[]) =>
  selectSails(db, viewerId)
    .clearSelect()
    .select(['sails.id', ...LISTED_COLUMNS])
    .where('sails.id', 'in', ids),
);

/** Those of these sails that the viewer may see, each a `Sail` in JSON. While their summaries are fresh, it is one query. */
export const sailJsonSeenBy = async (
  ctx: Context,
  viewerId: string,
  ids: string[],
) => {
  const rows = ids.length > 0 ? await readListed(ctx.db, viewerId, ...ids) : [];
  const json = new Map<string, string>();
  for (const {summary, ...settings} of rows) {
    if (summary) {
      json.set(
        settings.id,
        `${JSON.stringify(settings).slice(0, -1)},${summary.slice(1)}`,
      );
    }
  }
  const stale = rows.filter(({summary}) => !summary);
  for (const sail of stale.length > 0
    ? await toSails(ctx, viewerId, stale)
    : []) {
    json.set(sail.id, JSON.stringify(sail));
  }
  return json;
};

export const ownSails = async (ctx: Context, userId: string) => {
  const rows = await selectSails(ctx.db, userId)
    .select(LISTED_COLUMNS)
    .where('sails.userId', '=', userId)
    .orderBy('sails.createdAt')
    .execute();
  return toSails(ctx, userId, rows);
};

/** Newest first, by the start that this viewer sees: the true one would show in the cursor. */
export const listSails = async (
  ctx: Context,
  viewerId: string,
  userId: string,
  cursor?: string,
): Promise<Page<Sail>> => {
  const sails = selectSails(ctx.db, viewerId).where(
    'sails.userId',
    '=',
    userId,
  );
  const stale = await sails.where('stored.sailId', 'is', null).execute();
  await rebuildSummaries(ctx, viewerId, stale);
  const {items, next} = await fetchPage(sails.select(LISTED_COLUMNS), {
    by: [sql<string>`coalesce(stored."startedAt", '')`, 'sails.id'],
    direction: 'desc',
    cursor,
  });
  return {items: await toSails(ctx, viewerId, items), next};
};

export const sailUpdates = async (
  ctx: Context,
  userId: string,
  since: number,
): Promise<SailUpdates> => {
  const {db} = ctx;
  // Read first, so that a change made between the next two queries is left for the next call.
  const {sailsRevision} = await db
    .selectFrom('users')
    .select('sailsRevision')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const rows = await selectSails(db, userId)
    .select([...LISTED_COLUMNS, 'sails.revision'])
    .where('sails.userId', '=', userId)
    .where('sails.revision', '>', since)
    .where('sails.revision', '<=', sailsRevision)
    .orderBy('sails.revision')
    .limit(UPDATES_PAGE_SIZE)
    .execute();
  const revision = rows[UPDATES_PAGE_SIZE - 1]?.revision ?? sailsRevision;
  const deleted = await db
    .selectFrom('deletedSails')
    .select('id')
    .where('userId', '=', userId)
    .where('revision', '>', since)
    .where('revision', '<=', revision)
    .execute();
  return {
    sails: await toSails(ctx, userId, rows),
    deletedIds: deleted.map(({id}) => id),
    revision,
    more: revision < sailsRevision,
  };
};
