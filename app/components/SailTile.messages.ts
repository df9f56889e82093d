import {scopedMessages} from '../helpers/messages';

export const messages = scopedMessages('sailTile', {
  tacks: '{count, plural, one {# tack} other {# tacks}}',
  topSpeed: 'top {speed}',
});
