import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('signInPrompt', {
  text: 'Sign in to sail with others',
  signIn: 'Sign in',
});
