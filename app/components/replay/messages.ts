import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('replay', {
  chart: 'Chart of the replay',
  time: 'Time',
  play: 'Play',
  pause: 'Pause',
  rate: 'Replay speed',
  showAll: 'Show the whole course',
  earlier: '{name}: earlier',
  later: '{name}: later',
});
