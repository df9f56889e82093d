import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('sailorSearch', {
  title: 'Find sailors',
  name: 'Search by name',
  noMatch: 'No sailor is called “{name}”. Try a part of the name.',
  alone: 'No one else has joined this server yet.',
});
