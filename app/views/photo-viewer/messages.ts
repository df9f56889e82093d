import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('photoViewer', {
  title: 'Photo',
  previous: 'Previous photo',
  next: 'Next photo',
});
