import { z } from 'zod';

/** `cursor` is the previous page's `nextCursor`; absent or empty for the first page. */
export const pageQuerySchema = z.object({
    cursor: z
        .string()
        .regex(/^\d{0,15}$/, 'must be the nextCursor of an earlier page')
        .optional(),
});

export interface Page<Item> {
    items: Item[];
    /** `null` on the last page. */
    nextCursor: string | null;
}

export function createPageSchema<ItemSchema extends z.ZodType>(itemSchema: ItemSchema) {
    return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
