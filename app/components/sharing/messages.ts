import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('sharing', {
  post: 'Post to feed',
  'end.start': 'Hide where I set off',
  'end.finish': 'Hide where I came in',
  'end.both': 'Hide where I set off and came in',
  'end.stopover': 'Hide where I stopped on the way',
  'end.zone':
    'Adds {count, plural, one {a privacy zone} other {# privacy zones}} here. No one else sees any of your tracks inside. You can change that in Settings.',
  'end.trim':
    'You can have no more than {max} privacy zones, so the dotted part is trimmed off this sail instead.',
  'end.shown': 'Whoever sees this sail will see this exact place.',
  check: 'Check against the chart first',
  'check.hint':
    'With no connection, not every berth or stop can be found. Before anyone sees this sail, any that is found gets a privacy zone.',
  approval: 'Approve new followers',
  'approval.hint':
    'Without this, anyone can follow you and then see this sail.',
  asOthers: 'See as others do',
  'asOthers.cut': 'The dotted part of the track is hidden from them.',
  'asOthers.whole': 'No privacy zone hides any of this track.',
  'asOthers.public': 'This is all that other sailors get of this sail.',
  'asOthers.followers': 'This is all that your followers get of this sail.',
  'asOthers.private':
    'This sail is private. If you shared it, others would get this.',
  'asOthers.behind':
    'Your latest changes have not reached the server, so they are not shown here.',
  'followers.none': 'No one follows you yet.',
  'followers.title': 'Who follows you now',
  'followers.more': '{names} and others',
});
