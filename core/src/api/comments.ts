import {z} from 'zod';
import {MAX_COMMENT_LENGTH} from '../limits';
import {sailorSchema} from './accounts';
import {
  pageQuerySchema,
  pageSchema,
  requiredTextSchema,
  timeSchema,
} from './common';

export const newCommentSchema = z.object({
  text: requiredTextSchema(MAX_COMMENT_LENGTH),
  at: timeSchema
    .nullish()
    .describe(
      "A moment of the post's sail. One that the caller cannot see is dropped",
    ),
});
export type NewComment = z.infer<typeof newCommentSchema>;

export const commentSchema = z.object({
  id: z.string(),
  postId: z.string(),
  userId: z.string(),
  author: sailorSchema,
  text: z.string(),
  at: z
    .string()
    .nullable()
    .describe('`null` also where the caller may not see that moment'),
  createdAt: z.string(),
});
export type Comment = z.infer<typeof commentSchema>;

export const commentsQuerySchema = pageQuerySchema.extend({
  first: z.enum(['oldest', 'newest']).default('oldest'),
});

export const sailCommentsSchema = pageSchema(commentSchema).extend({
  post: z
    .object({id: z.string(), commentsOff: z.boolean()})
    .nullable()
    .describe("The sail's latest post that the caller may see"),
});
export type SailComments = z.infer<typeof sailCommentsSchema>;
