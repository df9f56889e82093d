import {z} from 'zod';

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({id: idSchema});

/** A moment as a client may send it. It comes out in UTC with milliseconds, so it sorts as text. */
export const timeSchema = z.iso
  .datetime({offset: true})
  .overwrite(time =>
    Number.isNaN(Date.parse(time)) ? time : new Date(time).toISOString(),
  );

/** Text that a user typed. PostgreSQL cannot store NUL or half of a surrogate pair. */
export const textSchema = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .refine(text => !/[\0\p{Cs}]/u.test(text), 'Invalid character');

export const requiredTextSchema = (maxLength: number) =>
  textSchema(maxLength).min(1);

/** A list that may be left out, or be `null` as other optional fields may. */
export const orNone = <Item extends z.ZodType>(list: z.ZodArray<Item>) =>
  list.nullish().transform(items => items ?? []);

export const latLonSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const lineSchema = z.object({pin: latLonSchema, boat: latLonSchema});

/**
 * When the user made a change. The server keeps this time field by field and skips a field that
 * has changed since, so a late retry never undoes a newer change. Left out, the change is the newest.
 */
export const changedAtSchema = timeSchema.optional();

export const pageQuerySchema = z.object({
  cursor: z.string().max(500).optional(),
});

export const pageSchema = <Item extends z.ZodType>(item: Item) =>
  z.object({items: z.array(item), next: z.string().nullable()});

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export const noContentSchema = z.undefined().describe('Done');
