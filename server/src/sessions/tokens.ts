import {randomUUID} from 'node:crypto';
import {DAY_MS, isoNow, SECOND_MS} from '@sailtrack/core/time';
import type {Context} from '../context';
import type {Db} from '../database';
import {prepared} from '../database/prepared';
import {ApiError} from '../errors';
import {randomToken, sha256Hex} from '../secrets';

/** Counted from the last refresh, and long enough for a boat laid up all winter. */
export const SESSION_LIFE_MS = 365 * DAY_MS;

export interface SessionTokens {
  userId: string;
  token: string;
  refreshToken: string;
}

const issueToken = async ({db, config}: Context, sessionId: string) => {
  const token = randomToken();
  await db
    .insertInto('sessionTokens')
    .values({
      hash: sha256Hex(token),
      sessionId,
      expiresAt: isoNow(config.tokenTtlS * SECOND_MS),
    })
    .execute();
  return token;
};

export const startSession = async (
  ctx: Context,
  userId: string,
): Promise<SessionTokens> => {
  const id = randomUUID();
  const refreshToken = randomToken();
  await ctx.db
    .insertInto('sessions')
    .values({
      id,
      userId,
      refreshHash: sha256Hex(refreshToken),
      expiresAt: isoNow(SESSION_LIFE_MS),
    })
    .execute();
  return {userId, refreshToken, token: await issueToken(ctx, id)};
};

export const markSessionsDeleted = (trx: Db, userId: string) =>
  trx
    .insertInto('deletedSessions')
    .columns(['refreshHash', 'expiresAt'])
    .expression(
      trx
        .selectFrom('sessions')
        .select(['refreshHash', 'expiresAt'])
        .where('userId', '=', userId),
    )
    .execute();

const refusal = async (db: Db, hashes: string[]) =>
  (await db
    .selectFrom('deletedSessions')
    .select('expiresAt')
    .where('refreshHash', 'in', hashes)
    .executeTakeFirst())
    ? new ApiError('account_deleted', 'The account has been deleted.')
    : new ApiError('unauthorized', 'The session has ended. Sign in again.');

/**
 * A refresh token always has the same successor, and works until that successor is used. So a
 * refresh whose reply was lost can be repeated, and a repeat that arrives late does no harm.
 */
export const refreshSession = async (
  ctx: Context,
  presented: string,
): Promise<SessionTokens> => {
  const refreshToken = ctx.sign('refresh', presented);
  const refreshHash = sha256Hex(refreshToken);
  const hashes = [sha256Hex(presented), refreshHash];
  const session = await ctx.db
    .updateTable('sessions')
    .set({refreshHash, expiresAt: isoNow(SESSION_LIFE_MS)})
    .where('refreshHash', 'in', hashes)
    .where('expiresAt', '>', isoNow())
    .returning(['id', 'userId'])
    .executeTakeFirst();
  if (!session) {
    throw await refusal(ctx.db, hashes);
  }
  const token = await issueToken(ctx, session.id);
  return {userId: session.userId, refreshToken, token};
};

export const endSession = ({db, sign}: Context, refreshToken: string) =>
  db
    .deleteFrom('sessions')
    .where(
      'refreshHash',
      'in',
      [refreshToken, sign('refresh', refreshToken)].map(sha256Hex),
    )
    .execute();

const readSession = prepared((db, tokenHash: string, now: string) =>
  db
    .selectFrom('sessionTokens')
    .innerJoin('sessions', 'sessions.id', 'sessionTokens.sessionId')
    .select(['sessions.id', 'sessions.userId'])
    .where('sessionTokens.hash', '=', tokenHash)
    .where('sessionTokens.expiresAt', '>', now),
);

export const sessionForToken = async (db: Db, token: string) =>
  (await readSession(db, sha256Hex(token), isoNow())).at(0);
