import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('boatPicker', {
  boat: 'Boat',
  chosen: 'Boat: {name}',
  none: 'No boat',
  former: 'A boat that you have left',
});
