import {hash, verify} from '@node-rs/argon2';

// Keyboards differ in how they spell an accented letter, hence `normalize`.

export const hashPassword = (password: string) => hash(password.normalize());

/** Takes as long for an account that does not exist as for one that does. */
export const isRightPassword = (
  password: string,
  passwordHash?: string | null,
) =>
  passwordHash
    ? verify(passwordHash, password.normalize())
    : hashPassword(password).then(() => false);
