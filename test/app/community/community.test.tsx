import { act, fireEvent, screen } from 'expo-router/testing-library';
import { createId, createProfile } from '../../support/sampleCharts';
import { createServicesWithCharts } from '../support/createServicesWithCharts';
import { renderApp } from '../support/renderApp';
import {
    advanceTime,
    chooseMenuItem,
    createPage,
    enterText,
    MEMBER,
    POST,
    pressButton,
    rejectAsUnreachable,
    rejectWithCode,
    renderCommunity,
} from './support';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

describe('feed', () => {
    test('an empty feed invites the first post', async () => {
        await renderCommunity('/community', { handlers: { 'GET /posts': () => createPage([]) } });

        expect(await screen.findByText('Be the first to post')).toBeOnTheScreen();
    });

    test('a build without a server address says that the community cannot be reached', async () => {
        await renderApp('/community');

        expect(await screen.findByText("The community can't be reached right now.")).toBeOnTheScreen();
    });

    test('it recovers by itself once the server answers', async () => {
        const { handlers } = await renderCommunity('/community', { handlers: { 'GET /posts': rejectAsUnreachable } });
        await screen.findByText("Couldn't load");

        handlers['GET /posts'] = () => createPage([POST]);
        await advanceTime(10_000);

        expect(await screen.findByText(POST.title)).toBeOnTheScreen();
    });

    test('a 401 in the background opens Sign In only on returning to Community', async () => {
        const { services, handlers } = await renderCommunity('/community', { member: MEMBER });
        fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));

        handlers['GET /me'] = () => rejectWithCode('signInRequired');
        act(() => services.network.setConnected(true));
        await advanceTime(100);

        expect(await services.tokenStorage.read()).toBeNull();
        expect(screen).toHavePathname('/settings');
        fireEvent.press(screen.getByRole('tab', { name: 'Community' }));
        await advanceTime(100);
        expect(screen).toHavePathname('/sign-in');
    });
});

describe('post', () => {
    test('a banned member reads it and is told why commenting is closed', async () => {
        await renderCommunity(`/community/post/${POST.id}`, {
            member: MEMBER,
            handlers: { 'GET /me': () => ({ ...MEMBER, banned: true }) },
        });

        expect(await screen.findByText(/A moderator has banned this account/)).toBeOnTheScreen();
        expect(screen.getByRole('heading', { name: POST.title })).toBeOnTheScreen();
        expect(screen.queryByLabelText('Write a comment')).toBeNull();
    });

    test('a banned member cannot choose Report', async () => {
        await renderCommunity(`/community/post/${POST.id}`, { member: { ...MEMBER, banned: true } });

        await pressButton('Post options');

        expect(screen.getByRole('button', { name: /Report/ })).toBeDisabled();
    });

    test('a failed report keeps the chosen reason', async () => {
        await renderCommunity(`/community/post/${POST.id}`, {
            member: MEMBER,
            handlers: { 'POST /reports': rejectAsUnreachable },
        });
        await chooseMenuItem('Post options', /Report/);
        fireEvent.press(screen.getByRole('radio', { name: /Abuse/ }));

        await pressButton('Send report');
        await advanceTime(1000);

        expect(screen.getByRole('radio', { name: /Abuse/ })).toBeChecked();
    });

    test('a 401 closes the open menu', async () => {
        const { services, handlers } = await renderCommunity(`/community/post/${POST.id}`, { member: MEMBER });
        await pressButton('Post options');

        handlers['GET /me'] = () => rejectWithCode('signInRequired');
        act(() => services.network.setConnected(true));
        await advanceTime(1000);
        await advanceTime(1000);

        expect(screen).toHavePathname('/sign-in');
        expect(screen.queryByText('Block Example B', { includeHiddenElements: true })).toBeNull();
    });

    test('a link to a hidden post leads on to the feed', async () => {
        await renderCommunity(`/community/post/${POST.id}`, {
            handlers: { [`GET /posts/${POST.id}`]: () => rejectWithCode('contentHidden') },
        });

        await pressButton('See other posts');

        expect(screen).toHavePathname('/community');
    });

    test('a comment under a deleted post can still be edited', async () => {
        const comment = { ...POST, id: createId(4), postId: POST.id, authorId: MEMBER.id, body: 'Own comment' };
        await renderCommunity(`/community/post/${POST.id}`, {
            member: MEMBER,
            handlers: {
                [`GET /posts/${POST.id}`]: () => ({ ...POST, status: 'deleted' }),
                [`GET /posts/${POST.id}/comments`]: () => createPage([comment]),
            },
        });

        await chooseMenuItem('Comment options', /Edit/);

        expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('Own comment');
    });

    test('an empty thread with a comment count names blocking as the cause', async () => {
        await renderCommunity(`/community/post/${POST.id}`, {
            member: MEMBER,
            handlers: { [`GET /posts/${POST.id}`]: () => ({ ...POST, commentCount: 1 }) },
        });

        expect(await screen.findByText("Comments by members you blocked aren't shown.")).toBeOnTheScreen();
    });

    test('a link with a malformed id reaches no request path', async () => {
        const { requestSpy } = await renderCommunity('/community/post/malformed');

        expect(screen.getByText('Not available')).toBeOnTheScreen();
        expect(requestSpy.mock.calls.map(([{ url }]) => url).join()).not.toContain('malformed');
    });

    test('a comment over the limit names the limit', async () => {
        await renderCommunity(`/community/post/${POST.id}`, { member: MEMBER });

        await enterText('Write a comment', '가'.repeat(1001));
        await pressButton('Send comment');

        expect(screen.getByRole('alert')).toHaveTextContent('Use at most 1000 characters.');
    });
});

describe('compose', () => {
    test('each invalid field names its limit', async () => {
        await renderCommunity('/community/compose', { member: MEMBER });
        await enterText('Title', 'a');
        await enterText('Tags (optional)', 'a'.repeat(21));

        await pressButton('Publish');

        const [titleAlert, bodyAlert, tagsAlert] = screen.getAllByRole('alert');
        expect(titleAlert).toHaveTextContent('Use at least 2 characters.');
        expect(bodyAlert).toHaveTextContent('Write something first.');
        expect(tagsAlert).toHaveTextContent('Use up to 5 tags of up to 20 characters, separated by commas.');
    });

    test("a chart's name is sent once the member chooses to share it", async () => {
        const createPost = jest.fn(() => POST);
        const services = createServicesWithCharts([createProfile({ name: '예시 A' })]);
        await renderCommunity('/community/compose', {
            member: MEMBER,
            services,
            handlers: { 'POST /posts': createPost },
        });
        await enterText('Title', 'With a chart');
        await enterText('Body', 'Text');
        await pressButton(/Attach a chart/);
        await pressButton(/예시 A/);

        fireEvent.press(screen.getByText('Share the name'));
        await pressButton('Publish');

        expect(createPost.mock.calls[0][0].chartSnapshot.name).toBe('예시 A');
    });

    test('a link to edit a deleted post says that it was deleted', async () => {
        await renderCommunity(`/community/edit/${POST.id}`, {
            member: MEMBER,
            handlers: { [`GET /posts/${POST.id}`]: () => ({ ...POST, status: 'deleted', authorId: null }) },
        });

        expect(await screen.findByText('This has been deleted.')).toBeOnTheScreen();
    });

    test('a draft that cannot be saved is reported once', async () => {
        const { services } = await renderCommunity('/community/compose', { member: MEMBER });
        jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));

        await enterText('Body', 'a');
        await enterText('Body', 'ab');

        expect(services.showToast.mock.calls).toEqual([[expect.stringContaining("couldn't be saved")]]);
    });
});

test('the Moderation Queue is closed to other members', async () => {
    await renderCommunity('/community/moderation', { member: MEMBER });

    expect(screen.getByText('This is for moderators only.')).toBeOnTheScreen();
});

test('the Moderation Queue asks a guest to sign in', async () => {
    await renderCommunity('/community/moderation');

    expect(screen.getByText('Sign in to continue')).toBeOnTheScreen();
});
