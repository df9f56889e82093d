import {isoNow} from '@sailtrack/core/time';
import {type Insertable, sql} from 'kysely';
import type {Db} from '../database';
import {isOneOf} from '../database/isOneOf';
import type {Tables} from '../database/tables';

type Row = Insertable<Tables['notices']>;

/** What a notice tells of. */
export type Fact = Omit<Row, 'userId' | 'id' | 'createdAt'>;

const idOf = ({kind, ...ids}: Fact) =>
  [kind, ...Object.values(ids).sort()].join(':');

/**
 * Tells those of these sailors who have not silenced the kind. A fact that has been told only moves
 * to the new time. Whether it may still be seen is decided as the inbox is read.
 */
export const notify = async (
  db: Db,
  userIds: string[],
  fact: Fact,
  createdAt = isoNow(),
) => {
  const listening = await db
    .selectFrom('users')
    .select('id')
    .where(isOneOf(db, 'id', userIds))
    .where('silenced', 'not like', `%"${fact.kind}"%`)
    .execute();
  if (listening.length > 0) {
    await db
      .insertInto('notices')
      .values(
        listening.map(({id}) => ({
          ...fact,
          id: idOf(fact),
          userId: id,
          createdAt,
        })),
      )
      .onConflict(key => key.columns(['userId', 'id']).doUpdateSet({createdAt}))
      .execute();
  }
};

/** Tells the boat's owner and crew, but not the sailor who did it. */
export const notifyAboard = async (
  db: Db,
  doerId: string,
  fact: Fact & {boatId: string},
) => {
  const {rows} = await sql<{id: string}>`
    select "ownerId" as id from boats where id = ${fact.boatId}
    union select "userId" from crew where "boatId" = ${fact.boatId}`.execute(
    db,
  );
  await notify(
    db,
    rows.map(({id}) => id).filter(id => id !== doerId),
    fact,
  );
};

/** Deletes the notices that have these values. */
export const retract = (db: Db, which: Partial<Row>) =>
  db
    .deleteFrom('notices')
    .where(({and}) => and(which))
    .execute();
