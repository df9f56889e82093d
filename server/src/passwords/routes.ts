import {
  passwordResetSchema,
  type ResetRequest,
  resetRequestSchema,
} from '@sailtrack/core/api/accounts';
import {noContentSchema} from '@sailtrack/core/api/common';
import {HOUR_MS} from '@sailtrack/core/time';
import {createTransport} from 'nodemailer';
import {findUserByEmail} from '../accounts/queries';
import type {Context} from '../context';
import {ApiError} from '../errors';
import {createLimit, perMinute} from '../http/rateLimit';
import type {Routes} from '../http/types';
import {resetMail} from './resetMail';
import {issueResetLink, resetPassword} from './resets';

const MAILS_AN_HOUR = 5;

const mailResetLink = async (ctx: Context, {email, language}: ResetRequest) => {
  const {db, config} = ctx;
  const user = await findUserByEmail(db, email);
  if (user) {
    const link = await issueResetLink(ctx, user.id, HOUR_MS);
    await createTransport(config.mail.smtpUrl).sendMail({
      from: config.mail.from,
      to: {name: '', address: email},
      ...resetMail(user.language ?? language ?? 'en', link),
    });
  }
};

export const passwordRoutes: Routes = async app => {
  const {ctx} = app;
  const config = {public: true, ...perMinute(60)};
  const mailsSent = createLimit({points: MAILS_AN_HOUR, duration: 3600});

  app.post('/auth/forgot-password', {
    config,
    schema: {
      summary: 'Mail a reset link, if the address has an account',
      body: resetRequestSchema,
      response: {204: noContentSchema},
    },
    handler: async ({body, log}, reply) => {
      if (!ctx.config.mail.smtpUrl) {
        throw new ApiError(
          'mail_not_set_up',
          'This server sends no mail. Ask its operator.',
        );
      }
      await mailsSent.take(body.email);
      // Not awaited, so that the time taken does not tell whether the account exists.
      mailResetLink(ctx, body).catch(err => log.error({err}, 'mail_not_sent'));
      reply.code(204);
    },
  });

  app.post('/auth/reset-password', {
    config,
    schema: {
      summary: "Set a new password with a link's token, and end every session",
      body: passwordResetSchema,
      response: {204: noContentSchema},
    },
    handler: async ({body}, reply) => {
      await resetPassword(ctx.db, body.token, body.password);
      reply.code(204);
    },
  });
};
