import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('registrations', {
  none: 'No boat has registered yet.',
  refresh: 'Check again',
  accept: 'Accept {boat}',
  decline: 'Decline {boat}',
  acceptAll:
    '{count, plural, one {Accept # waiting boat} other {Accept all # waiting boats}}',
});
