import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('saveSail', {
  screen: 'Save sail',
  title: 'Title',
  nothing: 'Nothing to save yet: the GPS gave no usable track.',
  carryOn: 'Carry on recording',
  discard: 'Discard sail',
  'discard.title': 'Discard this sail?',
  'discard.message': 'Its track will be gone for good.',
  'discard.confirm': 'Discard',
  trimmed:
    'Part of this track looks like a journey by road, which could lead to your door. It is left out: the sail runs from {from} to {to}.',
  untrimmed:
    'The journey by road is kept. Anyone who can see this sail will see where it leads.',
  undo: 'Undo',
  trim: 'Leave it out',
});
