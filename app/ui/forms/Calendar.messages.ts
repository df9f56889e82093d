import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('calendar', {
  date: 'Date',
  timeHint: 'By this phone’s clock, as 14:05 or, to the second, 14:05:30.',
  notTime: 'Enter a time such as 14:05.',
  previous: 'Previous month',
  next: 'Next month',
});
