import {seasonShare, SUMMARY_VERSION} from '@sailtrack/core/summary';
import pLimit from 'p-limit';
import {circlesOf} from '../accounts/zones';
import type {Context} from '../context';
import type {Db} from '../database';
import type {Disclosure, Summary} from '../workers/disclosure';
import {isOnOthersBoat} from './boat';
import {findSource, type Source} from './selection';
import {maxBytesOf, readTrack} from './tracks';

/** So that one long list leaves workers free for other requests. */
export const REBUILDS_AT_ONCE = 2;

export const disclosureOf = async (
  db: Db,
  source: Source,
): Promise<Disclosure> => ({
  trackJson: await readTrack(db, source),
  edits: JSON.parse(source.edits),
  audience: source.audience,
  circles: [
    ...circlesOf(source.sailorZone, source.boatOwnerZone),
    ...JSON.parse(source.keptCircles ?? '[]'),
  ],
  onOthersBoat: isOnOthersBoat(source),
});

export const keepSummary = async (db: Db, source: Source, summary: Summary) => {
  const share = summary.startedAt === null ? null : seasonShare(summary);
  const stored = {
    version: SUMMARY_VERSION,
    madeFrom: source.madeFrom,
    startedAt: summary.startedAt,
    year: share?.year ?? null,
    distanceNm: summary.distanceNm,
    hours: share?.hours ?? null,
    summary: JSON.stringify(summary),
  };
  await db
    .insertInto('sailSummaries')
    .values({sailId: source.id, audience: source.audience, ...stored})
    .onConflict(key => key.columns(['sailId', 'audience']).doUpdateSet(stored))
    .execute()
    // It is only a cache: a full disk or a sail deleted meanwhile must not fail a read.
    .catch(() => {});
};

const build = async ({db, workers}: Context, source: Source) => {
  const summary = await workers.run('discloseSummary', maxBytesOf(source), () =>
    disclosureOf(db, source),
  );
  await keepSummary(db, source, summary);
  return summary;
};

const building = new Map<string, Promise<Summary>>();

/** The stored summary or, where that is stale, a new one. Viewers who ask at once share the work. */
export const summaryOf = async (ctx: Context, source: Source) => {
  if (source.summary) {
    return JSON.parse(source.summary) as Summary;
  }
  const key = `${source.trackId} ${source.audience} ${source.madeFrom}`;
  const summary =
    building.get(key) ?? build(ctx, source).finally(() => building.delete(key));
  building.set(key, summary);
  return summary;
};

/** New summaries for these sails, by id. One that the viewer can no longer see is left out. */
export const rebuildSummaries = async (
  ctx: Context,
  viewerId: string,
  sails: {id: string}[],
) => {
  const summaries = new Map<string, Summary>();
  const rebuild = async (id: string) => {
    const source = await findSource(ctx.db, viewerId, id);
    if (source) {
      summaries.set(id, await summaryOf(ctx, source));
    }
  };
  const inTurn = pLimit(REBUILDS_AT_ONCE);
  await Promise.all(sails.map(({id}) => inTurn(rebuild, id)));
  return summaries;
};
