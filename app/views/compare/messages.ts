import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('compare', {
  title: 'Compare',
  none: 'There are no tracks to compare.',
  you: 'You',
});
