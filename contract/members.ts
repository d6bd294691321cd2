import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { TEXT_LENGTHS } from './limits';
import { createTextSchema, normalizeSingleLineText } from './text';

// Format and private-use characters, noncharacters, the hangul fillers, variation selectors and four blank symbols.
const INVISIBLE_CHARACTER =
    /[\p{Cf}\p{Co}\p{Noncharacter_Code_Point}\p{Default_Ignorable_Code_Point}\u{16FE4}\u2800\uFFFC\u{1D159}]/u;

export const nicknameSchema = createTextSchema(TEXT_LENGTHS.nickname, normalizeSingleLineText).superRefine(
    (nickname, context) => {
        if (INVISIBLE_CHARACTER.test(nickname)) {
            context.addIssue({
                code: 'invalid_format',
                format: 'nickname',
                message: 'must have no invisible characters',
            });
        }
    },
);

export const memberSchema = z.object({
    id: idSchema,
    /** `null` until the member chooses one. */
    nickname: z.string().nullable(),
    role: z.enum(['member', 'moderator']),
    banned: z.boolean(),
    createdAt: timestampSchema,
});
export type Member = z.infer<typeof memberSchema>;

/** `PUT /me/nickname` → `Member`. `GET /me` → `Member`; `DELETE /me` → 204. */
export const nicknameRequestSchema = z.strictObject({ nickname: nicknameSchema });
export type NicknameRequest = z.infer<typeof nicknameRequestSchema>;
