import { fireEvent, screen } from 'expo-router/testing-library';
import {
    advanceTime,
    enterText,
    MEMBER,
    pressButton,
    rejectAsUnreachable,
    rejectWithCode,
    renderCommunity,
} from './support';

const PASSKEY_OPTIONS = {
    challenge: 'Y2hhbGxlbmdl',
    rpId: 'example.com',
    timeout: 60_000,
    userVerification: 'required',
};

async function renderCodeStep(verifyCode?) {
    const result = await renderCommunity('/sign-in', {
        handlers: { 'POST /auth/email/request': () => undefined, 'POST /auth/email/verify': verifyCode },
    });
    await enterText('E-mail address', ' A@Example.com ');
    await pressButton('Send code');
    return result;
}

test('a malformed address is refused without a request', async () => {
    const { requestSpy } = await renderCommunity('/sign-in');

    await enterText('E-mail address', 'a@example');
    await pressButton('Send code');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an address like name@example.com.');
    expect(requestSpy).not.toHaveBeenCalled();
});

test('a timeout leaves the form filled', async () => {
    const rejectAsTimeout = () => Promise.reject({ isAxiosError: true, code: 'ETIMEDOUT' });
    await renderCommunity('/sign-in', { handlers: { 'POST /auth/email/request': rejectAsTimeout } });

    await enterText('E-mail address', 'a@example.com');
    await pressButton('Send code');

    expect(screen.getByRole('alert')).toHaveTextContent(/took too long/);
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('a@example.com');
});

test('a code pasted with spaces is submitted at once', async () => {
    const verifyCode = jest.fn(() => rejectWithCode('codeWrong'));
    await renderCodeStep(verifyCode);

    await enterText('Sign-in code', ' 1234 5678\n');

    expect(verifyCode.mock.calls).toEqual([[{ email: 'a@example.com', code: '12345678' }]]);
});

test('the token is saved in the token storage only', async () => {
    const { services } = await renderCodeStep(() => ({ token: 'secret token', member: { ...MEMBER, nickname: null } }));

    await enterText('Sign-in code', '12345678');

    expect(await services.tokenStorage.read()).toBe('secret token');
    expect([...services.storage.items.values()].join()).not.toContain('secret token');
});

test('resending is enabled after the countdown', async () => {
    await renderCodeStep();
    expect(screen.getByRole('button', { name: 'Resend in 60 s' })).toBeDisabled();

    await advanceTime(60_000);

    expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
});

test('cancelling the passkey prompt shows no error', async () => {
    const { services } = await renderCommunity('/sign-in', {
        handlers: { 'POST /auth/passkey/options': () => PASSKEY_OPTIONS },
    });
    services.passkeys.getCredential.mockResolvedValue(null);

    await pressButton('Sign in with a passkey');

    expect(services.passkeys.getCredential).toHaveBeenCalledWith(PASSKEY_OPTIONS);
    expect(screen.queryByRole('alert')).toBeNull();
});

test('the member is known after a restart, without a request', async () => {
    const { requestSpy } = await renderCommunity('/settings', { member: MEMBER });

    expect(screen.getByRole('link', { name: /Account/ })).toHaveTextContent(/Example A/);
    expect(requestSpy).not.toHaveBeenCalled();
});

test("signing out while unreachable still removes the member's token, feed and drafts", async () => {
    const { services, handlers } = await renderCommunity('/community', { member: MEMBER });
    handlers['GET /posts'] = rejectAsUnreachable;
    await pressButton('Compose');
    await enterText('Body', 'Draft text');
    await pressButton('Back');
    await pressButton('Account');
    expect(await services.storage.getAllKeys()).toHaveLength(3);
    await pressButton(/Sign out/);
    await advanceTime(1000);

    fireEvent.press(screen.getByLabelText('Sign out'));
    await advanceTime(1000);

    expect(await services.tokenStorage.read()).toBeNull();
    expect(await services.storage.getAllKeys()).toEqual([]);
});
