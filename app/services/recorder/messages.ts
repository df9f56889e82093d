import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('recording', {
  recording: 'Recording',
  paused: 'Paused',
  stopped: 'Not saved yet',
  strip: '{status}. Course {course}, speed {speed}, distance {distance}.',
  diskFull:
    'The phone’s storage is full. What was recorded is safe, but free some space now or the rest may be lost.',
  writeFailed:
    'Sailtrack can’t write to the phone’s storage. What was recorded is safe, but the rest may be lost if the app closes.',
});
