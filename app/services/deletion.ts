import {assertConfirmed, request} from '../client';
import {currentAccount} from '../store/currentAccount';
import {discardRecording} from './recorder';
import {eraseAccountFromPhone} from './session';

/** The same in every language. */
export const DELETION_WORD = 'DELETE';

/** The phone's copy goes only once the server has confirmed. */
export const deleteAccount = async () => {
  const reply = await request(currentAccount(), {
    method: 'DELETE',
    url: '/me',
    body: {confirm: DELETION_WORD},
  });
  assertConfirmed(reply === null);
  await discardRecording();
  await eraseAccountFromPhone();
};
