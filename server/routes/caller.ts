import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { ApiError } from '../ApiError';
import type { Context } from '../rules/context';
import { authenticateToken } from '../rules/sessions';
import type { Account } from '../store/accountTables';

export function getBearerToken(request: FastifyRequest): string {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (!token) {
        throw new ApiError('signInRequired');
    }
    return token;
}

export function authenticateMember(context: Context, request: FastifyRequest): Promise<Account> {
    return authenticateToken(context, getBearerToken(request));
}

/** Returns `undefined` for a guest. An expired token is still a 401, so that the app learns of it. */
export async function authenticateReader(context: Context, request: FastifyRequest): Promise<Account | undefined> {
    return request.headers.authorization ? authenticateMember(context, request) : undefined;
}

/** Returns the IPv4 address, or the /64 prefix for IPv6, where one subscriber has the whole prefix. */
export function getNetwork({ ip }: FastifyRequest): string {
    if (!ipaddr.isValid(ip)) {
        throw new ApiError('invalidRequest', { message: 'X-Forwarded-For must list IP addresses.' });
    }
    return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
