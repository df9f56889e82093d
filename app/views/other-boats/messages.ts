import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('otherBoats', {
  title: 'Compare boats',
  hint: 'Others’ tracks, from files',
  empty:
    'Pick a track file for each boat, all at once, to see who gained where. Others’ boats stay on this device, out of your season and your feed.',
  pick: 'Pick track files',
  count: '{count, plural, one {# boat} other {# boats}}',
  withMine: 'With your sail',
  edit: 'Name or delete boats',
  name: 'Boat {number}',
  menu: 'More for {name}',
  claim: 'This is my boat',
  claimed: 'It is now among your sails.',
  deleteAll: 'Delete these boats',
  'delete.title':
    '{count, plural, one {Delete this boat?} other {Delete these # boats?}}',
  'delete.message': 'The tracks go from this device. Your own sails stay.',
});
