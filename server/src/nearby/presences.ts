import type {Presence} from '@sailtrack/core/nearby';
import {SUMMARY_VERSION} from '@sailtrack/core/summary';
import pLimit from 'p-limit';
import type {Context} from '../context';
import {isOneOf} from '../database/isOneOf';
import {unlessGone} from '../errors';
import {findSource} from '../sails/selection';
import {disclosureOf, REBUILDS_AT_ONCE} from '../sails/summaries';
import {maxBytesOf} from '../sails/tracks';

interface Wanted {
  id: string;
  /** As `selectSails` gives it for others. */
  madeFrom: string;
}

/** A presence goes stale whenever the summary that others get does. */
const keyOf = ({madeFrom}: Wanted) => `${SUMMARY_VERSION} ${madeFrom}`;

const build = async ({db, workers}: Context, viewerId: string, id: string) => {
  const source = await findSource(db, viewerId, id, 'others');
  if (!source) {
    return;
  }
  const presence = await workers.run(
    'disclosePresence',
    maxBytesOf(source),
    () => disclosureOf(db, source),
  );
  const stored = {madeFrom: keyOf(source), presence};
  await db
    .insertInto('sailPresences')
    .values({sailId: id, ...stored})
    .onConflict(key => key.column('sailId').doUpdateSet(stored))
    .execute()
    // It is only a cache: a full disk or a sail deleted meanwhile must not fail a read.
    .catch(() => {});
  return presence;
};

/** Where each of these sails was, as far as others may know, by id. One that has gone meanwhile is left out. */
export const presencesOf = async (
  ctx: Context,
  viewerId: string,
  sails: Wanted[],
) => {
  const ids = sails.map(({id}) => id);
  const rows = await ctx.db
    .selectFrom('sailPresences')
    .selectAll()
    .where(isOneOf(ctx.db, 'sailId', ids))
    .execute();
  const stored = new Map(rows.map(row => [row.sailId, row]));
  const presences = new Map<string, Presence>();
  const inTurn = pLimit(REBUILDS_AT_ONCE);
  const load = async (sail: Wanted) => {
    const row = stored.get(sail.id);
    const json =
      row?.madeFrom === keyOf(sail)
        ? row.presence
        : await inTurn(build, ctx, viewerId, sail.id).catch(unlessGone);
    if (json) {
      presences.set(sail.id, JSON.parse(json));
    }
  };
  await Promise.all(sails.map(load));
  return presences;
};
