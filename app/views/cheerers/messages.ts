import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('cheerers', {
  title: 'Cheers',
  empty: 'No cheers yet.',
});
