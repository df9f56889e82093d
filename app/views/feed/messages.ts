import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('feed', {
  title: 'Feed',
  compose: 'New post',
  search: 'Find sailors',
  empty: 'Follow sailors to see their sails',
  quiet: 'The sailors you follow have not posted yet',
  suggestions: 'Sailors you may know',
  together:
    '{count, plural, one {# sailor} other {# sailors}} on the same water',
  compare: 'Compare',
  'requests.one': '{name} asks to follow you.',
  'requests.several': '{name} and others ask to follow you.',
  'requests.open': 'Answer',
});
