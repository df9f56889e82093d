import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('privacy', {
  section: 'Privacy',
  zone: 'Privacy zone',
  'zone.hint': 'Hides your home port in everything you share',
  'zone.none': 'Not set',
  approval: 'Approve new followers',
  'approval.hint': 'Sailors must ask before they can follow you.',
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
  remove: 'Remove the zone',
  'remove.title': 'Remove your privacy zone?',
  'remove.message':
    'Every sail that you have shared will show exactly where it began and ended.',
  'remove.confirm': 'Remove',
});
