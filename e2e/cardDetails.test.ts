import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openSqliteFile } from '../server/src/db/sqlite';
import { createVault } from '../server/src/platform/vault';
import {
  button,
  mailTo,
  openAs,
  see,
  SHIFTED_CLOCK,
  startServer,
} from './support';
import {
  ACCEPTED_CARD,
  newFamily,
  paymentPageAfter,
  payOnPage,
  REFUSED_CARD,
} from './support/family';

function decryptedRows(folder: string) {
  const { fileKey } = createVault(
    readFileSync(path.join(folder, 'demo/key'), 'utf8'),
  );
  const database = openSqliteFile(path.join(folder, 'demo/demo.db'), fileKey);
  const tables = database
    .prepare(`select name from sqlite_master where type = 'table'`)
    .pluck()
    .all();
  const rows = tables.map(table =>
    database.prepare(`select * from "${table}"`).all(),
  );
  database.close();
  return rows;
}

test('card details reach neither the API, the database, the logs, the mail nor the app’s storage', async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'cafeteria-cards-'));
  const server = await startServer({
    args: ['demo'],
    env: { ...SHIFTED_CLOCK, DATA_DIR: folder, LOG_LEVEL: 'info' },
  });
  onTestFinished(() =>
    server.stop().then(() => rmSync(folder, { recursive: true, force: true })),
  );
  const { email } = await newFamily(server, [{ balance: 400 }]);
  const page = await openAs(server, email);
  const sent = { provider: [], api: [] };
  page.context().on('request', request => {
    const { pathname } = new URL(request.url());
    if (pathname.startsWith('/demo/provider/'))
      sent.provider.push(request.postData());
    // The provider appends its client secret to the return address, which the server ignores.
    else
      sent.api.push(
        pathname === '/payment-return' ? pathname : request.url(),
        request.postData(),
      );
  });

  await button(page, 'Top up Noa').click();
  await button(page, '€20.00').click();
  await payOnPage(
    await paymentPageAfter(page, () => button(page, 'Pay €20.00').click()),
    REFUSED_CARD,
  );
  await see(page, 'Your card was declined');
  await payOnPage(
    await paymentPageAfter(page, () => button(page, 'Retry').click()),
  );
  await see(page, 'Success');

  const places = {
    api: sent.api,
    database: decryptedRows(folder),
    logs: server.output(),
    mail: await mailTo(server, email),
    storage: [
      await page.evaluate(() => ({ ...sessionStorage })),
      await page.context().storageState({ indexedDB: true }),
    ],
  };
  // The search would find a card number, and each place does hold the payment.
  expect(sent.provider.join()).toContain(ACCEPTED_CARD);
  for (const [place, content] of Object.entries(places)) {
    const text = JSON.stringify(content);
    expect(text, place).toMatch(/topups|pay_/);
    for (const secret of [
      ACCEPTED_CARD,
      REFUSED_CARD,
      '4242 4242',
      'last4',
      'card_isin',
      '_secret_',
    ])
      expect(text.includes(secret), `${secret} in ${place}`).toBe(false);
  }
});
