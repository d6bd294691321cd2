import { randomBytes } from 'node:crypto';

export interface ApiResponse {
    status: number;
    headers: Headers;
    body: ReturnType<typeof JSON.parse>;
}

/** Returns the body of a 2xx response, and throws for any other. For the steps that set a test up. */
export async function requireSuccess(request: Promise<ApiResponse>) {
    const { status, body } = await request;
    if (status >= 300) {
        throw new Error(`Expected a 2xx response, received ${status} ${JSON.stringify(body)}`);
    }
    return body;
}

/** A JSON client whose methods resolve for every HTTP status. */
export function createApiClient(serverUrl: string, headers: Record<string, string> = {}) {
    async function sendRequest(method: string, path: string, body?: unknown): Promise<ApiResponse> {
        const response = await fetch(serverUrl + path, {
            method,
            headers: { 'Content-Type': 'application/json', ...headers },
            body: JSON.stringify(body),
        });
        const text = await response.text();
        return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : undefined };
    }

    return {
        sendRequest,
        get: (path: string) => sendRequest('GET', path),
        post: (path: string, body?: unknown) => sendRequest('POST', path, body),
        put: (path: string, body?: unknown) => sendRequest('PUT', path, body),
        patch: (path: string, body: unknown) => sendRequest('PATCH', path, body),
        delete: (path: string) => sendRequest('DELETE', path),
    };
}

export type ApiClient = ReturnType<typeof createApiClient>;

export function createMemberClient(serverUrl: string, token: string): ApiClient {
    return createApiClient(serverUrl, { Authorization: `Bearer ${token}` });
}

export function generateEmail(): string {
    return `${randomBytes(6).toString('hex')}@example.com`;
}

export interface SignInOptions {
    email?: string;
    /** `null` leaves the nickname as it is. */
    nickname?: string | null;
}

/** Signs in by e-mail code, as a new member unless `email` is given, and returns a client with their token. */
export async function signInMember(
    serverUrl: string,
    inbox: { getLatestCode(recipient: string): string | Promise<string> },
    { email = generateEmail(), nickname = `Example ${randomBytes(4).toString('hex')}` }: SignInOptions = {},
) {
    const guest = createApiClient(serverUrl);
    await requireSuccess(guest.post('/auth/email/request', { email }));
    const code = await inbox.getLatestCode(email);
    const session = await requireSuccess(guest.post('/auth/email/verify', { email, code }));
    const client = createMemberClient(serverUrl, session.token);
    if (nickname !== null) {
        await requireSuccess(client.put('/me/nickname', { nickname }));
    }
    return { ...client, id: session.member.id as string, token: session.token as string, email, nickname };
}

export type MemberClient = Awaited<ReturnType<typeof signInMember>>;
