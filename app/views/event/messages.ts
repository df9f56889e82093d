import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('event', {
  noCourse: 'The course has not been set yet.',
  shortened: 'Shortened at mark {number}',
  live: 'Live race',
  replay: 'Replay',
  results: 'Results',
  link: 'Watch in a browser',

  shareLink: 'Share the link',
  myBoats: 'My registration',
  register: 'Register',
  registerAnother: 'Register another boat',
  whichBoat: 'Which boat?',
  noBoats:
    'Add a boat in your Profile first, or ask its owner to add you as crew.',
  noBoatLeft: 'All your boats are already registered.',
  openProfile: 'Open Profile',
  withdraw: 'Withdraw',
  'withdraw.title': 'Withdraw {boat}?',
  'withdraw.message':
    'You can register again, and the club will have to accept the boat again.',
  removeTrack: 'Remove my track',
  'removeTrack.title': 'Remove your track from the replay?',
  'removeTrack.message':
    'No one will see where {boat} sailed. Its place in the standings and your own saved sail stay. This can’t be undone.',
  'removeTrack.confirm': 'Remove',
  'removeTrack.done': 'Your track is no longer in the replay.',

  officer: 'Race officer',
  control: 'Race control',
  registrations: 'Registrations',
  edit: 'Edit event',
  publish: 'Publish results',
  correct: 'Correct results',
  cancel: 'Cancel event',
  'cancel.title': 'Cancel this event?',
  'cancel.message': 'It leaves the calendar, with all its registrations.',
  'cancel.keep': 'Keep it',
});
