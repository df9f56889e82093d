import {z} from 'zod';
import {MAX_NAME_LENGTH} from '../limits';
import {sailorSchema} from './accounts';
import {pageQuerySchema, requiredTextSchema, textSchema} from './common';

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
