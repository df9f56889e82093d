import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('sailorSearch', {
  title: 'Find sailors',
});
