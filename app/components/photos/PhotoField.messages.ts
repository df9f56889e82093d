import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('photoField', {
  photo: 'Photo',
  add: 'Add a photo',
  change: 'Change photo',
  remove: 'Remove photo',
});
