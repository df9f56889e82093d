import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('editRaces', {
  title: 'Races',
  row: 'Correct the races',
  hint: 'Move a gun, a mark or a finish, or add a race.',
  needsWind: 'Races are read against the wind. Say where it came from first.',
  setWind: 'Set the wind',
  none: 'No race was found in this sail.',
  add: 'Add a race',
  moment: 'Moment to move',
  addMark: 'Add a mark',
  removeMark: 'Remove the mark',
  findMarks: 'Find the marks',
  noMarks: 'The track shows no course from this gun.',
  notARace: 'Not a race',
  dropped: 'Not a race ({time})',
  droppedText: 'From {from} to {to} is not counted as a race.',
  undo: 'Undo changes',
});
