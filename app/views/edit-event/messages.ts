import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('editEvent', {
  name: 'Event name',
  gun: 'Start time',
  setCourse: 'Set the course',
  courseSummary:
    '{hasLine, select, true {Start line} other {No start line}}, {marks, plural, =0 {no marks} one {# mark} other {# marks}}',
});
