import {z} from 'zod';
import {
  MAX_NAME_LENGTH,
  MAX_POST_PHOTOS,
  MAX_POST_TEXT_LENGTH,
  MAX_REPORT_NOTE_LENGTH,
  POST_TYPES,
  REPORT_REASONS,
  VISIBILITIES,
} from '../limits';
import {sailorSchema} from './accounts';
import {
  changedAtSchema,
  idSchema,
  orNone,
  pageQuerySchema,
  textSchema,
} from './common';
import {photoUrlSchema} from './media';
import {sailSchema, seasonSchema} from './sails';

/** Whether the caller follows a sailor. `pending` waits for that sailor's approval. */
export const followSchema = z.object({
  follow: z.enum(['none', 'pending', 'accepted']),
});
export type Follow = z.infer<typeof followSchema>;

export const listedSailorSchema = sailorSchema.extend({
  ...followSchema.shape,
  approveFollowers: z.boolean(),
});
export type ListedSailor = z.infer<typeof listedSailorSchema>;

/** How the caller knows of a sailor, the closest first. */
export const TIES = ['crew', 'raced', 'entered', 'friendOfFriend'] as const;
export type Tie = (typeof TIES)[number];

/** With what tells namesakes apart. */
export const foundSailorSchema = listedSailorSchema.extend({
  followsMe: z.boolean(),
  tie: z.enum(TIES).nullable(),
  boat: z
    .object({className: z.string(), sailNumber: z.string()})
    .nullable()
    .describe('Of their own boats, the one searched for, or else the newest'),
});
export type FoundSailor = z.infer<typeof foundSailorSchema>;

export const profileSchema = listedSailorSchema.extend({
  followsMe: z.boolean(),
  followerCount: z.number(),
  followingCount: z.number(),
  season: seasonSchema.describe('The latest of `seasons`, or an empty one'),
  seasons: z
    .array(seasonSchema)
    .describe('Each year with a sail that the caller may see, newest first'),
});
export type Profile = z.infer<typeof profileSchema>;
export type BareProfile = Omit<Profile, 'season' | 'seasons'>;

export const profileQuerySchema = z.object({
  seasons: z
    .stringbool()
    .default(true)
    .describe(
      '`false` leaves out the seasons, which can take a while after a change of zone',
    ),
});

export const sailorSearchSchema = pageQuerySchema.extend({
  q: textSchema(MAX_NAME_LENGTH).default(''),
});

/** A whole post. Sent again under the same id, it is an edit. */
export const postUploadSchema = z
  .object({
    type: z.enum(POST_TYPES),
    text: textSchema(MAX_POST_TEXT_LENGTH).default(''),
    photoUrls: orNone(z.array(photoUrlSchema).max(MAX_POST_PHOTOS)),
    sailId: idSchema.nullable().default(null),
    visibility: z
      .enum(VISIBILITIES)
      .nullish()
      .describe(
        "At most its sail's. Left out, a new post takes that, and an edited one is never widened",
      ),
    changedAt: changedAtSchema,
  })
  .refine(
    ({text, photoUrls, sailId}) => text || photoUrls.length > 0 || sailId,
    'A post needs text, a photo or a sail',
  );
export type PostUpload = z.infer<typeof postUploadSchema>;

export const postSchema = z.object({
  id: z.string(),
  userId: z.string(),
  author: sailorSchema,
  type: z.enum(POST_TYPES),
  text: z.string(),
  photoUrls: z.array(photoUrlSchema),
  sailId: z.string().nullable(),
  sail: sailSchema.nullable(),
  visibility: z.enum(VISIBILITIES),
  createdAt: z.string(),
  cheers: z.number(),
  cheered: z.boolean(),
  cheerers: z.array(sailorSchema).describe('The latest few, the caller aside'),
  comments: z.number(),
  commentsOff: z.boolean(),
});
export type Post = z.infer<typeof postSchema>;

export const postChangesSchema = z.object({
  commentsOff: z.boolean(),
  changedAt: changedAtSchema,
});
export type PostChanges = z.infer<typeof postChangesSchema>;

/** About a sailor or, with `postId`, about one of that sailor's posts; with `commentId`, comments. */
export const newReportSchema = z.object({
  userId: idSchema,
  postId: idSchema.optional(),
  commentId: idSchema.optional(),
  reason: z.enum(REPORT_REASONS),
  note: textSchema(MAX_REPORT_NOTE_LENGTH).default(''),
});
export type NewReport = z.infer<typeof newReportSchema>;
