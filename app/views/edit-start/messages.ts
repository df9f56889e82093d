import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('editStart', {
  title: 'Line and gun',
  end: 'End of the line',
  pin: 'Pin',
  boat: 'Boat end',
  'hint.pin':
    'Set the gun. If you know the line, tap the chart where the pin lay.',
  'hint.boat': 'Tap the chart where the committee boat lay.',
  gun: 'Gun',
  taken: 'There is already a start here. Move the gun to the next race.',
});
