import {scopedMessages} from '../i18n/scopedMessages';

export const messages = scopedMessages('navigation', {
  sail: 'Sail',
  chart: 'Chart',
  feed: 'Feed',
  clubs: 'Clubs',
  profile: 'Profile',
  crashed: 'This screen could not be shown. Your sails are safe.',
  openElsewhere: 'Sailtrack is open in another tab of this browser.',
  useHere: 'Use it here',
});
