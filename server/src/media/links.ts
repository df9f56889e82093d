import {MINUTE_MS} from '@sailtrack/core/time';
import {isSameSecret, type Signer} from '../secrets';

/** A link lasts one to two of these, and stays the same for one, so that phones can cache its photo. */
const LINK_PERIOD_MS = 30 * MINUTE_MS;

/** An image is fetched with no token, so its link says for whom it was made. */
interface Pass {
  viewer: string;
  expires: number;
}

const signature = (sign: Signer, id: string, {viewer, expires}: Pass) =>
  sign('photo', `${id}:${viewer}:${expires}`);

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
