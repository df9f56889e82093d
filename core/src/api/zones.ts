import {z} from 'zod';
import {
  MAX_NAME_LENGTH,
  MAX_PRIVACY_RADIUS_M,
  MIN_PRIVACY_RADIUS_M,
} from '../limits';
import {MIN_OFFSET_M, ZONE_MARGIN_M} from '../privacy';
import {changedAtSchema, latLonSchema, textSchema} from './common';

export const zoneSchema = z.object({
  id: z.string().describe('`home` for the home port'),
  name: z.string().nullable(),
  center: latLonSchema,
  radiusM: z.number().min(MIN_PRIVACY_RADIUS_M).max(MAX_PRIVACY_RADIUS_M),
  offset: z
    .object({eastM: z.number(), northM: z.number()})
    .describe("From the centre to the hidden circle's"),
});

export const zoneParamsSchema = z.object({
  id: z.string().regex(/^[\w-]{1,64}$/),
});

export const zoneUploadSchema = zoneSchema
  .pick({center: true, radiusM: true})
  .extend({
    name: textSchema(MAX_NAME_LENGTH).nullish(),
    /** Drawn by a phone that has to know the hidden circle while it is offline. */
    offset: zoneSchema.shape.offset
      .refine(({eastM, northM}) => {
        const lengthM = Math.hypot(eastM, northM);
        return lengthM >= MIN_OFFSET_M && lengthM <= ZONE_MARGIN_M;
      }, `It must be ${MIN_OFFSET_M} to ${ZONE_MARGIN_M} m long`)
      .optional(),
    changedAt: changedAtSchema,
  });
export type ZoneUpload = z.infer<typeof zoneUploadSchema>;

export const zoneDeletionSchema = z.object({changedAt: changedAtSchema});
