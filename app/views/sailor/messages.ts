import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('sailor', {
  title: 'Sailor',
  menu: 'More about this sailor',
  followers: '{count, plural, one {# follower} other {# followers}}',
  following: '{count, number} following',
  followsMe: 'Follows you',
  season: 'Season {year}',
  'season.earlier': 'Earlier season',
  'season.later': 'Later season',
  'season.sails': 'Sails',
  'season.distance': 'Distance',
  'season.hours': 'Hours',
  boats: 'Boats',
  show: 'Show',
  sails: 'Sails',
  posts: 'Posts',
  'sails.empty': 'No sails to show.',
  'posts.empty': 'No posts to show.',
});
