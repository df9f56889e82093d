import {MINUTE_MS} from '@sailtrack/core/time';
import {LRUCache} from 'lru-cache';
import {isSameSecret, type Signer} from '../secrets';

/** A link lasts one to two of these, and stays the same for one, so that phones can cache its photo. */
const LINK_PERIOD_MS = 30 * MINUTE_MS;

/** An image is fetched with no token, so its link says for whom it was made. */
interface Pass {
  viewer: string;
  expires: number;
}

/** A feed page holds dozens of links, and its reader asks for it again at every return. */
const signatures = new LRUCache<string, string, Signer>({
  max: 10_000,
  memoMethod: (text, _, {context: sign}) => sign('photo', text),
});

const signature = (sign: Signer, id: string, {viewer, expires}: Pass) =>
  signatures.memo(`${id}:${viewer}:${expires}`, {context: sign});

export const photoLink = (sign: Signer, id: string, viewer: string) => {
  const expires =
    (Math.floor(Date.now() / LINK_PERIOD_MS) + 2) * LINK_PERIOD_MS;
  return `/media/${id}.jpg?expires=${expires}&viewer=${viewer}&signature=${signature(sign, id, {viewer, expires})}`;
};

export const isValidLink = (
  sign: Signer,
  id: string,
  link: Pass & {signature: string},
) =>
  link.expires > Date.now() &&
  isSameSecret(link.signature, signature(sign, id, link));

export const photoIdInLink = (link: string) =>
  link.match(/\/media\/([\da-f-]{36})\.jpg/)?.[1];
