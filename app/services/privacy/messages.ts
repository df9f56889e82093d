import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('berthCheck', {
  zoneAdded: 'A new privacy zone hides where you were ashore in “{title}”.',
  trimmed:
    'With no room for a privacy zone, “{title}” was trimmed to hide where you were ashore.',
  madePrivate:
    'With no room for a privacy zone to hide where you were ashore, “{title}” was made private.',
});
