import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('live', {
  chart: 'The fleet',
  reconnecting: 'The connection is lost. Reconnecting…',
  'none.scheduled':
    'The race is not live yet. Boats will appear here by themselves.',
  'none.live': 'No boat has joined yet. They will appear here by themselves.',
  'none.finished': 'No boat was tracked in this race.',
  toGun: 'Gun in {time}',
  silentBoat: '{sailNumber}, no signal',
});
