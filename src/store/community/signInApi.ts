import { type EmailCodeRequest, type EmailVerifyRequest, type Session, sessionSchema } from '@contract/auth';
import { emptyResponseSchema } from '@contract/common';
import { type PasskeyAssertion, type PasskeyRequestOptions, passkeyRequestOptionsSchema } from '@contract/passkeys';
import type { z } from 'zod';
import { anonymousApi } from '../anonymousApi';

function createSignInRequest(path: string, responseSchema: z.ZodType, body?: unknown) {
    return { method: 'POST', path, body, responseSchema } as const;
}

export const {
    useRequestCodeMutation,
    useVerifyCodeMutation,
    useStartPasskeySignInMutation,
    useVerifyPasskeyMutation,
} = anonymousApi.injectEndpoints({
    endpoints: (build) => ({
        requestCode: build.mutation<null, EmailCodeRequest>({
            query: (body) => createSignInRequest('/auth/email/request', emptyResponseSchema, body),
        }),
        verifyCode: build.mutation<Session, EmailVerifyRequest>({
            query: (body) => createSignInRequest('/auth/email/verify', sessionSchema, body),
        }),
        startPasskeySignIn: build.mutation<PasskeyRequestOptions, void>({
            query: () => createSignInRequest('/auth/passkey/options', passkeyRequestOptionsSchema),
        }),
        verifyPasskey: build.mutation<Session, PasskeyAssertion>({
            query: (credential) => createSignInRequest('/auth/passkey/verify', sessionSchema, { credential }),
        }),
    }),
});
