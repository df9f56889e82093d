import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('club', {
  title: 'Club',
  calendar: 'Calendar',
  upcoming: 'Upcoming',
  past: 'Past',
  'none.upcoming': 'No events are planned.',
  'none.past': 'No events have been sailed yet.',
  'show.upcoming': 'See upcoming events',
  'show.past': 'See past events',
  createEvent: 'Create event',
  admins: 'Admins',
  noAdmins: 'This club has no admin. Whoever runs the server can appoint one.',
  addAdmin: 'Add an admin',
  makeAdmin: 'Make admin',
  removeAdmin: 'Remove {name}',
  'removeAdmin.title': 'Remove {name} as an admin?',
  'removeAdmin.confirm': 'Remove',
});
