import {z} from 'zod';
import {distanceM} from '../geo';
import {
  EVENT_STATUSES,
  MAX_COURSE_MARKS,
  MAX_ELAPSED_S,
  MAX_EVENT_BOATS,
  MAX_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_LINE_LENGTH_M,
  REGISTRATION_STATUSES,
  RESULT_CODES,
} from '../limits';
import {sailorSchema} from './accounts';
import {
  idSchema,
  latLonSchema,
  lineSchema,
  pageQuerySchema,
  requiredTextSchema,
  textSchema,
  timeSchema,
} from './common';

export const newClubSchema = z.object({
  name: requiredTextSchema(MAX_NAME_LENGTH),
});

export const clubSearchSchema = pageQuerySchema.extend({
  q: textSchema(MAX_NAME_LENGTH).optional(),
});

export const clubSchema = z.object({
  id: z.string(),
  name: z.string(),
  adminIds: z.array(z.string()),
});
export type Club = z.infer<typeof clubSchema>;

export const clubPageSchema = clubSchema.extend({
  admins: z.array(sailorSchema),
});
export type ClubPage = z.infer<typeof clubPageSchema>;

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

export const newRegistrationSchema = z.object({boatId: idSchema});

export const registrationChangesSchema = z
  .object({status: z.enum(REGISTRATION_STATUSES), retired: z.boolean()})
  .partial();
export type RegistrationChanges = z.infer<typeof registrationChangesSchema>;

export const registrationSchema = z.object({
  eventId: z.string(),
  boatId: z.string(),
  /** Who registered it; `null` once that account is deleted. */
  userId: z.string().nullable(),
  status: z.enum(REGISTRATION_STATUSES),
  boatName: z.string(),
  className: z.string(),
  sailNumber: z.string(),
  ownerName: z.string(),
  /** Whether any position of it is stored. */
  tracked: z.boolean(),
});
export type Registration = z.infer<typeof registrationSchema>;

/** An event with what the caller has to do with it. */
export const myEventSchema = eventSchema.extend({
  isAdmin: z.boolean(),
  /** Of the boats that the caller owns or crews. */
  myRegistrations: z.array(registrationSchema),
});
export type MyEvent = z.infer<typeof myEventSchema>;

const newResultSchema = z.object({
  boatId: idSchema,
  place: z
    .int()
    .min(1)
    .max(MAX_EVENT_BOATS + 1),
  /** Standings give finishes to the millisecond; results are in whole seconds. */
  elapsedS: z
    .number()
    .min(0)
    .max(MAX_ELAPSED_S)
    .overwrite(Math.round)
    .nullish(),
  code: z.enum(RESULT_CODES).nullish(),
});
export type NewResult = z.infer<typeof newResultSchema>;

export const newResultsSchema = z.object({
  results: z
    .array(newResultSchema)
    .min(1)
    .max(MAX_EVENT_BOATS)
    .refine(
      results =>
        new Set(results.map(({boatId}) => boatId)).size === results.length,
      'A boat is listed twice',
    ),
});

export const resultSchema = newResultSchema.extend({
  /** The names are `null` once the boat or its owner's account is deleted. */
  boatName: z.string().nullable(),
  sailNumber: z.string().nullable(),
  ownerName: z.string().nullable(),
});
export type Result = z.infer<typeof resultSchema>;

export const resultsSchema = z.object({results: z.array(resultSchema)});
