import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('windPlate', {
  from: 'Wind {direction}',
  about: 'Wind about {direction}',
  windUp: 'Wind up',
  northUp: 'North up',
});
