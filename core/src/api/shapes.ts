import { z } from 'zod';

export const idSchema = z.guid('Use an id that the API gave you');
export const instantSchema = z.string().meta({ format: 'date-time' });
export const moneySchema = z.string().meta({ format: 'decimal', examples: ['24.86'] });

export const idParams = z.object({ id: idSchema.toLowerCase() });

/** The answer of a route that has nothing to tell. */
export const doneSchema = z.object({});

export const MAX_PAGE_SIZE = 100;

export const pageQuery = z.object({
  cursor: z
    .string()
    .regex(/^[\w-]{1,120}$/, 'Use the "next" value of the page before')
    .optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(30),
});
export type PageQuery = z.output<typeof pageQuery>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export const problemSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** A message for each wrong field, by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
  /** What a client needs in order to recover, such as the new price. */
  details: z.record(z.string(), z.string()).optional(),
});
export type Problem = z.infer<typeof problemSchema>;
