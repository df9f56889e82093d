import {timingSafeEqual} from 'node:crypto';
import {MINUTE_MS} from '@sailtrack/core/geo';
import type {Signer} from '../secrets';

/** A link lasts one to two of these, and stays the same for one, so that phones can cache its photo. */
const LINK_PERIOD_MS = 30 * MINUTE_MS;

const signature = (sign: Signer, id: string, expires: number) =>
  sign('photo', `${id}:${expires}`);

export const photoLink = (sign: Signer, id: string) => {
  const expires =
    (Math.floor(Date.now() / LINK_PERIOD_MS) + 2) * LINK_PERIOD_MS;
  return `/media/${id}.jpg?expires=${expires}&signature=${signature(sign, id, expires)}`;
};

export const isLiveLink = (
  sign: Signer,
  id: string,
  link: {expires: number; signature: string},
) => {
  const expected = Buffer.from(signature(sign, id, link.expires));
  const given = Buffer.from(link.signature);
  return (
    link.expires > Date.now() &&
    given.length === expected.length &&
    timingSafeEqual(given, expected)
  );
};

export const photoIdInLink = (link: string) =>
  link.match(/\/media\/([\da-f-]{36})\.jpg/)?.[1];
