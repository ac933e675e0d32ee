import { z } from 'zod';

/** Every refusal has a stable `code` and a `message` fit to show. */
export const errorReplySchema = z.object({
  code: z.string(),
  message: z.string(),
  /** The request field at fault, so that a form can show the message beside it. */
  field: z.string().optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(30),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageSchema<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const idParamsSchema = z.object({ id: z.guid() });
