import { emailCodeRequestSchema, emailVerifyRequestSchema, sessionSchema } from '@contract/auth';
import { passkeyRequestOptionsSchema, passkeyVerifyRequestSchema } from '@contract/passkeys';
import type { Context } from '../rules/context';
import { requestEmailCode, verifyEmailCode } from '../rules/emailSignIn';
import { createRequestOptions, verifyPasskey } from '../rules/passkeySignIn';
import { revokeSession } from '../rules/sessions';
import { NO_CONTENT, TOKEN_REQUIRED, type Api } from './api';
import { getBearerToken, getNetwork } from './caller';

export function registerAuthRoutes(api: Api, context: Context): void {
    api.post('/auth/email/request', {
        schema: { summary: 'Send a sign-in code', body: emailCodeRequestSchema, response: NO_CONTENT },
        async handler(request, reply) {
            await requestEmailCode(context, request.body, getNetwork(request));
            return reply.code(204).send();
        },
    });

    api.post('/auth/email/verify', {
        schema: {
            summary: 'Sign in or sign up with a code',
            body: emailVerifyRequestSchema,
            response: { 200: sessionSchema },
        },
        handler: (request) => verifyEmailCode(context, request.body),
    });

    api.post('/auth/passkey/options', {
        schema: { summary: 'Start a passkey sign-in', response: { 200: passkeyRequestOptionsSchema } },
        handler: (request) => createRequestOptions(context, getNetwork(request)),
    });

    api.post('/auth/passkey/verify', {
        schema: {
            summary: 'Sign in with a passkey',
            body: passkeyVerifyRequestSchema,
            response: { 200: sessionSchema },
        },
        handler: (request) => verifyPasskey(context, request.body.credential),
    });

    api.post('/auth/sign-out', {
        schema: { summary: 'Revoke the token', security: TOKEN_REQUIRED, response: NO_CONTENT },
        async handler(request, reply) {
            await revokeSession(context, getBearerToken(request));
            return reply.code(204).send();
        },
    });
}
