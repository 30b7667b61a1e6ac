import { randomBytes } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { extractText } from 'unpdf';
import { expect, onTestFinished, test } from 'vitest';
import {
  button,
  EMAILED_CODE,
  EMAILED_LINK,
  freePort,
  input,
  openPage,
  runCommand,
  see,
  SHIFTED_CLOCK,
  startServer,
  tab,
} from './support';
import {
  blankFrame,
  canRenderPdf,
  fakeCamera,
  printedCardFrame,
} from './support/camera';
import {
  chooseFile,
  downloadFrom,
  fillNewAccount,
  inDialog,
  pickStudent,
  registerAndLink,
  row,
  valueOf,
} from './support/school';
import { startSmtp } from './support/smtp';

const ADMIN = 'office@school.test';
const PARENT = 'robin@example.test';
const SCHOOL = `school create --name Bellevue --currency EUR --timezone Europe/Paris --meal-price 3.50 --admin ${ADMIN}`;
// As a French spreadsheet saves it.
const CLASS_LIST = Buffer.from(
  [
    'Identifiant;Nom;Prénom;Classe',
    '0017;Aubert;Éloïse;CE1',
    '0018;Traoré;Noé;CE1',
    '0019;Bernard;Anaïs;CM2',
  ].join('\r\n'),
  'latin1',
);

async function emptyService(smtpUrl: string) {
  const port = String(await freePort());
  const env = {
    ...SHIFTED_CLOCK,
    PORT: port,
    PUBLIC_URL: `http://localhost:${port}`,
    DATA_DIR: await mkdtemp(path.join(tmpdir(), 'cafeteria-first-day-')),
    SECRET_KEY: randomBytes(32).toString('base64'),
    SMTP_URL: smtpUrl,
    SUPPORT_EMAIL: 'support@school.test',
  };
  const server = await startServer({ args: ['serve'], env });
  onTestFinished(async () => {
    await server.stop();
    await rm(env.DATA_DIR, { recursive: true });
  });
  return { server, env };
}

test('a school runs its first day from an empty database', async ({ skip }) => {
  skip(
    !canRenderPdf && !process.env.CI,
    'Install poppler-utils: pdftoppm shows the printed card to the camera',
  );
  const smtp = await startSmtp();
  const { server, env } = await emptyService(smtp.url);
  const invitation = await smtp.readAfter(ADMIN, EMAILED_LINK, () =>
    runCommand(SCHOOL.split(' '), env),
  );

  const camera = fakeCamera();
  const desk = await openPage(server, {
    path: invitation,
    cameraFile: camera.file,
  });
  await fillNewAccount(desk, 'Dominique Petit');
  await tab(desk, 'Students').click();
  await see(desk, 'No students yet');
  await button(desk, 'Import').click();
  await chooseFile(desk, 'Choose a file', CLASS_LIST);
  await see(desk, 'Éloïse Aubert');
  await button(desk, 'Import the list').click();
  await see(desk, 'New: 3');

  await button(desk, 'Print cards and letters').click();
  await input(desk, 'Class').selectOption({ label: 'CE1 (2)' });
  const cards = await downloadFrom(desk, 'Print the cards');
  const letters = await readFile(await downloadFrom(desk, 'Print the letters'));
  const { text: pages } = await extractText(new Uint8Array(letters));
  expect(pages).toHaveLength(2);
  const letter = pages.find(page => page.includes('Éloïse Aubert'));
  const [linkCode] = /^[A-Z0-9]{8}$/m.exec(letter);

  const phone = await openPage(server);
  await registerAndLink(phone, PARENT, linkCode, submit =>
    smtp.readAfter(PARENT, EMAILED_CODE, submit),
  );
  await see(phone, 'Éloïse Aubert');

  await button(desk, 'Back').click();
  await tab(desk, 'Dashboard').click();
  await row(desk, 'Record top-up').click();
  await pickStudent(desk, 'Éloïse');
  await input(desk, 'Amount').fill('20');
  await button(desk, 'Save top-up').click();
  await expect.poll(() => valueOf(desk, 'Cash')).toBe('€20.00');

  camera.show(printedCardFrame(cards));
  await button(desk, 'Scan').click();
  await see(desk, 'Confirm meal');
  camera.show(blankFrame());
  await button(desk, 'Confirm').click();
  await see(desk, 'Éloïse Aubert served');
  await see(desk, 'balance €16.50');
  await button(desk, 'Undo').click();
  await inDialog(desk, 'Not served').click();
  await inDialog(desk, 'Undo the meal').click();
  await see(desk, 'Meal undone');

  await tab(desk, 'History').click();
  const csv = await readFile(await downloadFrom(desk, 'Export CSV'), 'utf8');
  const rows = csv.trim().split(/\r?\n/).slice(1);
  expect(rows).toHaveLength(3);
  for (const entry of [
    /Counter top-up.*,20\.00,/,
    /Meal,.*,-3\.50,/,
    /Meal undone.*,3\.50,/,
  ])
    expect(rows).toContainEqual(expect.stringMatching(entry));
  await see(phone, 'Meal undone');
  await runCommand(['verify'], env);
});
