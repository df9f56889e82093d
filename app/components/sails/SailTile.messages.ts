import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('sailTile', {
  tacks: '{count, plural, one {# tack} other {# tacks}}',
  hidden: 'Track hidden for privacy',
  races: '{count, plural, one {# race} other {# races}}',
});
