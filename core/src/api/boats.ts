import {z} from 'zod';
import {
  MAX_CHECKLIST_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_SAIL_NUMBER_LENGTH,
} from '../limits';
import {sailorSchema} from './accounts';
import {
  changedAtSchema,
  idSchema,
  requiredTextSchema,
  textSchema,
} from './common';
import {photoUrlSchema} from './media';

const boatSettingsSchema = z.object({
  name: requiredTextSchema(MAX_NAME_LENGTH),
  className: textSchema(MAX_NAME_LENGTH),
  sailNumber: textSchema(MAX_SAIL_NUMBER_LENGTH),
  photoUrl: photoUrlSchema.nullable(),
});

/** With an `id` of the client's making, a repeat creates nothing. */
export const newBoatSchema = boatSettingsSchema
  .partial({photoUrl: true})
  .extend({id: idSchema.optional()});
export type NewBoat = z.infer<typeof newBoatSchema>;

export const boatChangesSchema = boatSettingsSchema
  .partial()
  .extend({changedAt: changedAtSchema});
export type BoatChanges = z.infer<typeof boatChangesSchema>;

export const boatSchema = boatSettingsSchema.extend({
  id: z.string(),
  ownerId: z.string(),
  createdAt: z.string(),
});
export type Boat = z.infer<typeof boatSchema>;

export const crewMemberSchema = sailorSchema.extend({addedAt: z.string()});
export type CrewMember = z.infer<typeof crewMemberSchema>;

const checklistTextSchema = requiredTextSchema(MAX_CHECKLIST_TEXT_LENGTH);

/** With an `id` of the client's making, a repeat adds nothing and a deleted item stays deleted. */
export const newChecklistItemSchema = z.object({
  id: idSchema.optional(),
  text: checklistTextSchema,
});
export type NewChecklistItem = z.infer<typeof newChecklistItemSchema>;

export const checklistTickSchema = z.object({
  done: z.boolean(),
  changedAt: changedAtSchema,
});
export type ChecklistTick = z.infer<typeof checklistTickSchema>;

export const checklistItemSchema = z.object({
  id: z.string(),
  boatId: z.string(),
  text: z.string(),
  done: z.boolean(),
  /** User ids; `null` once that account is deleted. */
  createdBy: z.string().nullable(),
  doneBy: z.string().nullable(),
  doneByName: z.string().nullable(),
  updatedAt: z.string(),
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;
