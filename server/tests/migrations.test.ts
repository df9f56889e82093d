import {cp} from 'node:fs/promises';
import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {expect, onTestFinished, test} from 'vitest';
import {sqliteFile} from '../src/database/sqlite';
import {startServer, temporaryDir} from './support/server';

/** Starts on the data folder of version 0.1.0, with rows added that its sample lacks. */
const upgrade = async (statements: string) => {
  const dataDir = await temporaryDir();
  await cp(join(import.meta.dirname, 'samples/0.1.0'), dataDir, {
    recursive: true,
  });
  new Sqlite(sqliteFile(dataDir)).exec(statements).close();
  const server = await startServer({dataDir});
  onTestFinished(server.remove);
  return server;
};

test('an open report takes a copy of its post, and then outlives it', async () => {
  const {db} = await upgrade(`
    update reports set (userId, postId) =
      (select userId, id from posts join postPhotos on postId = id)`);
  await db.deleteFrom('posts').execute();

  expect(
    await db
      .selectFrom('reports')
      .innerJoin('reportPhotos', 'reportId', 'id')
      .selectAll()
      .execute(),
  ).toMatchObject([
    {
      postId: expect.any(String),
      displayName: 'Example Veterano',
      text: 'Veterano',
      sailTitle: 'Veterano',
    },
  ]);
});
