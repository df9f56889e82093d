import {normalizeIP} from '@fastify/rate-limit';
import type {EmailSignIn} from '@sailtrack/core/api/accounts';
import {HOUR_MS, MINUTE_MS} from '@sailtrack/core/time';
import {createUser, findUserByEmail} from '../accounts/queries';
import type {Context} from '../context';
import {ApiError} from '../errors';
import {createThrottle} from '../http/throttle';
import {hashPassword, isRightPassword} from '../passwords/hashing';

/** Gives the function that registers a user, or checks a password, and returns the user's id. */
export const createEmailSignIn = ({db, config}: Context) => {
  // The tight limit is by network address too, so that a stranger's guesses don't lock the owner out.
  const fromOneAddress = createThrottle(10, 15 * MINUTE_MS);
  const fromAnywhere = createThrottle(100, HOUR_MS);

  return async (
    {email, password, create, displayName = ''}: EmailSignIn,
    ip: string,
  ) => {
    if (create) {
      const passwordHash = await hashPassword(password);
      return createUser(db, {email, passwordHash, displayName});
    }
    const guesser = `${normalizeIP(ip)} ${email}`;
    const user = await findUserByEmail(db, email);
    if (config.rateLimit) {
      fromOneAddress.attempt(guesser);
      fromAnywhere.attempt(email);
    }
    if (!(await isRightPassword(password, user?.passwordHash)) || !user) {
      throw new ApiError('bad_credentials', 'Wrong email or password.');
    }
    fromOneAddress.forgive(guesser);
    fromAnywhere.forgive(email);
    return user.id;
  };
};
