import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('sync', {
  phoneOnly: 'On this phone',
  local: 'Waiting to upload',
  uploading: 'Uploading',
  synced: 'Synced',
  failed: 'Not uploaded',
  offline: 'You are offline. What you see may be out of date.',
  savedCopy:
    'The server can’t be reached. This is how it was on {savedAt, date, medium} at {savedAt, time, short}.',
});
