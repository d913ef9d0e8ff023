import { z } from 'zod';
import { numberBetween, queryNumber } from './endpoint';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQuery = z.object({
  cursor: z.string().max(200).optional(),
  limit: queryNumber(numberBetween(1, 100).int()).default(30),
});

export type PageQuery = z.output<typeof pageQuery>;

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
