import type {MyEvent} from '@sailtrack/core/api/events';
import type {Notice} from '@sailtrack/core/api/inbox';
import {HOUR_MS} from '@sailtrack/core/time';
import {format} from 'date-fns/format';
import type {Note, Reminder} from '../../device/notifications.types';
import {type Translate, translate} from '../../locale/text';
import {messages} from './messages';

// A note's id names the fact that it tells, so the same fact is never told twice.

const REMINDER_LEAD_MS = HOUR_MS;

const isToCome = ({status, startsAt}: MyEvent) =>
  (status === 'scheduled' || status === 'live') &&
  Date.parse(startsAt) > Date.now();

export const startReminders = (events: MyEvent[]): Reminder[] =>
  events.filter(isToCome).map(({id, name, startsAt}) => ({
    id: `start ${id} ${startsAt}`,
    title: name,
    body: translate(messages.eventSoon, {time: format(startsAt, 'HH:mm')}),
    path: `events/${id}`,
    at: Date.parse(startsAt) - REMINDER_LEAD_MS,
  }));

/** A notice in words, for the inbox and for the phone's tray. */
export const noteOf = (notice: Notice, text: Translate = translate): Note => {
  const {id} = notice;
  const name = 'sailor' in notice ? notice.sailor.displayName : '';
  switch (notice.kind) {
    case 'cheer':
      return {
        id,
        title: text(messages.cheer, {name, others: notice.others}),
        body: notice.title,
        path: `posts/${notice.postId}`,
      };
    case 'comment':
      return {
        id,
        title: text(messages.comment, {name}),
        body: notice.text,
        path: `posts/${notice.postId}`,
      };
    case 'follow':
      return {
        id: `follower ${notice.sailor.id}`,
        title: text(messages.follower, {name}),
        path: `sailors/${notice.sailor.id}`,
      };
    case 'request':
      return {id, title: text(messages.request, {name}), path: 'inbox'};
    case 'crew':
      return {
        id,
        title: text(messages.crew, {name}),
        body: notice.boatName,
        path: `boats/${notice.boatId}`,
      };
    case 'entry': {
      const decision = notice.accepted ? 'accepted' : 'declined';
      return {
        id: `${decision} ${notice.eventId} ${notice.boatId}`,
        title: notice.eventName,
        body: text(messages[decision], {boat: notice.boatName}),
        path: `events/${notice.eventId}`,
      };
    }
    case 'nearby':
      return {
        id,
        title: text(messages.nearby, {name}),
        body: notice.title,
        path: `compare/${notice.sailId},${notice.otherSailId}`,
      };
    case 'results':
      return {
        id,
        title: notice.eventName,
        body: text(messages.results),
        path: `events/${notice.eventId}/results`,
      };
  }
};
