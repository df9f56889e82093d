import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('pickStretch', {
  hint: 'Drag either end along the speed trace.',
  from: 'From',
  to: 'To',
});
