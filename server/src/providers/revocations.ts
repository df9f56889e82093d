import {DAY_MS, isoNow} from '@sailtrack/core/time';
import type {Context} from '../context';
import type {Db} from '../database';
import {revokeAppleToken} from './apple';

const GIVE_UP_AFTER_MS = 30 * DAY_MS;

/** Keeps an account's Apple tokens past its deletion, until Apple confirms their end. */
export const queueRevocations = async (trx: Db, userId: string) => {
  await trx
    .insertInto('appleRevocations')
    .columns(['token', 'clientId', 'expiresAt'])
    .expression(
      trx
        .selectFrom('identities')
        .select(({val}) => [
          'revocationToken',
          'clientId',
          val(isoNow(GIVE_UP_AFTER_MS)).as('expiresAt'),
        ])
        .where('userId', '=', userId)
        .where('revocationToken', 'is not', null),
    )
    .execute();
};

export const sendRevocations = async ({db, config}: Context) => {
  const queued = await db.selectFrom('appleRevocations').selectAll().execute();
  await Promise.all(
    queued.map(async ({token, clientId}) => {
      await revokeAppleToken(config.apple, clientId, token);
      await db
        .deleteFrom('appleRevocations')
        .where('token', '=', token)
        .execute();
    }),
  );
};
