import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('editSail', {
  title: 'Edit sail',
  name: 'Title',
  remove: 'Remove {name}',

  wind: 'Wind',
  'wind.dial': 'Handle of the wind dial',
  'wind.from': 'Wind from (°)',
  'wind.estimated':
    'The track suggests about {direction}. Drag the arrow if you know better.',
  'wind.measured':
    'The instruments show {direction}. Drag the arrow if they were wrong.',
  'wind.unknown':
    'The track can’t tell. Drag the arrow to where the wind came from.',
  'wind.entered': 'Your wind is used for the whole sail.',
  'wind.speed': 'Wind speed ({unit})',
  'wind.clear': 'Clear the wind',

  track: 'Track',
  trim: 'Trim the ends',
  'trim.hint': 'The whole recording is kept, and only you can see the rest.',
  'trim.cutsStart': 'This leaves out the start at {time}.',
  'trim.keepStart': 'Keep it',
  trimmed: 'Trimmed',
  motoring: 'Motoring or towed',
  'motoring.add': 'Mark motoring or a tow',
  'motoring.hint': 'It stays out of legs, wind, averages and the top speed.',

  starts: 'Starts',
  'start.add': 'Add a start',
  'start.hint': 'Set the line and the gun to see how you started.',
});
