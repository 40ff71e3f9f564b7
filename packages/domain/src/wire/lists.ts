import { z } from 'zod';
import { idSchema, textSchema } from '../records/fields';

export const idParamsSchema = z.object({ id: idSchema });

export const listQuerySchema = z.object({
  page: z.coerce.number().int().min(1).max(1_000_000).default(1),
  pageSize: z.coerce.number().int().min(1).max(1_000).default(50),
  search: textSchema(200).default(''),
  order: z.enum(['asc', 'desc']).default('asc'),
});
export type ListQuery = z.infer<typeof listQuerySchema>;

export interface Page<Item> {
  items: Item[];
  total: number;
}

export function pageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; total: z.ZodInt }> {
  return z.object({ items: z.array(item), total: z.int() });
}

/** An admin's record carries `rev`. An edit that sends it back as `baseRev` is refused if it has moved on. */
export const revField = { rev: z.int() };
export const baseRevField = { baseRev: z.int().optional() };
