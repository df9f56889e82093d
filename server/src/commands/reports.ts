import {parseArgs} from 'node:util';
import type {Context} from '../context';
import {photoFile} from '../media/files';
import {DATA_OPTION, withServerData} from './operator';

/** On one line, and with nothing in it that a terminal would obey. */
const quoted = (text: string) =>
  JSON.stringify(text).replace(/[\p{Cc}\p{Bidi_C}]/gu, '\ufffd');

const list = async ({db, config}: Context) => {
  const reports = await db
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'reports.userId')
    .leftJoin('posts', 'posts.id', 'reports.postId')
    .leftJoin('sails', 'sails.id', 'posts.sailId')
    .selectAll('reports')
    .select(['users.displayName', 'posts.text', 'posts.sailId', 'sails.title'])
    .orderBy('reports.createdAt')
    .execute();
  for (const report of reports) {
    const photos = await db
      .selectFrom('postPhotos')
      .select('photoId')
      .where('postId', '=', report.postId)
      .orderBy('position')
      .execute();
    const lines = [
      `Report ${report.id}: ${report.reason}, ${report.createdAt}`,
      `  from    ${report.reporterId} ${quoted(report.note)}`,
      `  sailor  ${report.userId} ${quoted(report.displayName)}`,
      report.text !== null &&
        `  post    ${report.postId} ${quoted(report.text)}`,
      report.title !== null &&
        `  sail    ${report.sailId} ${quoted(report.title)}`,
      ...photos.map(({photoId}) => `  photo   ${photoFile(config, photoId)}`),
    ];
    console.log(`${lines.filter(Boolean).join('\n')}\n`);
  }
  console.log(`Open reports: ${reports.length}`);
};

const dismiss = async ({db}: Context, id: string) => {
  await db
    .deleteFrom('reports')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Error(`There is no open report ${id}.`));
  console.log(`Report ${id} is closed.`);
};

export const run = async (args: string[]) => {
  const {values} = parseArgs({
    args,
    options: {...DATA_OPTION, dismiss: {type: 'string'}},
  });
  await withServerData(values.data, ctx =>
    values.dismiss ? dismiss(ctx, values.dismiss) : list(ctx),
  );
};
