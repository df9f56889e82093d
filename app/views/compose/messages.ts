import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('compose', {
  'title.new': 'New post',
  'title.edit': 'Edit post',
  submit: 'Post',
  type: 'Kind of post',
  text: 'Text',
  'text.placeholder': 'How was it out there?',
  empty: 'Write something, or add a photo or a sail.',
  photos: 'Photos',
  'photos.hint': 'Up to {max}. Their location tags are removed.',
  'photos.leftOut':
    'A post holds {max} photos, so {count, plural, one {the last one was} other {the last # were}} left out.',
  'photos.add': 'Add photos',
  'photos.remove': 'Remove photo {number}',
  sail: 'Sail',
  'sail.none': 'No sail',
  'audience.private':
    'This sail is private, so no one else will see this post. You can change that here.',
  'audience.onlyYou': 'Only you can see this post. You can share it here.',
  'audience.public': 'Any signed-in sailor can see this post.',
  'audience.followers': 'Only sailors who follow you can see this post.',
  rules:
    'By posting, you agree to keep it free of abuse, spam and explicit content. Posts can be reported and removed.',
});
