import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('signInPrompt', {
  text: 'Sign in to sail with others',
  signIn: 'Sign in',
});
