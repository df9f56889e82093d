import {Readable} from 'node:stream';
import type {Context} from '../context';
import type {Db} from '../database';
import type {Audience} from '../database/tables/sails';
import {orNotFound} from '../errors';
import {openLease} from '../memory';
import {findSource} from './selection';
import {disclosureOf, summaryOf} from './summaries';
import {maxBytesOf, streamTrack} from './tracks';
import {toSail} from './views';

const analysisJson = async (db: Db, sailId: string) => {
  const kept = await db
    .selectFrom('sailAnalyses')
    .select('analysis')
    .where('sailId', '=', sailId)
    .executeTakeFirst();
  return kept?.analysis ?? 'null';
};

/** A `SailDetail`, as a stream of JSON. The track is spliced in as bytes: the main thread never parses one. */
export const sailDetailJson = async (
  ctx: Context,
  viewerId: string,
  id: string,
  as?: Audience,
) => {
  const {db, workers} = ctx;
  const source = orNotFound(await findSource(db, viewerId, id, as));
  const isOwner = source.audience === 'owner';
  // The owner's track streams from the database, but a cut one is held until it has been sent.
  const lease = openLease();
  lease.resize(isOwner || source.chunks === 1 ? 0 : maxBytesOf(source));
  const [summary, analysis, track] = await Promise.all([
    summaryOf(ctx, source),
    isOwner ? analysisJson(db, id) : 'null',
    isOwner
      ? streamTrack(db, source)
      : workers
          .run('discloseTrack', maxBytesOf(source), () =>
            disclosureOf(db, source),
          )
          .then(json => [json]),
  ]).catch(error => {
    lease.release();
    throw error;
  });
  const fields = JSON.stringify(toSail(source, summary)).slice(1, -1);
  async function* pieces() {
    yield `{${fields},"analysis":${analysis},"track":`;
    yield* track;
    yield '}';
  }
  return Readable.from(pieces(), {objectMode: false}).once(
    'close',
    lease.release,
  );
};
