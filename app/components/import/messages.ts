import {TRACK_FILE_MESSAGES} from '@sailtrack/core/formats';
import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('import', {
  reading: 'Reading {name}: {share, number, percent}',
  analysing: 'Analysing {name}',
  failed: 'Could not import {name}',
  added: '{count, plural, one {# sail imported.} other {# sails imported.}}',
  addedAndTrimmed:
    '{count, plural, one {# sail imported.} other {# sails imported.}} A journey by road was trimmed off; Edit brings it back.',
  skipped:
    '{count, plural, one {# file was left out} other {# files were left out}}',
  unreadable: 'It could not be opened.',
  'mine.question': 'Which boat is yours?',
  'mine.none': 'None of them',
  'mine.hint':
    'Others’ boats stay on this device, out of your season and your feed.',
  'clock.question': 'When did this sail begin, in local time?',
  'clock.noZone.other': 'The file names no time zone. Its times are local.',
  'clock.noZone.written': 'Its times are UTC.',
  'clock.rollover.other': 'An old GPS can be 1,024 weeks behind.',
  'clock.rollover.written': 'As the file has it.',
  'clock.unset': 'This file has no true date',
  'clock.unset.why':
    'The device’s clock was not set. Say when the sail began, and the rest follows.',
  'clock.unset.give': 'Give the date',
  known:
    '{count, plural, one {You already have this sail.} other {You already have these # sails.}}',
});

export const trackFileMessages = scopedMessages(
  'trackFile',
  TRACK_FILE_MESSAGES,
);
