import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('sail', {
  nothingVisible: 'This sail has no track to show.',
  allHidden:
    'This sail lies wholly inside a privacy zone, so its track and figures are not shown.',
  'delete.title': 'Delete this sail?',
  'delete.message':
    '“{title}” and its posts will be gone for good, on all your devices.',
  distance: 'Distance',
  duration: 'Time',
  topSpeed: 'Top speed',
  tacks: 'Tacks',
  port: 'Port',
  starboard: 'Starboard',
  clock: 'At',
  sog: 'SOG',
  cog: 'COG',
  vmg: 'VMG',
});
