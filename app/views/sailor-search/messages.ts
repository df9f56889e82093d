import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('sailorSearch', {
  title: 'Find sailors',
});
