import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('sailTitle', {
  morning: 'Morning sail',
  afternoon: 'Afternoon sail',
  evening: 'Evening sail',
  night: 'Night sail',
  sample: 'Sample race off Cascais',
});
