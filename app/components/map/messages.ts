import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('map', {
  name: 'Chart',
  unavailableOffline: 'Chart unavailable offline',
  unavailable: 'Chart unavailable: the server is not answering',
  scale: 'Scale: {length}',
});
