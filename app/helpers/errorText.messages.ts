import {scopedMessages} from './messages';

/** Keyed by an error's `code`. */
export const messages = scopedMessages('error', {
  unknown: 'Something went wrong. Try again.',
});
