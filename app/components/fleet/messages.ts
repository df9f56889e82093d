import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('company', {
  compare: 'Compare',
  comparing: 'Comparing {count, plural, one {# boat} other {# boats}}',
  myBoat: 'My boat',
  one: '{first} sailed here too',
  two: '{first} and {second} sailed here too',
  more: '{first}, {second} and {count, plural, one {# other} other {# others}} sailed here too',
});
