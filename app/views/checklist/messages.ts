import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('checklist', {
  title: 'Checklist',
  of: 'Checklist of {name}',
  empty: 'Add what to check or bring. Everyone aboard sees this list.',
  refused: 'Only the boat’s owner and crew can open its checklist.',
  newItem: 'New item',
  add: 'Add',
  tickedBy: 'Ticked by {name}',
  delete: 'Delete {item}',
  'delete.title': 'Delete this item for everyone aboard?',
});
