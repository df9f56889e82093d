import {parseArgs} from 'node:util';
import type {Context} from '../context';
import {photoFile} from '../media/files';
import {closeReports, reportedPhotoIds} from '../reports/queries';
import {DATA_OPTION, withServerData} from './operator';

/** On one line, and with nothing in it that a terminal would obey. */
const quoted = (text: string) =>
  JSON.stringify(text).replace(/[\p{Cc}\p{Bidi_C}]/gu, '\ufffd');

const list = async ({db, config}: Context) => {
  const reports = await db
    .selectFrom('reports')
    .selectAll()
    .orderBy('createdAt')
    .execute();
  for (const report of reports) {
    const photoIds = await reportedPhotoIds(db, report.id);
    const lines = [
      `Report ${report.id}: ${report.reason}, ${report.createdAt}`,
      `  from    ${report.reporterId} ${quoted(report.note)}`,
      `  sailor  ${report.userId} ${quoted(report.displayName)}`,
      report.text !== null &&
        `  ${report.commentId ? `comment ${report.commentId}` : `post    ${report.postId}`} ${quoted(report.text)}`,
      report.sailTitle !== null &&
        `  sail    ${report.sailId} ${quoted(report.sailTitle)}`,
      ...photoIds.map(photoId => `  photo   ${photoFile(config, photoId)}`),
    ];
    console.log(`${lines.filter(Boolean).join('\n')}\n`);
  }
  console.log(`Open reports: ${reports.length}`);
};

const dismiss = async (ctx: Context, id: string) => {
  if ((await closeReports(ctx, {id})) === 0) {
    throw new Error(`There is no open report ${id}.`);
  }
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
