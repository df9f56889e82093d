import {normalizeIP} from '@fastify/rate-limit';
import type {EmailSignIn} from '@sailtrack/core/api/accounts';
import {createUser, findUserByEmail} from '../accounts/queries';
import type {Context} from '../context';
import {ApiError} from '../errors';
import {createLimit} from '../http/rateLimit';
import {hashPassword, isRightPassword} from '../passwords/hashing';

/** Gives the function that registers a user, or checks a password, and returns the user's id. */
export const createEmailSignIn = ({db, config}: Context) => {
  // The tight limit is by network address too, so that a stranger's guesses don't lock the owner out.
  const fromOneAddress = createLimit({points: 10, duration: 15 * 60});
  const fromAnywhere = createLimit({points: 100, duration: 3600});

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
      await fromOneAddress.take(guesser);
      await fromAnywhere.take(email);
    }
    if (!(await isRightPassword(password, user?.passwordHash)) || !user) {
      throw new ApiError('bad_credentials', 'Wrong email or password.');
    }
    await fromOneAddress.reset(guesser);
    await fromAnywhere.reset(email);
    return user.id;
  };
};
