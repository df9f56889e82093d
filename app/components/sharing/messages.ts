import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('sharing', {
  post: 'Post to feed',
  zone: 'Hide where I set off',
  'zone.hint':
    'Sets a privacy zone of {radius} round the start of this sail. No one else sees any of your tracks inside it. You can move it in Settings.',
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
