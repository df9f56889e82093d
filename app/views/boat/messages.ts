import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('boat', {
  title: 'Boat',
  register: 'Register a boat',
  name: 'Name',
  className: 'Class',
  sailNumber: 'Sail number',
  'sailNumber.hint': 'Past sails keep the number that they were sailed under.',
  gone: 'You no longer own or crew this boat.',
  crew: 'Crew',
  'crew.hint':
    'Crew share the checklist and can sail under this boat. The owner’s privacy zone also cuts those sails.',
  'crew.owner': 'Owner',
  'crew.add': 'Add crew',
  'crew.addThis': 'Add',
  'crew.aboard': 'Aboard',
  'crew.remove': 'Remove {name}',
  'crew.remove.title': 'Remove {name} from the crew?',
  'crew.remove.message': 'They lose the checklist at once. Their sails stay.',
  'crew.remove.confirm': 'Remove',
  leave: 'Leave the crew',
  'leave.title': 'Leave the crew of {name}?',
  'leave.message': 'You lose the checklist. Your sails stay.',
  delete: 'Delete boat',
  'delete.title': 'Delete {name}?',
  'delete.message':
    'Its crew list, checklist and event registrations go with it. Its sails stay.',
});
