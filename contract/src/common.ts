import { z } from 'zod';

import { limits } from './limits';

export const id = z.guid('This is not an id.').toLowerCase();
export const byId = z.object({ id });

export const timestamp = z.iso.datetime({ offset: true });

/** A day on the calendar, `2027-04-17`. It has no zone and never shifts. */
export const calendarDate = z.iso
  .date('Pick a date.')
  .refine((date) => date >= '2000' && date < '2200', 'Pick a date in this century or the next.');

export const photoPath = z
  .string('Add a photo.')
  .regex(/^\/media\/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, 'Add a photo.');

/** Someone as others see them. A deleted or no longer visible account reads "Former member". */
export const person = z.object({ id, displayName: z.string(), avatarPath: photoPath.nullable() });
export type Person = z.infer<typeof person>;

export const pageQuery = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number<number>().int().min(1).max(limits.maxPageSize).default(limits.pageSize),
});
export type PageQuery = z.infer<typeof pageQuery>;

export const page = <Row extends z.ZodType>(row: Row) =>
  z.object({ data: z.array(row), next: z.string().nullable() });

export interface Page<Row> {
  data: Row[];
  next: string | null;
}
