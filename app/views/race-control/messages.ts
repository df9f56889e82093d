import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('control', {
  'about.scheduled':
    'Set the race live before the warning signal, so that boats can join.',
  'about.live':
    'Accepted boats can send their positions, and anyone signed in can watch.',
  'about.finished':
    'Boats no longer send. Publish the results when they are ready.',
  'about.official': 'The results are official. They can still be corrected.',
  setLive: 'Set the race live',
  finish: 'Finish the race',
  'finish.title': 'Finish the race?',
  'finish.message':
    'Every phone stops sending, also on boats that are still racing.',
  reopen: 'Set the race live again',

  gun: 'Gun',
  newGun: 'Set a new gun',
  newGunHint: 'After a postponement or a general recall',
  gunTime: 'Time of the gun',
  fromNow: 'Counted from the moment you tap',
  inMinutes: '{minutes, plural, =0 {Now} other {+#\u00a0min}}',

  move: 'Move a mark',
  moveHint: 'Applies from that moment',
  correct: 'Correct the course',
  correctHint: 'It was entered wrongly: applies to the whole race',
  shorten: 'Shorten the course',
  shortenAt: 'Finish at mark {number}',
  fullCourse: 'Full course',
});
