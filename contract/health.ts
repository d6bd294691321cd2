import { z } from 'zod';

/** `GET /health`. While the database is unreachable the response is `serviceUnavailable` instead. */
export const healthSchema = z.object({ status: z.literal('ok') });
