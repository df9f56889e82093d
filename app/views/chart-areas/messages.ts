import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('chartAreas', {
  title: 'Offline charts',
  picker: 'Area to save',
  save: 'Save this area',
  extent: '{width} × {height}',
  hint: '{extent}, down to harbour scale.',
  tooLarge: 'This area is too large. Zoom in to save it.',
  offline: 'Saving an area needs a connection.',
  none: 'No areas saved yet. Move the chart to where you sail, and save it before you cast off.',
  position:
    '{latDeg}°{latMin}′{north, select, true {N} other {S}} {lonDeg}°{lonMin}′{east, select, true {E} other {W}}',
  kilobytes: '{size} kB',
  megabytes: '{size} MB',
  saved: '{extent} · {size} · saved {date}',
  saving: 'Saving: {progress, number, percent} · {size}',
  stalled:
    'Stopped at {progress, number, percent}. Check the connection and the free space.',
  delete: 'Delete {name}',
  deleteTitle: 'Delete this area?',
  deleteMessage: 'You will need a connection to save it again.',
});
