import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('boats', {
  boat: 'Boat',
  chosen: 'Boat: {name}',
  none: 'No boat',
  former: 'A former boat',
  checklistProgress: '{done, number} of {count, number} done',
});
