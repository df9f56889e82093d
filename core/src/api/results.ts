import {z} from 'zod';
import {MAX_ELAPSED_S, MAX_EVENT_BOATS, RESULT_CODES} from '../limits';
import {idSchema} from './common';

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
