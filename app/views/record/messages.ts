import {TRACK_FILE_MESSAGES} from '@sailtrack/core/formats';
import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('record', {
  record: 'Record',
  promise: 'Works with the screen locked and no signal.',
  promiseInBrowser: 'In a browser, keep this tab in front.',
  'why.title': 'Sailtrack needs your location',
  'why.message':
    'It draws your track from the GPS, from Record until Stop, also while the screen is locked. A sail stays private unless you share it.',
  'why.confirm': 'Continue',

  pause: 'Pause',
  resume: 'Resume',
  stop: 'Stop',
  time: 'Time',
  distance: 'Distance',
  sog: 'Speed (SOG)',
  cog: 'Course (COG)',
  trackSoFar: 'Your track so far',
  waitingForGps: 'Waiting for the GPS. It needs a clear view of the sky.',
  interrupted:
    'The phone closed Sailtrack while it was recording. Your track up to then is safe: resume it, or stop and save.',
  keptForAccount:
    'This recording is kept on the phone. To save it, sign in to the account that began it.',
  'gps.searching': 'No GPS signal',
  'gps.poor': 'GPS too weak to record',
  'gps.accuracy': 'GPS ±{accuracy}',

  mySails: 'My sails',
  empty: 'No sails yet. Record one, or bring a track from another device.',
  trySample: 'Try a sample sail',
  sample: 'Simulated sample',

  import: 'Import a track',
  'import.reading': 'Reading {name}: {share, number, percent}',
  'import.analysing': 'Analysing {name}',
  'import.failed': 'Could not import {name}',
  'import.added':
    '{count, plural, one {# sail imported.} other {# sails imported.}}',
  'import.addedAndTrimmed':
    '{count, plural, one {# sail imported.} other {# sails imported.}} A journey by road was trimmed off; Edit brings it back.',
  'import.skipped':
    '{count, plural, one {# file in the archive was left out} other {# files in the archive were left out}}',
  'clock.question': 'When did this sail begin, in local time?',
  'clock.noZone.other': 'The file names no time zone. Its times are local.',
  'clock.noZone.written': 'Its times are UTC.',
  'clock.rollover.other': 'An old GPS can be 1,024 weeks behind.',
  'clock.rollover.written': 'As the file has it.',
  'clock.unset': 'This file has no true date',
  'clock.unset.why':
    'The device’s clock was not set. Say when the sail began, and the rest follows.',
  'clock.unset.give': 'Give the date',
  'import.known':
    '{count, plural, one {You already have this sail.} other {You already have these # sails.}}',
});

export const trackFileMessages = scopedMessages(
  'trackFile',
  TRACK_FILE_MESSAGES,
);
