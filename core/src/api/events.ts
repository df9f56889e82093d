import {z} from 'zod';
import {distanceM} from '../geo';
import {
  EVENT_STATUSES,
  MAX_COURSE_MARKS,
  MAX_TITLE_LENGTH,
  MIN_LINE_LENGTH_M,
} from '../limits';
import {
  latLonSchema,
  lineSchema,
  pageQuerySchema,
  requiredTextSchema,
  timeSchema,
} from './common';
import {registrationSchema} from './registrations';

const raceLineSchema = lineSchema.refine(
  ({pin, boat}) => distanceM(pin, boat) >= MIN_LINE_LENGTH_M,
  'The ends of a line must be apart',
);

const markSchema = latLonSchema.extend({
  gate: z.tuple([latLonSchema, latLonSchema]).nullish(),
});

const layoutSchema = z.object({
  startLine: raceLineSchema.nullable(),
  marks: z.array(markSchema).max(MAX_COURSE_MARKS),
  finishLine: raceLineSchema.nullable(),
});

const eventSettingsSchema = layoutSchema.extend({
  name: requiredTextSchema(MAX_TITLE_LENGTH),
  startsAt: timeSchema,
  status: z.enum(EVENT_STATUSES),
  /** The index of the mark at which a shortened race ends. */
  shortenedAtMark: z.int().min(0).nullable(),
});

export const newEventSchema = eventSettingsSchema
  .omit({status: true, shortenedAtMark: true})
  .partial({startLine: true, marks: true, finishLine: true});
export type NewEvent = z.infer<typeof newEventSchema>;

export const eventChangesSchema = eventSettingsSchema.partial().extend({
  /** The course was entered wrongly: judge the whole race by the new one, not only what follows. */
  correction: z.boolean().optional(),
});
export type EventChanges = z.infer<typeof eventChangesSchema>;

export const eventSchema = eventSettingsSchema.extend({
  id: z.string(),
  clubId: z.string(),
  clubName: z.string(),
  earlierLayouts: z.array(layoutSchema.extend({until: z.string()})),
});
export type RaceEvent = z.infer<typeof eventSchema>;

export const calendarQuerySchema = pageQuerySchema.extend({
  /** Events to come, soonest first, or those that are over, latest first. Left out: all, latest first. */
  when: z.enum(['upcoming', 'past']).optional(),
});
export type CalendarQuery = z.infer<typeof calendarQuerySchema>;

/** An event with what the caller has to do with it. */
export const myEventSchema = eventSchema.extend({
  isAdmin: z.boolean(),
  /** Of the boats that the caller owns or crews. */
  myRegistrations: z.array(registrationSchema),
});
export type MyEvent = z.infer<typeof myEventSchema>;
