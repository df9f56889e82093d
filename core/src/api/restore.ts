import {z} from 'zod';

export const holdSchema = z
  .object({
    backedUpAt: z.string(),
    sails: z.number(),
    posts: z.number(),
    liveTracks: z.number(),
    followers: z.number(),
  })
  .describe(
    'After a restore: what others would get, and how many follow, once the account is released',
  );
export type Hold = z.infer<typeof holdSchema>;

export const holdReplySchema = z.object({hold: holdSchema.nullable()});

export const checkpointRequestSchema = z.object({
  checkpoint: z.string().nullish().describe("The last answer's"),
  complete: z
    .boolean()
    .default(true)
    .describe('`false` if a change has been confirmed since that answer'),
});
export type CheckpointRequest = z.input<typeof checkpointRequestSchema>;

export const checkpointReplySchema = holdReplySchema.extend({
  checkpoint: z
    .string()
    .describe(
      'To be kept, unread, in place of the last. It is empty during a hold',
    ),
});
export type CheckpointReply = z.infer<typeof checkpointReplySchema>;
