import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('forms', {
  required: 'Fill this in.',
  tooShort:
    'Use at least {min, plural, one {# character} other {# characters}}.',
  tooLong: 'Use at most {max, plural, one {# character} other {# characters}}.',
  notEmail: 'Enter a valid email address.',
  notNumber: 'Enter a number.',
  tooSmall: 'Enter {min, number} or more.',
  tooLarge: 'Enter {max, number} or less.',
  'discard.title': 'Discard your changes?',
  'discard.confirm': 'Discard',
  'discard.cancel': 'Keep editing',
});
