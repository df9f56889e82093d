import {type Kysely, sql} from 'kysely';

/** Each summary keeps its share of a season. Until it is rebuilt, that is by the year in UTC. */
export const up = async (db: Kysely<unknown>) => {
  const summaries = db.schema.alterTable('sailSummaries');
  await summaries
    .addColumn('version', 'text', column => column.notNull().defaultTo('1.1'))
    .execute();
  await summaries.addColumn('year', 'integer').execute();
  await summaries.renameColumn('durationS', 'hours').execute();
  await sql`update "sailSummaries" set
    "madeFrom" = substr("madeFrom", length('1.1:') + 1),
    year = cast(substr("startedAt", 1, 4) as integer),
    hours = hours / 3600`.execute(db);
};
