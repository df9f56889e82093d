import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('profile', {
  edit: 'Edit profile',
  name: 'Name',
  'name.hint': 'Other sailors see your name and photo.',
  noBoats: 'Register your boat to add crew and a checklist.',
  noPosts: 'Share a photo, a training session or a race.',
  post: 'Write a post',
});
