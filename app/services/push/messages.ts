import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('push', {
  channel: 'Reminders and news',
  eventSoon: 'The start is at {time}.',
  accepted: 'The registration of {boat} has been accepted.',
  follower: '{name} now follows you',
  declined: 'The registration of {boat} has been declined.',
  results: 'The results have been published.',
  cheer:
    '{others, plural, =0 {{name} cheered your post} one {{name} and # other cheered your post} other {{name} and # others cheered your post}}',
  comment: '{name} commented',
  request: '{name} asks to follow you',
  crew: '{name} added you to a crew',
  nearby: '{name} sailed here too',
});
