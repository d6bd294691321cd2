import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

interface ReceivedMessage {
    recipient: string;
    /** The headers and all parts, with quoted-printable decoded. */
    content: string;
}

/** The inbox refuses recipients at this domain with a 550 that quotes the address, as real servers do. */
export const REFUSED_DOMAIN = 'refused.example';

function decodeQuotedPrintable(encodedText: string): string {
    const bytes = encodedText
        .replaceAll('=\r\n', '')
        .replace(/=([\dA-F]{2})/g, (_match, hex) => String.fromCharCode(parseInt(hex, 16)));
    return Buffer.from(bytes, 'latin1').toString('utf8');
}

/** Starts a real SMTP server on loopback, by default on a free port, which collects what it receives. */
export async function startSmtpInbox(port = 0) {
    const messages: ReceivedMessage[] = [];
    const server = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onRcptTo({ address }, _session, callback) {
            callback(address.endsWith(`@${REFUSED_DOMAIN}`) ? new Error(`No mailbox ${address}`) : undefined);
        },
        onData(stream, session, callback) {
            readText(stream).then((source) => {
                messages.push({
                    recipient: session.envelope.rcptTo[0].address,
                    content: decodeQuotedPrintable(source),
                });
                callback();
            }, callback);
        },
    });
    await new Promise<void>((resolve) => server.listen(port, '127.0.0.1', resolve));

    /** The API replies only after delivery, so the message is here once `POST /auth/email/request` has returned. */
    function getLatestMessage(recipient: string): ReceivedMessage {
        const message = messages.findLast((candidate) => candidate.recipient === recipient);
        if (!message) {
            throw new Error(`No message was received for ${recipient}`);
        }
        return message;
    }

    return {
        url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
        messages,
        getLatestMessage,
        getLatestCode: (recipient: string) => /^\d{8}$/m.exec(getLatestMessage(recipient).content)![0],
        close: () => new Promise<void>((resolve) => server.close(resolve)),
    };
}

export type SmtpInbox = Awaited<ReturnType<typeof startSmtpInbox>>;
