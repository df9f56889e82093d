import type {Context} from '../context';
import type {Db} from '../database';
import {orNotFound} from '../http/errors';
import {findSource} from './selection';
import {disclosureOf, summaryOf} from './summaries';
import type {Audience} from './tables';
import {readTrack} from './tracks';
import {toSail} from './views';

const analysisJson = async (db: Db, sailId: string) => {
  const kept = await db
    .selectFrom('sailAnalyses')
    .select('analysis')
    .where('sailId', '=', sailId)
    .executeTakeFirst();
  return kept?.analysis ?? 'null';
};

/** A `SailDetail`, as JSON. The track is spliced in as bytes: the main thread never parses one. */
export const sailDetailJson = async (
  ctx: Context,
  viewerId: string,
  id: string,
  as?: Audience,
) => {
  const {db, workers} = ctx;
  const source = orNotFound(await findSource(db, viewerId, id, as));
  const isOwner = source.audience === 'owner';
  const [summary, analysis, track] = await Promise.all([
    summaryOf(ctx, source),
    isOwner ? analysisJson(db, id) : 'null',
    isOwner
      ? readTrack(db, source)
      : workers.runInTurn('discloseTrack', () => disclosureOf(db, source)),
  ]);
  const fields = JSON.stringify(toSail(source, summary)).slice(1, -1);
  return Buffer.concat([
    Buffer.from(`{${fields},"analysis":${analysis},"track":`),
    track,
    Buffer.from('}'),
  ]);
};
