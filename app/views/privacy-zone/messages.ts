import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('privacy', {
  section: 'Privacy',
  zone: 'Privacy zone',
  zones: 'Privacy zones',
  count: '{count, plural, =0 {Not set} one {# zone} other {# zones}}',
  home: 'Home port',
  add: 'Add a zone',
  name: 'Name',
  about:
    'Keep a zone wherever your boat lies, up to {max}. Only you see this list.',
  full: 'You have all {max} zones. Remove one to add another.',
  zoomIn: 'Tap near your harbour to zoom in on it.',
  unplaced: 'Place the zone on the chart first.',
  unseen:
    'Check on the chart that the circle covers your berth, then save again.',
  'zone.hint': 'Hide where your boat lies in everything you share',
  'zone.none': 'Not set',
  approval: 'Approve new followers',
  'approval.hint': 'Sailors must ask before they can follow you.',
  matching: 'Meet other boats on my water',
  'matching.hint':
    'Sailors who also switch this on are shown your public sails from the same water and time as theirs, and you are shown theirs.',
  chart: 'Chart of the privacy zone',
  centre: 'Centre of the zone',
  pick: 'Tap the chart at your berth to place the zone.',
  fromSail: 'Centre it where my last sail began',
  fromGps: 'Centre it where I am now',
  radius: 'Radius',
  smaller: 'Smaller zone',
  larger: 'Larger zone',
  preview: 'Tap to move the zone. Only you see the dotted parts.',
  explanation:
    'No one else sees your tracks inside the zone, in old sails or new. The cut falls a little outside your circle and off its centre, so the loose ends don’t point to your berth.',
  'moved.title': 'What about the old place?',
  'moved.keep': 'Keep it hidden',
  'moved.keep.hint': 'It becomes a zone of its own.',
  'moved.show': 'Stop hiding it',
  'moved.name': '{name} (former)',
  remove: 'Remove the zone',
  'remove.title': 'Remove the zone “{name}”?',
  'remove.message':
    'Every sail that you have shared will show exactly where it went there.',
  'remove.confirm': 'Remove',
});
