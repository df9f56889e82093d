import {randomUUID} from 'node:crypto';
import {noContentSchema} from '@sailtrack/core/api/common';
import {type NewReport, newReportSchema} from '@sailtrack/core/api/social';
import {isoNow} from '@sailtrack/core/time';
import {lockUser} from '../accounts/queries';
import type {Db} from '../database';
import {orNotFound} from '../errors';
import {perMinute} from '../http/rateLimit';
import type {Routes} from '../http/types';
import {visiblePosts} from '../posts/selection';

/** A second report of the same thing replaces the first. Blocking someone does not stop their report. */
const fileReport = (db: Db, reporterId: string, report: NewReport) =>
  db.transaction().execute(async trx => {
    const {userId, postId} = report;
    await lockUser(trx, userId);
    if (postId) {
      orNotFound(
        await visiblePosts(trx, reporterId)
          .where('posts.id', '=', postId)
          .where('posts.userId', '=', userId)
          .executeTakeFirst(),
      );
    }
    await trx
      .deleteFrom('reports')
      .where(({and}) => and({reporterId, userId, postId: postId ?? null}))
      .execute();
    await trx
      .insertInto('reports')
      .values({...report, id: randomUUID(), reporterId, createdAt: isoNow()})
      .execute();
  });

export const reportRoutes: Routes = async app => {
  app.post(
    '/reports',
    {
      config: perMinute(20),
      schema: {
        summary: 'Report a sailor or a post to the operator',
        body: newReportSchema,
        response: {204: noContentSchema},
      },
    },
    async ({viewer, body}, reply) => {
      await fileReport(app.ctx.db, viewer.id, body);
      reply.code(204);
    },
  );
};
