import {z} from 'zod';
import type {Analysis, Side} from '../analysis';
import type {Finding} from '../debrief';
import {
  MAX_BOW_OFFSET_M,
  MAX_MARKED_RACES,
  MAX_ROUNDINGS,
  MAX_SAIL_NUMBER_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_WIND_KN,
  VISIBILITIES,
} from '../limits';
import {DAY_MS} from '../time';
import {CHANNELS, COLUMN_NAMES, type Outline, type Track} from '../track';
import {sailorSchema} from './accounts';
import {
  changedAtSchema,
  idSchema,
  lineSchema,
  orNone,
  requiredTextSchema,
  textSchema,
  timeSchema,
} from './common';

const MAX_MARKED_MOMENTS = 500;
/** From 1970, where a clock that was never set begins, to past 2099. */
const MAX_CLOCK_SHIFT_MS = 130 * 366 * DAY_MS;

const stretchSchema = z
  .object({from: timeSchema, to: timeSchema})
  .refine(({from, to}) => from <= to, 'It ends before it begins');

const sailEditsSchema = z.object({
  windFromDeg: z.number().min(0).max(360).nullable(),
  windAnswerDeg: z
    .number()
    .min(0)
    .max(360)
    .nullish()
    .describe(
      'Roughly where the wind came from: it picks one of two winds that fit the track',
    ),
  windKn: z.number().min(0).max(MAX_WIND_KN).nullish(),
  trim: stretchSchema.nullable(),
  motoring: z.array(stretchSchema).max(MAX_MARKED_MOMENTS),
  starts: z
    .array(
      z.object({
        gunAt: timeSchema,
        line: lineSchema.optional(),
        bowOffsetM: z.number().min(0).max(MAX_BOW_OFFSET_M).optional(),
      }),
    )
    .max(MAX_MARKED_MOMENTS),
  markedRaces: z
    .array(
      stretchSchema.safeExtend({
        roundings: z.array(timeSchema).max(MAX_ROUNDINGS),
        isRace: z.boolean(),
        gunEntered: z.boolean().optional(),
      }),
    )
    .max(MAX_MARKED_RACES)
    .optional()
    .describe(
      'Races as the sailor corrected them, each from its gun to its finish. They replace what the track gives for that time',
    ),
  clockShiftMs: z
    .int()
    .min(-MAX_CLOCK_SHIFT_MS)
    .max(MAX_CLOCK_SHIFT_MS)
    .optional()
    .describe(
      'Added to every time in the track, trim, motoring, starts and marked races, which the owner sends and gets unshifted',
    ),
});

const sailSettingsSchema = sailEditsSchema.extend({
  title: requiredTextSchema(MAX_TITLE_LENGTH),
  visibility: z.enum(VISIBILITIES),
  /** A boat that has gone, or that the sailor has left, is stored as `null`: the sail still uploads. */
  boatId: idSchema.nullable(),
  /** The number it was sailed under. Left out, it is the boat's present one. */
  sailNumber: textSchema(MAX_SAIL_NUMBER_LENGTH).nullable(),
  eventId: idSchema.nullable(),
});

/** The server only keeps the owner's analysis, unread, so that any release of the app can upload. */
const keptAnalysisSchema = z
  .custom<Analysis>(value => typeof value === 'object')
  .meta({type: 'object'})
  .nullable();

/** Too long to check number by number with zod: the server has a loop of its own for that. */
export const trackSchema = z
  .custom<Track>(Array.isArray)
  .meta({type: 'array'})
  .describe(
    `Segments, each of the parallel arrays ${COLUMN_NAMES.join(', ')}. t is in epoch milliseconds. The last ${CHANNELS.length} are there only where instruments gave them`,
  );

export const sailUploadSchema = sailSettingsSchema
  .partial()
  .required({title: true, visibility: true})
  .extend({
    motoring: orNone(sailEditsSchema.shape.motoring).optional(),
    starts: orNone(sailEditsSchema.shape.starts).optional(),
    track: trackSchema,
    analysis: keptAnalysisSchema.optional(),
  });
export type SailUpload = z.infer<typeof sailUploadSchema>;

/** Proof that the sail is on this server's disk. `points` counts every fix that was sent. */
export const sailReceiptSchema = z.object({id: z.string(), points: z.number()});
export type SailReceipt = z.infer<typeof sailReceiptSchema>;

export const sailChangesSchema = sailSettingsSchema.partial().extend({
  analysis: keptAnalysisSchema.optional(),
  changedAt: changedAtSchema,
});
export type SailChanges = z.infer<typeof sailChangesSchema>;

/** A race day as a tile shows it: the longest race, drawn by tack, and one line of its verdict. */
export interface Racing extends Record<Side, Outline> {
  races: number;
  line: Finding;
}

const sailSummarySchema = z.object({
  startedAt: z.string(),
  endedAt: z.string(),
  points: z.number(),
  durationS: z.number(),
  distanceNm: z.number(),
  maxSogKn: z.number(),
  tacks: z.number(),
  outline: z.custom<Outline>().describe('A thumbnail of the track'),
  racing: z
    .custom<Racing>()
    .nullish()
    .describe(
      'The count of `races`, a thumbnail of the longest by tack, and a `line` of its verdict',
    ),
});
export type SailSummary = z.infer<typeof sailSummarySchema>;

const noSummarySchema = z.object({
  startedAt: z.null(),
  endedAt: z.null(),
  points: z.null(),
  durationS: z.null(),
  distanceNm: z.null(),
  maxSogKn: z.null(),
  tacks: z.null(),
  outline: z.null(),
});
export type NoSummary = z.infer<typeof noSummarySchema>;

export const sailWith = <Shape extends z.ZodRawShape>(shape: Shape) => {
  const sail = sailSettingsSchema.extend({
    id: z.string(),
    userId: z.string(),
    onOthersBoat: z
      .boolean()
      .optional()
      .describe(
        "For the sail's owner: a boat owner's zone may cut it too, even with `boatId` gone",
      ),
  });
  return z.union([
    z.object({...sail.shape, ...sailSummarySchema.shape, ...shape}),
    z.object({...sail.shape, ...noSummarySchema.shape, ...shape}),
  ]);
};

/**
 * A sail in a list, as this viewer may see it. Where no point is visible every figure is `null`,
 * and testing one (`sail.startedAt === null`) narrows them all.
 */
export const sailSchema = sailWith({});
export type Sail = z.infer<typeof sailSchema>;

/** The owner gets every point, trimmed ones too. Others get the cut track and no analysis. */
export const sailDetailSchema = sailWith({
  owner: sailorSchema,
  track: trackSchema,
  analysis: keptAnalysisSchema,
});
export type SailDetail = z.infer<typeof sailDetailSchema>;

export const sailQuerySchema = z.object({
  as: z.literal('others').optional().describe('See your own sail as others do'),
});

export const sailUpdatesQuerySchema = z.object({
  since: z.coerce.number().min(0).default(0),
});

/** What has happened to my sails since an earlier answer's `revision`, oldest first. */
export const sailUpdatesSchema = z.object({
  sails: z.array(sailSchema),
  deletedIds: z.array(z.string()),
  idsAfterRestore: z
    .array(z.string())
    .optional()
    .describe(
      'Every sail of mine that the server has, if it was restored from a backup since then',
    ),
  revision: z.number(),
  /** Ask again at once, from `revision`. */
  more: z.boolean(),
});
export type SailUpdates = z.infer<typeof sailUpdatesSchema>;

export const seasonSchema = z.object({
  year: z.number(),
  sails: z.number(),
  distanceNm: z.number(),
  hours: z.number(),
});
export type Season = z.infer<typeof seasonSchema>;
