import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('race', {
  'status.scheduled': 'Scheduled',
  'status.live': 'Live',
  'status.finished': 'Finished',
  'status.official': 'Official',
  'registration.pending': 'Waiting to be accepted',
  'registration.accepted': 'Accepted',
  'registration.withdrawn': 'Withdrawn',
  'code.DNF': 'Did not finish',
  'code.DNS': 'Did not start',
  'code.OCS': 'Over the line at the start',

  event: 'Event',
  noEvent: 'No event',

  course: 'Course',
  start: 'Start',
  finish: 'Finish',

  onTheWater: 'Standings on the water, with no handicap',
  official: 'Official results',
  noSignal: 'No signal',
  positionPrivate: 'Position private',
  retired: 'Retired',
  finished: 'Finished',
  toMark: 'To mark {number}',
  toFinish: 'To the finish',
  behind: '{distance} behind',
  unnumbered: 'No sail number',
  formerEntry: 'Former competitor',

  'banner.sending': 'Sending your position to {event}',
  'banner.connecting':
    'Connecting to {event}. Positions are sent once the phone is in range.',
  'banner.boatInUse':
    'Another phone is sending for this boat. This one takes over if it falls silent.',
  'banner.privacyPending':
    'Nothing is sent to {event} until your privacy change has reached the server.',
  'banner.heldBack':
    'You may be near a berth, so {event} gets your position once you have sailed on.',
  'banner.paused': 'Nothing is sent to {event} while the recording is paused.',
  'berth.hidden': 'A new privacy zone hides where your boat lay.',
  'berth.show': 'Show',
  'berth.title': 'Show this place?',
  'berth.message':
    'The zone is removed. Any signed-in viewer will see this exact place, live and in the replay.',
  leave: 'Leave race',
  retire: 'Retire',
  'retire.hint':
    'The boat goes to the foot of the standings. The recording carries on.',
  stopSending: 'Only stop sending',
  'stopSending.hint':
    'Another phone aboard can take over. The recording carries on.',
  'retire.untold':
    'Sending has stopped, but the server could not be reached. Tell the race committee that you have retired.',

  join: 'Join as boat',
  'join.which': 'Which boat are you on?',
  'join.title': 'Send your position?',
  'join.message':
    'This starts recording and sends your position every 5 seconds. Any signed-in viewer will see the boat, live and in the replay, whatever visibility you give the sail.',
  'join.messageInZone':
    'This starts recording and sends your position every 5 seconds. Any signed-in viewer will see the boat, live and in the replay, whatever visibility you give the sail.\n\nPart of the course lies in your privacy zone. There the boat shows as “position private”, but others still see when it rounds a mark or finishes.',
  'join.confirm': 'Join',
  'join.noLocation':
    'Sailtrack needs your precise location to join a race. Allow it on the Sail tab.',
  'join.unsaved': 'Save or discard your last recording on the Sail tab first.',
});
