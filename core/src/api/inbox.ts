import {z} from 'zod';
import {MAX_UNREAD} from '../limits';
import {sailorSchema} from './accounts';
import {pageSchema, timeSchema} from './common';

const notice = z.object({
  id: z.string(),
  createdAt: z.string(),
  unread: z.boolean(),
});
const fromSailor = notice.extend({sailor: sailorSchema});
const onPost = fromSailor.extend({
  postId: z.string(),
  title: z
    .string()
    .describe("The title of the post's sail, or the start of its text"),
});
const boat = {boatId: z.string(), boatName: z.string()};
const onEvent = notice.extend({
  ...boat,
  eventId: z.string(),
  eventName: z.string(),
});

export const noticeSchema = z.discriminatedUnion('kind', [
  onPost.extend({
    kind: z.literal('cheer'),
    others: z.number().describe('How many cheered before `sailor`'),
  }),
  onPost.extend({
    kind: z.literal('comment'),
    commentId: z.string(),
    text: z.string(),
  }),
  fromSailor.extend({kind: z.enum(['follow', 'request'])}),
  fromSailor.extend({kind: z.literal('crew'), ...boat}),
  onEvent.extend({kind: z.literal('entry'), accepted: z.boolean()}),
  onEvent.extend({kind: z.literal('results')}),
  fromSailor.extend({
    kind: z.literal('nearby'),
    sailId: z.string(),
    title: z.string().describe("Of the caller's own sail"),
    otherSailId: z.string(),
  }),
]);
export type Notice = z.infer<typeof noticeSchema>;

export const inboxSchema = pageSchema(noticeSchema).extend({
  unread: z
    .number()
    .describe(`In the whole inbox, counted up to ${MAX_UNREAD}`),
});
export type Inbox = z.infer<typeof inboxSchema>;

export const inboxReadSchema = z.object({
  until: timeSchema
    .nullish()
    .describe(
      'The `createdAt` of the newest notice seen. Left out, all are read',
    ),
});
