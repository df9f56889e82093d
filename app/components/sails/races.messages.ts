import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('sailRaces', {
  race: 'Race {number}',
  leg: '{kind, select, beat {Beat} run {Run} other {Reach}} {number}',
  mark: 'Mark {number}',
  start: 'Start',
  finish: 'Finish',
});
