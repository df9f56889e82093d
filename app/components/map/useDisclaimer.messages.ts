import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('notForNavigation', {
  title: 'Not for navigation',
  body: 'Sailtrack does not replace official charts or navigation equipment. Its chart may be wrong or out of date, and a phone can lose its position or its power. The skipper stays responsible for the boat and its crew.',
});
