import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('posts', {
  'type.photo': 'Photo',
  'type.training': 'Training',
  'type.race': 'Race',
  justNow: 'just now',
  minutesAgo: '{minutes} min ago',
  hoursAgo: '{hours} h ago',
  daysAgo: '{days, plural, one {# day ago} other {# days ago}}',
  menu: 'More about this post',
  menuTitle: 'Post by {name}',
  photo: 'Photo {number} of {count}',
  more: 'Read more',
  'audience.private': 'Only you',
  'audience.followers': 'Followers',
  'delete.title': 'Delete this post?',
  'delete.keepsSail': 'The sail itself is kept.',
});
