import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('sailTitle', {
  morning: 'Morning sail',
  afternoon: 'Afternoon sail',
  evening: 'Evening sail',
  night: 'Night sail',
  sample: 'Sample race off Cascais',
});
