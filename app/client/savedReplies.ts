import {isoNow} from '@sailtrack/core/time';
import {readJson, removePath, writeJson} from '../device/files';
import {idFor} from '../helpers/id';
import {withLock} from '../helpers/lock';
import type {Account} from './account';
import {failureOf, isGone, isRefusal} from './failure';
import type {Call} from './http';
import {request} from './request';
import {isSignedIn} from './tokens';

/** A reply that came from disk, the server being out of reach, says when it was saved. */
export type Saved<Reply> = Reply & {savedAt?: string};

interface Listing {
  url: string;
  name: string;
  laterPage: boolean;
}

const MAX_SAVED_REPLIES = 200;

const folderOf = (account: Account) => `${account.folder}/replies-1`;
const fileOf = (account: Account, name: string) =>
  `${folderOf(account)}/${name}.json`;

const listingOf = ({url, params = {}}: Call): Listing => ({
  url,
  name: idFor(url + JSON.stringify(params)),
  laterPage: 'cursor' in params && Boolean(params.cursor),
});

/** Drops the replies that `isOutdated` picks, and the oldest past the limit. */
const revise = (
  account: Account,
  isOutdated: (listing: Listing) => boolean,
  added?: {listing: Listing; reply: object},
) =>
  withLock(`replies of ${account.folder}`, async () => {
    const listFile = fileOf(account, 'list');
    const listed = ((await readJson<Listing[]>(listFile)) ?? []).filter(
      ({name}) => name !== added?.listing.name,
    );
    const kept = listed
      .filter(l => !isOutdated(l))
      .slice(1 - MAX_SAVED_REPLIES);
    for (const {name} of listed.filter(listing => !kept.includes(listing))) {
      await removePath(fileOf(account, name));
    }
    await writeJson(listFile, added ? [...kept, added.listing] : kept);
    if (added) {
      await writeJson(fileOf(account, added.listing.name), added.reply);
    }
    // A copy that can't be saved, as on a full disk, must not fail the request.
  }).catch(() => {});

/** Drops the saved replies from this address and those below it. */
const forgetReplies = (account: Account, url: string) =>
  revise(account, saved => `${saved.url}/`.startsWith(`${url}/`));

export const forgetAllReplies = (account: Account) =>
  withLock(`replies of ${account.folder}`, () => removePath(folderOf(account)));

export const requestOrRecall = async (account: Account, call: Call) => {
  const listing = listingOf(call);
  try {
    const reply = await request<object>(account, call);
    if (isSignedIn(account)) {
      void revise(
        account,
        // A fresh first page outdates the rest: they may hold what has since been withdrawn.
        saved =>
          saved.url === call.url && saved.laterPage && !listing.laterPage,
        {listing, reply: {...reply, savedAt: isoNow()}},
      );
    }
    return reply;
  } catch (error) {
    if (isGone(error)) {
      await forgetReplies(account, call.url);
    }
    const saved =
      !isRefusal(failureOf(error)) &&
      (await withLock(`replies of ${account.folder}`, () =>
        readJson<object>(fileOf(account, listing.name)),
      ));
    if (!saved) {
      throw error;
    }
    return saved;
  }
};
