import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('inbox', {
  title: 'Inbox',
  bell: '{count, plural, =0 {Inbox} other {Inbox, # unread}}',
  new: 'New',
  earlier: 'Earlier',
  decline: 'Decline',
  empty: 'Cheers, comments and new followers show up here.',
  settings: 'Notifications',
  'settings.hint':
    'What you turn off reaches neither the inbox nor your phone.',
  'kind.cheer': 'Cheers',
  'kind.comment': 'Comments',
  'kind.follow': 'New followers',
  'kind.request': 'Follow requests',
  'kind.crew': 'Being added to a crew',
  'kind.entry': 'Registrations accepted or declined',
  'kind.results': 'Results published',
  'kind.nearby': 'Who sailed the same water',
});
