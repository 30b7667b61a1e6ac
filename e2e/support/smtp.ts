import { expect, onTestFinished } from 'vitest';
import { startMailServer } from '../../bench/rig/mailServer';
import { freePort } from './server';

/** Undoes quoted-printable, as far as links and codes need. */
const bodyOf = (message: string) =>
  message
    .slice(message.indexOf('\r\n\r\n'))
    .replaceAll('=\r\n', '')
    .replaceAll('=3D', '=');

/** A real mail server on loopback, for the running test. */
export async function startSmtp() {
  const received: string[] = [];
  const port = await freePort();
  const smtp = await startMailServer(port, message => received.push(message));
  onTestFinished(() => smtp.stop());

  return {
    url: `smtp://127.0.0.1:${port}`,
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
          .filter(mail => mail.includes(`To: ${to}`))
          .map(mail => pattern.exec(bodyOf(mail))?.[0])
          .find(Boolean);
      await action();
      await expect.poll(found).toBeDefined();
      return found() as string;
    },
  };
}
