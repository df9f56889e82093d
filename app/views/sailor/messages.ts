import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('sailor', {
  title: 'Sailor',
  menu: 'More about this sailor',
  boats: 'Boats',
  show: 'Show',
  sails: 'Sails',
  posts: 'Posts',
  'sails.empty': 'No sails to show.',
  'posts.empty': 'No posts to show.',
});
