import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('push', {
  channel: 'Reminders and news',
  eventSoon: 'The start is at {time}.',
  accepted: 'The registration of {boat} has been accepted.',
  follower: '{name} now follows you',
});
