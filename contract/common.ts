import { z } from 'zod';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** An ISO 8601 instant in UTC. */
export const timestampSchema = z.string().meta({ format: 'date-time' });

export const languageSchema = z.enum(['en', 'ko']);
export type Language = z.infer<typeof languageSchema>;

/** The body of a 204 response. */
export const emptyResponseSchema = z.undefined();
