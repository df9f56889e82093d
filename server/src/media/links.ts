import {timingSafeEqual} from 'node:crypto';
import {MINUTE_MS} from '@sailtrack/core/time';
import {LRUCache} from 'lru-cache';
import type {Signer} from '../secrets';

/** A link lasts one to two of these, and stays the same for one, so that phones can cache its photo. */
const LINK_PERIOD_MS = 30 * MINUTE_MS;

/** A feed page holds dozens of links, and many readers get the same ones. */
const signatures = new LRUCache<string, string, Signer>({
  max: 10_000,
  memoMethod: (text, _, {context: sign}) => sign('photo', text),
});

const signature = (sign: Signer, id: string, expires: number) =>
  signatures.memo(`${id}:${expires}`, {context: sign});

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
