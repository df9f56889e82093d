import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('photos', {
  covered: 'Tap to show the photo',
  missing: 'The photo could not be loaded',
});
