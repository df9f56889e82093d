import type {Sailor} from '@sailtrack/core/api/accounts';
import type {MyEvent} from '@sailtrack/core/api/events';
import {HOUR_MS} from '@sailtrack/core/time';
import {format} from 'date-fns/format';
import type {Note, Reminder} from '../../device/notifications.types';
import {translate} from '../../locale/text';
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

export const acceptedNotes = (events: MyEvent[]): Note[] =>
  events.flatMap(({id, name, myRegistrations}) =>
    myRegistrations
      .filter(({status}) => status === 'accepted')
      .map(({boatId, boatName}) => ({
        id: `accepted ${id} ${boatId}`,
        title: name,
        body: translate(messages.accepted, {boat: boatName}),
        path: `events/${id}`,
      })),
  );

export const followerNotes = (followers: Sailor[]): Note[] =>
  followers.map(({id, displayName}) => ({
    id: `follower ${id}`,
    title: translate(messages.follower, {name: displayName}),
    path: `sailors/${id}`,
  }));
