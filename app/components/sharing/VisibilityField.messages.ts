import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('visibility', {
  label: 'Who can see it',
  public: 'Public',
  followers: 'Followers',
  private: 'Private',
  'public.hint': 'Any signed-in sailor can see this sail.',
  'followers.hint': 'Only sailors who follow you can see this sail.',
  'private.hint': 'Only you can see this sail.',
  withoutAccount: 'Only you. Sign in to share your sails.',
});
