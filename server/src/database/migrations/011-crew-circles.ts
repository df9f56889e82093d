import {createHash, randomInt} from 'node:crypto';
import {blurredCircles} from '@sailtrack/core/privacy';
import {type Kysely, sql} from 'kysely';
import {belongsTo, required} from '../columns';

const random = () => randomInt(2 ** 47) / 2 ** 47;

/** Past crew are no longer tied to an owner's zones, but to blurred circles of this moment. */
export const up = async (db: Kysely<unknown>) => {
  await db.schema
    .createTable('crewCircles')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('boatHash', 'text', required)
    .addColumn('circles', 'text', required)
    .addPrimaryKeyConstraint('crewCircles_key', ['userId', 'boatHash'])
    .execute();

  const {rows} = await sql<Record<'userId' | 'boatId' | 'zone', string>>`
    select "userId", "boatId", zone from "crewHistory" join users on users.id = "ownerId"`.execute(
    db,
  );
  for (const {userId, boatId, zone} of rows) {
    const boatHash = createHash('sha256').update(boatId).digest('hex');
    const circles = JSON.stringify(blurredCircles(JSON.parse(zone), random));
    await sql`insert into "crewCircles" values (${userId}, ${boatHash}, ${circles})`.execute(
      db,
    );
  }
  await db.schema.dropTable('crewHistory').execute();
};
