import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('fleetReplay', {
  none: 'There are no tracks to replay.',
});
