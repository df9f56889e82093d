import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('comments', {
  title: 'Comments',
  empty: 'No comments yet.',
  'empty.sail':
    'No comments yet. To ask about a moment, open the sail and comment from there.',
  earlier: 'Show earlier comments',
  write: 'Write a comment',
  send: 'Send',
  all: 'See all',
  pin: 'Comment on {time}',
  pinnedTo: 'Pinned to {time}',
  unpin: 'Remove the pin',
  show: 'Show {time} on the track',
  menu: 'Comment by {name}',
  delete: 'Delete this comment?',
});
