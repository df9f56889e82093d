import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('sending', {
  finished:
    'You have finished. Your position is no longer sent, and the recording carries on.',
  raceOver: 'The race is no longer live, so your position is no longer sent.',
  refused:
    'You can no longer send for this boat, so your position is no longer sent.',
  berthHidden: 'A new privacy zone hides where you stopped.',
});
