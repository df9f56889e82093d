import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('privacyStatus', {
  title: 'What others see',
  empty: 'Nothing is waiting. The server has all your privacy changes.',
  waiting: 'Not in force yet',
  'change.block': 'Block',
  'change.unblock': 'Unblock',
  'change.approve': 'Approve a follower',
  'change.remove': 'Remove a follower',
  'change.approval': 'Change the approval of new followers',
  'change.matching': 'Change whether you meet other boats',
  'change.zone': 'Set a privacy zone',
  'change.zoneDeletion': 'Remove a privacy zone',
  'change.visibility': 'Change who sees a sail',
  'change.trim': 'Trim a sail',
  'change.sailDeletion': 'Delete a sail',
  'change.postVisibility': 'Change who sees a post',
  'change.postDeletion': 'Delete a post',
  held: 'Hidden since a restore',
  'held.body':
    'The server is back to how it was on {backedUpAt}. What you hid, deleted or blocked after that may be back. Look these over, then show your account again.',
  raceTracks: 'Tracks in races',
  settings: 'Privacy zones and blocks',
  release: 'Show my account again',
  'release.blocked': 'The changes below must reach the server first.',
  'release.title': 'Have you looked it all over?',
  'release.message':
    'Others will see your sails, posts and tracks in races as they are set now.',
  'release.confirm': 'Show',
});
