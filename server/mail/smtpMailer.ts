import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';
import { composeSignInMessage } from './signInMessage';

// Below the app's 10 s request timeout, so that the app receives `mailFailed`.
const SMTP_TIMEOUT_MS = 8000;

interface SmtpError {
    code?: string;
    command?: string;
    responseCode?: number;
}

export function createSmtpMailer(smtpUrl: string, sender: string): Mailer {
    const transport = createTransport({
        url: smtpUrl,
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
    });
    return {
        async sendSignInCode({ email, code, language }) {
            const message = composeSignInMessage(code, language);
            await transport
                .sendMail({ ...message, from: sender, to: email, textEncoding: 'quoted-printable' })
                .catch((error: SmtpError) => {
                    // The SMTP server's own text is dropped, because it usually quotes the recipient.
                    const details = [error.code, error.command, error.responseCode].filter(Boolean);
                    throw new Error(`SMTP delivery failed: ${details.join(', ')}`);
                });
        },
    };
}
