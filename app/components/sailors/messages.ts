import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('sailors', {
  'follow.none': 'Follow',
  'follow.pending': 'Requested',
  'follow.accepted': 'Following',
  'unfollow.title': 'Stop following {name}?',
  'unfollow.message': 'To follow again, you will have to be approved again.',
  'unfollow.confirm': 'Stop following',
  remove: 'Remove follower',
  'remove.title': 'Remove {name} from your followers?',
  'remove.message':
    'They are not told. Unless you approve new followers, they can follow you again.',
  'remove.confirm': 'Remove',
  'block.confirm': 'Block',
  'block.title': 'Block {name}?',
  'block.message':
    'You will no longer follow or find each other, nor see each other’s sails and posts. Neither of you stays in the other’s crew. They are not told.',
  'block.waiting':
    'The block has not reached the server. Until it does, {name} can still see your sails.',
  'block.done': '{name} is blocked. You can undo this in Settings.',
  report: 'Report',
  'search.name': 'Search by name',
  'search.noMatch': 'No sailor is called “{name}”. Try a part of the name.',
  'search.alone': 'No one else has joined this server yet.',
  followsMe: 'Follows you',
  followers: '{count, plural, one {# follower} other {# followers}}',
  following: '{count, number} following',
  season: 'Season {year}',
  'season.earlier': 'Earlier season',
  'season.later': 'Later season',
  'season.sails': 'Sails',
  'season.distance': 'Distance',
  'season.hours': 'Hours',
});
