import {z} from 'zod';
import {sailorSchema} from './accounts';
import {sailWith} from './sails';

/** Another sailor's sail, as a list has it. Its track comes from `GET /sails/:id`. */
export const nearbySailSchema = sailWith({
  owner: sailorSchema,
  togetherS: z
    .number()
    .describe('How long the visible parts of the two sails were near'),
});
export type NearbySail = z.infer<typeof nearbySailSchema>;

/** The saved sail that stands for an entered boat, in place of its live positions. */
export const eventSailSchema = sailWith({owner: sailorSchema});
export type EventSail = z.infer<typeof eventSailSchema>;

export const eventSailsSchema = z.object({sails: z.array(eventSailSchema)});
export type EventSails = z.infer<typeof eventSailsSchema>;
