import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('boatPicker', {
  boat: 'Boat',
  chosen: 'Boat: {name}',
  none: 'No boat',
  former: 'A former boat',
});
