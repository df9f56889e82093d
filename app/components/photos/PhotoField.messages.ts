import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('photoField', {
  photo: 'Photo',
  add: 'Add a photo',
  change: 'Change photo',
  remove: 'Remove photo',
});
