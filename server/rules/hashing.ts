import { createHash, createHmac } from 'node:crypto';
import type { Context } from './context';

/** For guessable values (addresses, codes), whose plain hash a database dump would reveal by brute force. */
export function computeHmac(context: Context, purpose: string, value: string): string {
    return createHmac('sha256', context.settings.authSecret).update(`${purpose}:${value}`).digest('base64url');
}

/** For 256-bit random values. */
export function computeSha256(value: string): string {
    return createHash('sha256').update(value).digest('base64url');
}
