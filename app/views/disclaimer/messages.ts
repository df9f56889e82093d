import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('disclaimer', {
  tagline: 'Record a sail.\nLearn from every tack.',
  accept: 'I understand',
});
