import axios from 'axios';
import { ERROR_STATUSES, type ErrorCode } from '@contract/errors';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { storedMember } from '@/services/community/storedCommunity';
import { createId } from '../../support/sampleCharts';
import { createTestServices } from '../support/createTestServices';
import { renderApp } from '../support/renderApp';

export const MEMBER = {
    id: createId(1),
    nickname: 'Example A',
    role: 'member',
    banned: false,
    createdAt: '2026-01-01T00:00:00.000Z',
};

export const POST = {
    id: createId(2),
    authorId: createId(3),
    authorNickname: 'Example B',
    title: 'Month stems',
    body: 'How are they found?',
    tags: [],
    chartSnapshot: null,
    status: 'visible',
    commentCount: 0,
    createdAt: '2026-01-02T00:00:00.000Z',
    editedAt: null,
};

export function createPage(items: unknown[]) {
    return { items, nextCursor: null };
}

export function rejectWithCode(code: ErrorCode) {
    return Promise.reject({
        isAxiosError: true,
        response: { status: ERROR_STATUSES[code], headers: {}, data: { code, message: code } },
    });
}

export function rejectAsUnreachable() {
    return Promise.reject({ isAxiosError: true });
}

export function advanceTime(durationMs: number) {
    return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string | RegExp) {
    fireEvent.press(await screen.findByRole('button', { name }));
    await advanceTime(100);
}

/** Also waits for the menu's closing animation, after which the item acts. */
export async function chooseMenuItem(menuName: string, itemName: RegExp) {
    await pressButton(menuName);
    await pressButton(itemName);
    await advanceTime(1000);
}

export async function enterText(label: string, text: string) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
    await advanceTime(100);
}

/**
 * Renders the app with axios answered by `handlers`, keyed by method and path; a test may replace one later.
 * The flows in test/e2e check the same requests against the real server.
 */
export async function renderCommunity(
    url: string,
    { member = null, handlers: extraHandlers = {}, services = createTestServices() } = {},
) {
    const handlers = {
        'GET /me': () => member,
        'GET /posts': () => createPage([POST]),
        [`GET /posts/${POST.id}`]: () => POST,
        [`GET /posts/${POST.id}/comments`]: () => createPage([]),
        ...extraHandlers,
    };
    const requestSpy = jest.spyOn(axios, 'request').mockReset();
    requestSpy.mockImplementation(async ({ method, url: path, data }) => {
        const handler = handlers[`${method} ${path}`] ?? rejectAsUnreachable;
        const body = await handler(data);
        return { status: body === undefined ? 204 : 200, data: body };
    });
    if (member) {
        await services.tokenStorage.write('first token');
        await storedMember.write(services.storage, member);
    }
    await renderApp(url, { ...services, backendUrl: 'http://localhost' });
    await advanceTime(100);
    return { services, handlers, requestSpy };
}
