import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('disclaimer', {
  tagline: 'Record a sail.\nLearn from every tack.',
  accept: 'I understand',
});
