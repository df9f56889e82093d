import {z} from 'zod';
import {REGISTRATION_STATUSES} from '../limits';
import {idSchema} from './common';

export const newRegistrationSchema = z.object({boatId: idSchema});

export const registrationChangesSchema = z
  .object({status: z.enum(REGISTRATION_STATUSES), retired: z.boolean()})
  .partial();
export type RegistrationChanges = z.infer<typeof registrationChangesSchema>;

export const registrationSchema = z.object({
  eventId: z.string(),
  boatId: z.string(),
  /** Who registered it; `null` once that account is deleted. */
  userId: z.string().nullable(),
  status: z.enum(REGISTRATION_STATUSES),
  boatName: z.string(),
  className: z.string(),
  sailNumber: z.string(),
  ownerName: z.string(),
  /** Whether any position of it is stored. Before the gun, only a sender is told. */
  tracked: z.boolean(),
});
export type Registration = z.infer<typeof registrationSchema>;
