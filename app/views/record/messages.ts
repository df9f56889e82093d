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
});
