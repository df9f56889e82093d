import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('sync', {
  phoneOnly: 'On this phone',
  local: 'Waiting to upload',
  uploading: 'Uploading',
  synced: 'Synced',
  failed: 'Not uploaded',
  privacyWaiting:
    '{count, plural, one {A privacy change has} other {# privacy changes have}} not reached the server. Others still see what they saw before.',
  held: 'The server was restored from a backup. No one sees your profile, sails or posts until you have looked them over.',
  details: 'Details',
  offline: 'You are offline. What you see may be out of date.',
  savedCopy: 'The server can’t be reached. This is how it was on {savedAt}.',
});
