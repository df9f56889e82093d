import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('results', {
  none: 'No results have been published yet.',
  seeStandings: 'See the standings',
});
