import {type Kysely, sql} from 'kysely';

interface Event {
  id: string;
  earlierLayouts: string;
  correctedUntil: number;
}

/** Each change of the course, known so far by its time, becomes a version that later positions carry. */
const numberChanges = async (db: Kysely<unknown>, event: Event) => {
  const moves: {until: string}[] = JSON.parse(event.earlierLayouts);
  const times = [
    event.correctedUntil,
    ...moves.map(({until}) => Date.parse(until)),
  ];
  for (const t of times) {
    await sql`update positions set "courseVersion" = "courseVersion" + 1
      where "eventId" = ${event.id} and t > ${t}`.execute(db);
  }
  const numbered = moves.map((move, i) => ({
    ...move,
    version: times.filter(t => t < times[i + 1]).length,
  }));
  await sql`update events set
    "courseVersion" = ${times.length},
    "correctedVersion" = ${times.filter(t => t <= event.correctedUntil).length},
    "earlierLayouts" = ${JSON.stringify(numbered)}
    where id = ${event.id}`.execute(db);
};

export const up = async (db: Kysely<unknown>) => {
  for (const [table, name] of [
    ['events', 'courseVersion'],
    ['events', 'correctedVersion'],
    ['positions', 'courseVersion'],
  ]) {
    await db.schema
      .alterTable(table)
      .addColumn(name, 'integer', column => column.notNull().defaultTo(0))
      .execute();
  }
  const {rows} = await sql<Event>`select * from events
    where "correctedUntil" > 0 or "earlierLayouts" != '[]'`.execute(db);
  for (const event of rows) {
    await numberChanges(db, event);
  }
  await db.schema.alterTable('events').dropColumn('correctedUntil').execute();

  for (const name of ['joinedLayout', 'keptStanding']) {
    await db.schema
      .alterTable('registrations')
      .addColumn(name, 'text')
      .execute();
  }
};
