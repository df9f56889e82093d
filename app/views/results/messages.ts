import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('results', {
  none: 'No results have been published yet.',
  seeStandings: 'See the standings',
});
