import {z} from 'zod';
import {RESULT_CODES} from '../limits';
import {idSchema, latLonSchema, timeSchema} from './common';
import type {ErrorCode} from './errors';
import {eventSchema, type RaceEvent} from './events';
import {type Result, resultSchema} from './results';
import {trackSchema} from './sails';

const FASTEST_KN = 200;

const joinSchema = z.object({
  type: z.literal('join'),
  token: z.string().max(2048),
  eventId: idSchema,
  /** From a phone that only sends: it gets `boat` messages in place of the whole fleet. */
  sendingFor: idSchema.optional(),
});

const positionSchema = latLonSchema.extend({
  type: z.literal('position'),
  eventId: idSchema,
  boatId: idSchema,
  /** ISO 8601, or epoch milliseconds as in a track. */
  t: z.union([
    timeSchema.transform(time => Date.parse(time)),
    z.number().min(0).transform(Math.round),
  ]),
  sogKn: z.number().min(0).max(FASTEST_KN).nullable().default(null),
  cogDeg: z.number().min(0).max(360).nullable().default(null),
});
export type Position = z.output<typeof positionSchema>;

export const clientMessageSchema = z.discriminatedUnion('type', [
  joinSchema,
  positionSchema,
]);
export type ClientMessage = z.input<typeof clientMessageSchema>;

/** While its position is private, a boat has no time, position, speed or course, and never `noSignal`. */
export interface FleetBoat {
  boatId: string;
  sailNumber: string;
  t: string | null;
  lat: number | null;
  lon: number | null;
  sogKn: number | null;
  cogDeg: number | null;
  noSignal: boolean;
  positionPrivate?: true;
}

const standingSchema = z.object({
  boatId: z.string(),
  place: z.number(),
  marksRounded: z.number(),
  finishedAt: z.string().optional(),
  retired: z.boolean().optional(),
  /** In official results only. */
  code: z.enum(RESULT_CODES).optional(),
});
export type LiveStanding = z.infer<typeof standingSchema>;

export const standingsSchema = z.object({
  standings: z.array(standingSchema),
  official: z.boolean(),
});
export type Standings = z.infer<typeof standingsSchema>;

export type ServerMessage =
  | {type: 'joined'}
  | {type: 'event'; event: RaceEvent}
  | {type: 'fleet'; boats: FleetBoat[]}
  | {type: 'standings'; standings: LiveStanding[]}
  | {type: 'official'; results: Result[]}
  | {type: 'boat'; t: string | null; standing: LiveStanding}
  | {type: 'error'; code: ErrorCode; message: string};

const replayBoatSchema = z.object({
  boatId: z.string(),
  sailNumber: z.string(),
  track: trackSchema,
  roundedAt: z.array(z.string()),
  finishedAt: z.string().nullable(),
  retired: z.boolean(),
  /** Each runs from one visible fix to the next; `null` is the start or end of the race. */
  privateSpans: z.array(
    z.object({from: z.number().nullable(), to: z.number().nullable()}),
  ),
});
export type ReplayBoat = z.infer<typeof replayBoatSchema>;

export const replaySchema = z.object({
  event: eventSchema,
  boats: z.array(replayBoatSchema),
  /** Once they are official. */
  results: z.array(resultSchema).nullable(),
});
export type RaceReplay = z.infer<typeof replaySchema>;
