import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('photoViewer', {
  title: 'Photo',
  previous: 'Previous photo',
  next: 'Next photo',
});
