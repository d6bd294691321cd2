import { z } from 'zod';
import { languageSchema } from './common';
import { SIGN_IN_CODE } from './limits';
import { memberSchema } from './members';
import { normalizableStringSchema } from './text';

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = normalizableStringSchema
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .max(MAX_EMAIL_LENGTH, { abort: true })
    .check(z.email('must be an e-mail address'));

/** Accepts the code as pasted: with spaces, hyphens or full-width digits. */
export const signInCodeSchema = normalizableStringSchema
    .normalize('NFKC')
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE.digitCount}}$`), `must have ${SIGN_IN_CODE.digitCount} digits`);

/** `POST /auth/email/request` → 204. Without `language` the mail is in both languages. */
export const emailCodeRequestSchema = z.strictObject({ email: emailSchema, language: languageSchema.optional() });
export type EmailCodeRequest = z.infer<typeof emailCodeRequestSchema>;

/** `POST /auth/email/verify` → `Session`. */
export const emailVerifyRequestSchema = z.strictObject({ email: emailSchema, code: signInCodeSchema });
export type EmailVerifyRequest = z.infer<typeof emailVerifyRequestSchema>;

/** `token` goes in `Authorization: Bearer`. `POST /auth/sign-out` revokes it → 204. */
export const sessionSchema = z.object({ token: z.string(), member: memberSchema });
export type Session = z.infer<typeof sessionSchema>;
