import { z } from 'zod';
import { idSchema, timestampSchema } from './common';

const base64UrlSchema = z.string().regex(/^[\w-]+$/, 'must be unpadded base64url');

// WebAuthn limits a credential id to 1,023 bytes.
const credentialIdSchema = base64UrlSchema.max(1364);

/** `POST /me/passkeys/options`: WebAuthn's `PublicKeyCredentialCreationOptionsJSON`. */
export const passkeyCreationOptionsSchema = z.object({
    challenge: z.string(),
    rp: z.object({ id: z.string(), name: z.string() }),
    user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
    pubKeyCredParams: z.array(z.object({ type: z.literal('public-key'), alg: z.number() })),
    timeout: z.number(),
    attestation: z.literal('none'),
    excludeCredentials: z.array(z.object({ type: z.literal('public-key'), id: z.string() })),
    authenticatorSelection: z.object({
        residentKey: z.literal('required'),
        requireResidentKey: z.literal(true),
        userVerification: z.literal('required'),
    }),
});
export type PasskeyCreationOptions = z.infer<typeof passkeyCreationOptionsSchema>;

/** `POST /me/passkeys` → `Passkey`. The credential's other fields differ by platform and are ignored. */
export const addPasskeyRequestSchema = z.strictObject({
    credential: z.object({
        id: credentialIdSchema,
        response: z.object({ clientDataJSON: base64UrlSchema, attestationObject: base64UrlSchema }),
    }),
});
export type PasskeyAttestation = z.infer<typeof addPasskeyRequestSchema>['credential'];

/** `POST /auth/passkey/options`: WebAuthn's `PublicKeyCredentialRequestOptionsJSON`. */
export const passkeyRequestOptionsSchema = z.object({
    challenge: z.string(),
    rpId: z.string(),
    timeout: z.number(),
    userVerification: z.literal('required'),
});
export type PasskeyRequestOptions = z.infer<typeof passkeyRequestOptionsSchema>;

/** `POST /auth/passkey/verify` → `Session`. The credential's other fields are ignored. */
export const passkeyVerifyRequestSchema = z.strictObject({
    credential: z.object({
        id: credentialIdSchema,
        response: z.object({
            clientDataJSON: base64UrlSchema,
            authenticatorData: base64UrlSchema,
            signature: base64UrlSchema,
        }),
    }),
});
export type PasskeyAssertion = z.infer<typeof passkeyVerifyRequestSchema>['credential'];

export const passkeySchema = z.object({
    id: idSchema,
    createdAt: timestampSchema,
    lastUsedAt: timestampSchema.nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;

/** `GET /me/passkeys`. `DELETE /me/passkeys/:id` → 204. */
export const passkeyListSchema = z.object({ items: z.array(passkeySchema) });
export type PasskeyList = z.infer<typeof passkeyListSchema>;
