import {scopedMessages} from '../../helpers/messages';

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
