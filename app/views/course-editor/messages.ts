import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('course', {
  start: 'Start line',
  finish: 'Finish line',
  finishAtStart: 'Without one, boats finish on the start line.',
  mark: 'Mark {number}',
  gate: 'Gate {number}',
  pin: 'Pin',
  boat: 'Committee boat',
  buoy: 'Buoy',
  firstBuoy: 'Buoy A',
  secondBuoy: 'Buoy B',
  hint: '{part}, {buoy}: tap the chart to place it.',
  pickHint: 'Choose a buoy below to move it.',
  incomplete:
    'Place every buoy, with the ends of a line or gate at least {length} apart.',
  here: 'At my position',
  noFix: 'There is no GPS position yet. Try again in a moment.',
  addMark: 'Add mark',
  addGate: 'Add gate',
  roundAgain: 'Round again',
  roundWhich: 'Which mark is rounded again?',
  remove: 'Remove {part}',
  earlier: 'Round {part} earlier',
});
