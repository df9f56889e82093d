import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('pickStretch', {
  hint: 'Drag either end along the speed trace.',
  from: 'From',
  to: 'To',
});
