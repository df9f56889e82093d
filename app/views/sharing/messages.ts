import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('sharing', {
  post: 'Post to feed',
  zone: 'Hide where I set off',
  'zone.hint':
    'Sets a privacy zone of {radius} round the start of this sail. No one else sees any of your tracks inside it. You can move it in Settings.',
  approval: 'Approve new followers',
  'approval.hint':
    'Without this, anyone can follow you and then see this sail.',
  'followers.none': 'No one follows you yet.',
  'followers.title': 'Who follows you now',
  'followers.more': '{names} and others',
});
