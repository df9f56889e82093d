import type {
  CheckpointReply,
  CheckpointRequest,
  Hold,
} from '@sailtrack/core/api/restore';
import {type Account, assertConfirmed, request} from '../client';
import {
  fileExists,
  readJson,
  removePath,
  writeJson,
  writeText,
} from '../device/files';
import {defineFormat} from '../device/formats';
import {withLock} from '../helpers/lock';
import {currentAccount, isCurrent} from '../store/currentAccount';
import {selectOutbox} from '../store/outbox';
import {keepReply, requestAndKeep, selectReply} from '../store/replies';
import {type RootState, store} from '../store/store';

// A checkpoint is the server's sealed note of what the account hides. The phone keeps the latest,
// through sign-outs too, and a server that has been restored from a backup hides it all again.

export const CHECKPOINT_URL = '/me/checkpoint';
const HOLD_URL = '/me/hold';

const FORMAT = defineFormat<CheckpointRequest>();

const fileOf = ({folder}: Account) => `${folder}/checkpoint.json`;

/** It is there while the server has confirmed a change that the checkpoint lacks. */
const markOf = ({folder}: Account) => `${folder}/checkpoint-behind`;

let changesConfirmed = 0;

/** On a full disk the checkpoint goes instead: with none, a restored account stays hidden. */
export const noteCheckpointBehind = (account: Account) => {
  changesConfirmed++;
  return writeText(markOf(account), '').catch(() =>
    removePath(fileOf(account)),
  );
};

/**
 * Before a new session is used. A restore ends every session, so it may have lost a change that an
 * earlier one made, and then the checkpoint must not vouch for the account.
 */
export const distrustCheckpointIfBehind = async (account: Account) => {
  const kept =
    (await fileExists(markOf(account))) &&
    (await readJson(fileOf(account), FORMAT));
  if (kept) {
    await writeJson(fileOf(account), FORMAT, {...kept, complete: false}).catch(
      () => removePath(fileOf(account)),
    );
  }
};

/** Trades the checkpoint for a new one. What still waits in the outbox may hide more than it says. */
export const renewCheckpoint = (account: Account) =>
  withLock('checkpoint', async () => {
    const changesBefore = changesConfirmed;
    const kept = await readJson(fileOf(account), FORMAT);
    const body: CheckpointRequest = {
      checkpoint: kept?.checkpoint,
      complete: !!kept?.complete && selectOutbox(store.getState()).length === 0,
    };
    const {checkpoint, hold} = await request<CheckpointReply>(account, {
      method: 'POST',
      url: CHECKPOINT_URL,
      body,
      // Putting back thousands of sails takes the server a while.
      slow: true,
    });
    assertConfirmed(typeof checkpoint === 'string');
    if (!isCurrent(account)) {
      return;
    }
    await keepReply(account, {url: HOLD_URL}, {hold});
    // A held account gets none. The old one no longer vouches, but would serve a second restore.
    await writeJson(fileOf(account), FORMAT, {
      checkpoint: checkpoint || kept?.checkpoint,
      complete: !!checkpoint,
    });
    if (changesConfirmed === changesBefore) {
      await removePath(markOf(account));
    }
  });

/** What of mine the server shows to no one since a restore; `null` when nothing is held. */
export const selectHold = (state: RootState) =>
  selectReply<{hold: Hold | null}>(state, HOLD_URL)?.hold ?? null;

/** Another of my phones may have ended it. */
export const refreshHold = async (account: Account) =>
  selectHold(store.getState()) && requestAndKeep(account, {url: HOLD_URL});

/** Not through the outbox, where it could wait until after another restore. */
export const releaseHold = async () => {
  const account = currentAccount();
  const call = {method: 'DELETE', url: HOLD_URL} as const;
  assertConfirmed((await request(account, call)) === null);
  await keepReply(account, {url: HOLD_URL}, {hold: null});
};
