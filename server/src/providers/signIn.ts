import {PROVIDERS, type ProviderSignIn} from '@sailtrack/core/api/accounts';
import {MAX_NAME_LENGTH} from '@sailtrack/core/limits';
import {createUser, NEUTRAL_NAME} from '../accounts/queries';
import type {Config} from '../config';
import type {Context} from '../context';
import type {Db} from '../database';
import {ApiError} from '../errors';
import {createAppleVerifier} from './apple';
import {createFacebookVerifier} from './facebook';
import {createGoogleVerifier} from './google';
import type {Identity} from './identityToken';

export const providersSetUp = (config: Config) =>
  PROVIDERS.filter(provider => config[provider].clientIds.length > 0);

/** An account is found by provider and subject alone. Nothing verifies an email address here. */
const userIdFor = (
  db: Db,
  {provider, displayName}: ProviderSignIn,
  {subject, clientId, name, revocationToken}: Identity,
) =>
  db.transaction().execute(async trx => {
    const known = await trx
      .updateTable('identities')
      .set(revocationToken ? {clientId, revocationToken} : {subject})
      .where('provider', '=', provider)
      .where('subject', '=', subject)
      .returning('userId')
      .executeTakeFirst();
    if (known) {
      return known.userId;
    }
    const userId = await createUser(trx, {
      displayName:
        displayName || name?.slice(0, MAX_NAME_LENGTH) || NEUTRAL_NAME,
    });
    await trx
      .insertInto('identities')
      .values({provider, subject, userId, clientId, revocationToken})
      .execute();
    return userId;
  });

/** Gives the function that checks a provider's token and returns its user's id. */
export const createProviderSignIn = ({db, config}: Context) => {
  const verifiers = {
    apple: createAppleVerifier(config.apple),
    google: createGoogleVerifier(config.google),
    facebook: createFacebookVerifier(config.facebook),
  };
  return async (signIn: ProviderSignIn) => {
    if (!providersSetUp(config).includes(signIn.provider)) {
      throw new ApiError(
        'provider_not_set_up',
        `This server has no sign-in with ${signIn.provider}.`,
      );
    }
    return userIdFor(db, signIn, await verifiers[signIn.provider](signIn));
  };
};
