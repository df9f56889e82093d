import {toSailor} from '../accounts/queries';
import type {Context} from '../context';
import type {Db} from '../database';
import type {Audience} from '../database/tables/sails';
import {orNotFound} from '../errors';
import type {Viewer} from '../http/types';
import type {Lease} from '../memory';
import {findSource} from './selection';
import {disclosureOf, keepSummary} from './summaries';
import {maxBytesOf} from './tracks';
import {settingsOf} from './views';

const readAnalysis = async (db: Db, sailId: string) => {
  const kept = await db
    .selectFrom('sailAnalyses')
    .select('analysis')
    .where('sailId', '=', sailId)
    .executeTakeFirst();
  return kept?.analysis ?? null;
};

/** A `SailDetail` in JSON, written by a worker. `lease` covers it until it has been sent. */
export const sailDetailJson = async (
  {db, workers}: Context,
  lease: Lease,
  viewer: Viewer,
  id: string,
  as?: Audience,
) => {
  const source = orNotFound(await findSource(db, viewer.id, id, as));
  lease.resize(source.chunks === 1 ? 0 : maxBytesOf(source));
  const {summary, json} = await workers.run(
    'discloseDetail',
    maxBytesOf(source),
    async () => ({
      ...(await disclosureOf(db, source)),
      settings: {
        ...settingsOf(source),
        owner: toSailor(viewer, {...source, id: source.userId}),
      },
      summaryJson: source.summary,
      analysisJson:
        source.audience === 'owner' ? await readAnalysis(db, id) : null,
    }),
  );
  if (!source.summary) {
    await keepSummary(db, source, summary);
  }
  return json;
};
