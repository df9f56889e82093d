import {z} from 'zod';
import {userSchema} from './accounts';
import {boatSchema} from './boats';
import {photoUrlSchema} from './media';
import {sailSchema} from './sails';

/**
 * Everything held on a user. Each further key is a table, with the user's rows of it. A sail's track
 * and analysis come from `GET /sails/:id`.
 */
export const accountExportSchema = z.looseObject({
  version: z.literal(1),
  exportedAt: z.string(),
  user: userSchema,
  sails: z.array(sailSchema),
  boats: z.array(boatSchema),
  /** The links expire within the hour. */
  media: z.array(
    z.object({id: z.string(), url: photoUrlSchema, createdAt: z.string()}),
  ),
});
export type AccountExport = z.infer<typeof accountExportSchema>;
