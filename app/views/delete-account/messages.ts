import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('deleteAccount', {
  title: 'Delete account',
  goes: 'This deletes the account {account} at once, with its sails, posts, photos, boats and follows, from the server and from this phone. Sails that are not yet uploaded go too. It can’t be undone.',
  stays:
    'Other sailors keep their own sails on your boats. Official race results stay, without your name.',
  exportFirst: 'Export my data first',
  word: 'Type {word} to confirm',
  'word.wrong': 'Type {word}, in capitals.',
  done: 'Your account has been deleted.',
});
