import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished } from 'vitest';

/** Undoes quoted-printable, as far as links and codes need. */
const bodyOf = (message: string) =>
  message
    .slice(message.indexOf('\r\n\r\n'))
    .replaceAll('=\r\n', '')
    .replaceAll('=3D', '=');

/** A real mail server on loopback, for the running test. */
export async function startSmtp() {
  const received: { to: string; body: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      const body = bodyOf(await text(stream));
      received.push({ to: envelope.rcptTo[0].address, body });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    /** Does something that sends an email, and gives what `pattern` finds in it. */
    async readAfter(
      to: string,
      pattern: RegExp,
      action: () => Promise<unknown>,
    ) {
      const before = received.length;
      const found = () =>
        received
          .slice(before)
          .map(mail => (mail.to === to ? pattern.exec(mail.body)?.[0] : null))
          .find(Boolean);
      await action();
      await expect.poll(found).toBeDefined();
      return found() as string;
    },
  };
}
