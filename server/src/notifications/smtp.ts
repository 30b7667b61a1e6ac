import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import { isLoopback } from '../platform/addresses';
import type { Mailer } from './outbox';

const TIMEOUT_MS = 10_000;

function isUnknownRecipient(error: unknown): boolean {
  const { command, responseCode = 0 } = error as {
    command?: string;
    responseCode?: number;
  };
  return command === 'RCPT TO' && responseCode >= 500;
}

export function smtpMailer(
  { url, from, domain }: { url: string; from: string; domain: string },
  log: Logger,
): Mailer & { close(): void } {
  const isLocal = isLoopback(new URL(url).hostname);
  const transport = createTransport({
    url,
    pool: true,
    // Sign-in codes never cross a network in clear.
    requireTLS: !isLocal,
    ignoreTLS: isLocal,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    close: () => transport.close(),
    async send(mail, id) {
      try {
        // The id lets a mailbox drop the copy that a crash after sending would cause.
        await transport.sendMail({
          ...mail,
          from,
          messageId: `<${id}@${domain}>`,
        });
      } catch (err) {
        if (!isUnknownRecipient(err)) throw err;
        log.warn({ err, mailId: id }, 'mail refused for good');
      }
    },
  };
}
