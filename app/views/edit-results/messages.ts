import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('editResults', {
  prefilled:
    'Filled in from the standings on the water, with no handicap. Check each boat against the finish sheet.',
  noBoats: 'No boat has been accepted for this event.',
  place: 'Place',
  tie: 'Tied with the boat above',
  elapsed: 'Elapsed time',
  notElapsed: 'Enter a time such as 42:10 or 1:02:10.',
  code: 'Code',
  noCode: 'None',
  untracked: 'Not tracked',
  notSeenFinishing: 'Not seen to finish',
  publish: 'Publish',
  checkTimes: 'Some elapsed times can’t be read. They are marked above.',
});
