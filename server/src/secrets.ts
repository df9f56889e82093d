import {
  createHash,
  createHmac,
  randomBytes,
  randomInt,
  timingSafeEqual,
} from 'node:crypto';
import type {Db} from './database';

export const randomToken = () => randomBytes(32).toString('base64url');

/** As `Math.random`, but unpredictable. */
export const secretRandom = () => randomInt(2 ** 47) / 2 ** 47;

export const sha256Hex = (text: string) =>
  createHash('sha256').update(text).digest('hex');

/** In a time that does not tell how much of a guess was right. */
export const isSameSecret = (given: string, expected: string) =>
  timingSafeEqual(
    Buffer.from(sha256Hex(given)),
    Buffer.from(sha256Hex(expected)),
  );

/** A signature made for one purpose is worthless for another. */
export type Signer = (purpose: string, text: string) => string;

/** The key is drawn on first start and kept in the database, where every process finds it. */
export const loadSigner = async (db: Db): Promise<Signer> => {
  await db
    .insertInto('secrets')
    .values({name: 'signing', value: randomToken()})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const {value: key} = await db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', 'signing')
    .executeTakeFirstOrThrow();
  return (purpose, text) =>
    createHmac('sha256', key).update(`${purpose}:${text}`).digest('base64url');
};
