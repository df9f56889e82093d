import type {Page} from '@sailtrack/core/api/common';
import type {Sail} from '@sailtrack/core/api/sails';
import {sql} from 'kysely';
import {toSailor} from '../accounts/queries';
import type {Context} from '../context';
import {isOneOf} from '../database/isOneOf';
import {prepared} from '../database/prepared';
import {fetchPage} from '../http/paging';
import type {Viewer} from '../http/types';
import {selectHistory, summariseNewSails} from './history';
import {LISTED_COLUMNS, selectSails, type Source} from './selection';
import {rebuildSummaries} from './summaries';

type Listed = Pick<Source, keyof Source & (keyof Sail | 'summary')>;

export const settingsOf = (row: Listed) => ({
  id: row.id,
  userId: row.userId,
  title: row.title,
  visibility: row.visibility,
  boatId: row.boatId,
  sailNumber: row.sailNumber,
  eventId: row.eventId,
});

export const toSails = async (
  ctx: Context,
  viewerId: string,
  rows: Listed[],
): Promise<Sail[]> => {
  const stale = rows.filter(row => !row.summary);
  const rebuilt = await rebuildSummaries(ctx, viewerId, stale);
  return rows.flatMap(row => {
    const summary = row.summary ? JSON.parse(row.summary) : rebuilt.get(row.id);
    // A second spread would cost the feed four times what the parsing does.
    return summary ? Object.assign(settingsOf(row), summary) : [];
  });
};

const readListed = prepared((db, viewerId: string, ...ids: string[]) =>
  selectSails(db, viewerId)
    .clearSelect()
    .select(['sails.id', ...LISTED_COLUMNS])
    .where('sails.id', 'in', ids),
);

/** Those of these sails that the viewer may see, by id. While their summaries are fresh, it is one query. */
export const sailsSeenBy = async (
  ctx: Context,
  viewerId: string,
  ids: string[],
) => {
  const rows = ids.length > 0 ? await readListed(ctx.db, viewerId, ...ids) : [];
  const sails = await toSails(ctx, viewerId, rows);
  return new Map(sails.map(sail => [sail.id, sail]));
};

/** Each of these with its sail and its sailor, in the same order. One that the viewer may not see is left out. */
export const sailsWithOwners = async <Item extends {id: string}>(
  ctx: Context,
  viewer: Viewer,
  items: Item[],
) => {
  const ids = items.map(({id}) => id);
  const rows = await selectSails(ctx.db, viewer.id)
    .select([...LISTED_COLUMNS, 'sailor.displayName', 'sailor.photoId'])
    .where(isOneOf(ctx.db, 'sails.id', ids))
    .execute();
  const owners = new Map(
    rows.map(row => [row.id, toSailor(viewer, {...row, id: row.userId})]),
  );
  const seen = await toSails(ctx, viewer.id, rows);
  const sails = new Map(seen.map(sail => [sail.id, sail]));
  return items.flatMap(item => {
    const [sail, owner] = [sails.get(item.id), owners.get(item.id)];
    return sail && owner ? {...item, ...sail, owner} : [];
  });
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
  await summariseNewSails(ctx, viewerId, userId);
  const sails = selectHistory(ctx, viewerId, userId).select(LISTED_COLUMNS);
  const rebuilt = new Set<string>();
  // Stale summaries only find the page. Rebuilding them may move a sail off it, and another on.
  for (;;) {
    const {items, next} = await fetchPage(sails, {
      by: [sql<string>`coalesce(latest."startedAt", '')`, 'sails.id'],
      direction: 'desc',
      cursor,
    });
    const stale = items.filter(({id, summary}) => !summary && !rebuilt.has(id));
    if (stale.length === 0) {
      return {items: await toSails(ctx, viewerId, items), next};
    }
    stale.forEach(({id}) => rebuilt.add(id));
    await rebuildSummaries(ctx, viewerId, stale);
  }
};
