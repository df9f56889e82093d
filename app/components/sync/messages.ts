import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('sync', {
  phoneOnly: 'On this phone',
  local: 'Waiting to upload',
  uploading: 'Uploading',
  synced: 'Uploaded',
  failed: 'Not uploaded',
  savedCopy:
    'Offline. This is how it was on {savedAt, date, medium} at {savedAt, time, short}.',
});
