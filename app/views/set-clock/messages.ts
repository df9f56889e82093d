import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('setClock', {
  title: 'When it began',
  hint: 'Give the date and time at which the track begins, by the clocks where it was sailed. Every other time moves with it.',
  time: 'Local time',
  'time.hint': 'As 14:05 or, to the second, 14:05:30.',
  rollover: 'An old GPS can be 1,024 weeks behind.',
  'rollover.add': 'Add them',
  future: 'That time has not come yet.',
  section: 'Clock',
  row: 'Correct the date or time',
  begins: 'The track begins on {time}',
});
