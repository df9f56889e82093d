import {isoNow} from '@sailtrack/core/time';
import type {Context} from '../context';
import type {Db} from '../database';
import {ApiError} from '../errors';
import {randomToken, sha256Hex} from '../secrets';
import {hashPassword} from './hashing';

/** The link starts at the configured origin, never at a Host header, which its sender chooses. */
export const issueResetLink = async (
  {db, config}: Context,
  userId: string,
  lifeMs: number,
) => {
  const token = randomToken();
  await db
    .insertInto('passwordResets')
    .values({hash: sha256Hex(token), userId, expiresAt: isoNow(lifeMs)})
    .execute();
  return `${config.origin ?? ''}/app/reset-password?token=${token}`;
};

const spentLink = () =>
  new ApiError('invalid_reset_token', 'That link has expired or been used.');

/** Also ends every session, and every other reset link. */
export const resetPassword = async (
  db: Db,
  token: string,
  password: string,
) => {
  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async trx => {
    const {userId} = await trx
      .deleteFrom('passwordResets')
      .where('hash', '=', sha256Hex(token))
      .where('expiresAt', '>', isoNow())
      .returning('userId')
      .executeTakeFirstOrThrow(spentLink);
    await trx
      .updateTable('users')
      .set({passwordHash})
      .where('id', '=', userId)
      .execute();
    for (const table of ['sessions', 'passwordResets'] as const) {
      await trx.deleteFrom(table).where('userId', '=', userId).execute();
    }
  });
};
