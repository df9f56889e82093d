import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('gps', {
  recordingTitle: 'Recording your sail',
  recordingText: 'Recording carries on with the screen locked.',
  watchingTitle: 'Showing your position',
  watchingText: 'Nothing is being recorded.',
});
