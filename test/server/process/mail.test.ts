import { HOURLY_LIMITS } from '@contract/limits';
import { createApiClient, generateEmail, signInMember } from '../../support/apiClient';
import type { ServerProcess } from '../../support/serverProcess';
import { REFUSED_DOMAIN, startSmtpInbox } from '../../support/smtpInbox';
import { waitUntil } from '../../support/waitUntil';
import { setUpRealServices } from '../support/realServices';
import { getOutcome, runSequentially } from '../support/requests';

const ENGLISH_TEXT = 'Enter this code in Gidung to sign in.';
const KOREAN_TEXT = '기둥 앱에 아래 인증번호를 입력해 주세요.';
const REFUSED_EMAIL = `learner@${REFUSED_DOMAIN}`;

const services = setUpRealServices();
let server: ServerProcess;

function sendCodeRequest(email: string, language?: string) {
    return createApiClient(server.url).post('/auth/email/request', { email, language });
}

async function receiveMessage(language?: string) {
    const email = generateEmail();
    await sendCodeRequest(email, language);
    return { ...services.inbox.getLatestMessage(email), code: services.inbox.getLatestCode(email) };
}

beforeAll(async () => {
    server = await services.startServer();
});

describe('sign-in mail over SMTP', () => {
    test('the mailed code signs the member in', async () => {
        const member = await signInMember(server.url, services.inbox);
        expect((await member.get('/me')).body.nickname).toBe(member.nickname);
    });

    test('the mail is from MAIL_FROM, with the code in its subject', async () => {
        const { content, code } = await receiveMessage('en');
        expect(content.split('\r\n')).toEqual(
            expect.arrayContaining(['From: Gidung <no-reply@example.com>', `Subject: Gidung sign-in code: ${code}`]),
        );
    });

    test.each([
        ['en', [ENGLISH_TEXT]],
        ['ko', [KOREAN_TEXT]],
        [undefined, [ENGLISH_TEXT, KOREAN_TEXT]],
    ])('with language %s the mail says %j', async (language, expectedTexts) => {
        const { content } = await receiveMessage(language);
        expect([ENGLISH_TEXT, KOREAN_TEXT].filter((text) => content.includes(text))).toEqual(expectedTexts);
    });

    test('a refused recipient is reported', async () => {
        expect(await getOutcome(sendCodeRequest(REFUSED_EMAIL))).toBe('502 mailFailed');
    });

    test("failed sends do not use the address's hourly limit", async () => {
        await runSequentially(HOURLY_LIMITS.signInMails, () => sendCodeRequest(REFUSED_EMAIL));
        expect(await getOutcome(sendCodeRequest(REFUSED_EMAIL))).toBe('502 mailFailed');
    });

    test('when the SMTP server is down a resend fails and the previous code still works', async () => {
        const inbox = await startSmtpInbox();
        const guest = createApiClient((await services.startServer({ SMTP_URL: inbox.url })).url);
        const email = generateEmail();
        await guest.post('/auth/email/request', { email });
        await inbox.close();
        expect(await getOutcome(guest.post('/auth/email/request', { email }))).toBe('502 mailFailed');
        expect(await getOutcome(guest.post('/auth/email/verify', { email, code: inbox.getLatestCode(email) }))).toBe(
            '200',
        );
    });
});

describe('secrets', () => {
    test('the database holds neither tokens nor pending codes and their addresses', async () => {
        const { token } = await signInMember(server.url, services.inbox);
        const { code, recipient } = await receiveMessage();
        const [{ dump }] = await services.database.query("select schema_to_xml('public', true, false, '') as dump");
        expect(dump).toContain('code_hash');
        expect([token, code, recipient].filter((secret) => dump.includes(secret))).toEqual([]);
    });

    test('the log holds no token, code or address, also after SMTP and database errors', async () => {
        const member = await signInMember(server.url, services.inbox);
        await sendCodeRequest(REFUSED_EMAIL);
        await member.get(`/unknown/${member.email}?token=${member.token}`);
        // PostgreSQL's report of a check violation quotes the whole row, with the address.
        await services.database.query("alter table members add check (nickname <> 'Refused')");
        await member.put('/me/nickname', { nickname: 'Refused' });
        await waitUntil(() => server.getOutput().includes('internalError'));

        const secrets = [member.token, services.inbox.getLatestCode(member.email), member.email, REFUSED_EMAIL];
        expect(secrets.filter((secret) => server.getOutput().includes(secret))).toEqual([]);
    });
});
