import {scopedMessages} from '../i18n/scopedMessages';

/** Words that many screens share. */
export const common = scopedMessages('common', {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  edit: 'Edit',
  loading: 'Loading',
  ok: 'OK',
  retry: 'Retry',
  save: 'Save',
});
