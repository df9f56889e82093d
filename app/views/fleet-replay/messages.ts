import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('fleetReplay', {
  none: 'There are no tracks to replay.',
});
