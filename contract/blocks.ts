import { z } from 'zod';
import { idSchema } from './common';

const blockedMemberSchema = z.object({ memberId: idSchema, nickname: z.string().nullable() });
export type BlockedMember = z.infer<typeof blockedMemberSchema>;

/** `GET /me/blocks`. `PUT` and `DELETE /me/blocks/:id` take a member id → 204. */
export const blockListSchema = z.object({ items: z.array(blockedMemberSchema) });
export type BlockList = z.infer<typeof blockListSchema>;
