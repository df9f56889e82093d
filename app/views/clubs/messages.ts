import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('clubs', {
  search: 'Search clubs',
  myEvents: 'My next events',
  clubs: 'Clubs',
  none: 'There are no clubs here yet.',
  noMatch: 'No club matches “{name}”.',
  create: 'Create a club',
  name: 'Club name',
  nameHint: 'You become its admin, and can add others.',
  youAreAdmin: 'You are an admin',
});
