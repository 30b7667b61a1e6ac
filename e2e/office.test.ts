import { readFile } from 'node:fs/promises';
import { extractText } from 'unpdf';
import { beforeAll, expect, test } from 'vitest';
import {
  apiAs,
  button,
  demoServer,
  EMAILED_LINK,
  input,
  newParent,
  newSession,
  newStudent,
  openAs,
  readMailAfter,
  see,
  type Api,
} from './support';
import {
  chooseFile,
  downloadFrom,
  inDialog,
  openStudent,
  payOnline,
  pickStudent,
  row,
  valueOf,
} from './support/school';

const HEADER = 'Student ID,First name,Last name,Class,Opening balance';

const server = demoServer();
let admin: Api;
let parent: Api;
beforeAll(async () => {
  admin = await apiAs(server, 'admin@demo.test');
  parent = await newParent(server);
});

const desk = (path: string) =>
  openAs(server, 'admin@demo.test', { path: `/app/${path}` });
const current = ({ id }) => admin.get(`/students/${id}`);
const find = async (q: string) => (await admin.get(`/students?q=${q}`)).items;

test('a student is created, edited, given another card and invited', async () => {
  const other = await newStudent(admin);
  const page = await desk('students');
  await button(page, 'Add').click();
  await input(page, 'First name').fill('Yusuf');
  await button(page, 'Back').click();
  await inDialog(page, 'Keep editing').click();
  await input(page, 'Last name').fill('Aydın');
  await input(page, 'Card number').fill(other.cardCode);
  await button(page, 'Save').click();
  await see(page, 'Another student has this card');
  await input(page, 'Card number').fill('0012345');
  await button(page, 'Save').click();

  await button(page, 'Edit').click();
  await input(page, 'Class').fill('6B');
  await button(page, 'Save').click();
  await expect.poll(() => valueOf(page, 'Class')).toBe('6B');
  expect(await valueOf(page, 'Card number')).toBe('0012345');

  await row(page, 'Issue a new card').click();
  await inDialog(page, 'Issue a new card').click();
  await see(page, 'New card issued');
  const [{ cardCode }] = await find('Yusuf');
  expect(cardCode).not.toBe('0012345');
  const card = await readFile(await downloadFrom(page, 'Print the card'));
  expect((await extractText(new Uint8Array(card))).text[0]).toContain(cardCode);

  await row(page, 'Invite the student').click();
  await input(page, 'Email').fill('yusuf@example.test');
  await readMailAfter(server, 'yusuf@example.test', EMAILED_LINK, () =>
    inDialog(page, 'Send the invitation').click(),
  );
});

test('a leaver is archived, emptied, unlinked and erased', async () => {
  const leaver = await newStudent(admin, {
    firstName: 'Wanda',
    balance: 650,
    parent,
  });
  const sibling = await newStudent(admin, { firstName: 'Wim' });
  const page = await desk('students');
  await openStudent(page, 'Wanda');
  for (const label of ['Archive', 'Restore', 'Archive']) {
    await button(page, label).click();
    if (label === 'Archive') await inDialog(page, label).click();
  }
  await see(page, 'Refund or move this student’s balance first');

  await row(page, 'Move money').click();
  await pickStudent(page, 'Wim');
  await input(page, 'Amount').fill('7');
  await button(page, 'Move the money').click();
  await see(page, 'Insufficient funds');
  await input(page, 'Amount').fill('6');
  await button(page, 'Move the money').click();
  await expect.poll(() => valueOf(page, 'Balance')).toBe('€0.50');
  await row(page, 'Pay out in cash').click();
  await inDialog(page, 'Record the payout').click();
  await see(page, '€0.50 paid out');
  expect((await current(sibling)).balance).toBe(600);

  await button(page, 'Remove Pat Martin').click();
  await inDialog(page, 'Remove').click();
  await see(page, 'No guardian is linked yet');
  await button(page, 'Erase personal details').click();
  await inDialog(page, 'Erase for good').click();
  await see(page, 'The entries stay for the accounts');
  expect(await current(leaver)).toMatchObject({ erased: true, balance: 0 });
  expect(await page.evaluate(() => JSON.stringify(sessionStorage))).not.toMatch(
    /Wanda Martin|"firstName\\":\\"Wanda/,
  );
});

test('an import waits for its problems to be fixed and its names confirmed', async () => {
  const page = await desk('import');
  await chooseFile(page, 'Choose a file', 'just,some\nwords,here');
  await see(page, 'No header row');
  await chooseFile(
    page,
    'Choose a file',
    `${HEADER}\n901,Ulla,Berg,2A,4.50\n901,Ugo,Ricci,2A,`,
  );
  await see(page, 'Nothing is imported while a problem remains');
  await see(page, /^Line 3$/);
  expect(await button(page, 'Import the list').count()).toBe(0);

  await chooseFile(
    page,
    'Choose another file',
    `${HEADER}\n901,Ulla,Berg,2A,4.50`,
  );
  await button(page, 'Import the list').click();
  await see(page, 'New: 1 · Updated: 0');
  const [before] = await find('Ulla');

  await page.reload();
  await chooseFile(page, 'Choose a file', `${HEADER}\n901,Ulla,Lind,3A,99`);
  expect(await button(page, 'Import the list').isDisabled()).toBe(true);
  await page.getByRole('checkbox').check();
  await button(page, 'Import the list').click();
  await see(page, 'New: 0 · Updated: 1');
  expect(await current(before)).toMatchObject({
    lastName: 'Lind',
    balance: 450,
    cardCode: before.cardCode,
  });
});

test('a preview of 10,000 students draws only the rows in view', async () => {
  const lines = Array.from(
    { length: 10_000 },
    (_, index) => `L${index},Pupil,Number${index},1A,`,
  );
  const page = await desk('import');
  await chooseFile(page, 'Choose a file', [HEADER, ...lines].join('\n'));
  await see(page, 'Pupil Number0');
  expect(await valueOf(page, 'New')).toBe('10000');
  expect(await page.getByText(/^Pupil Number/).count()).toBeLessThan(100);
});

test('staff are invited, withdrawn, disabled and enabled', async () => {
  const page = await desk('dashboard');
  await button(page, 'Staff').click();
  await button(page, 'Invite a colleague').click();
  await input(page, 'Email').fill('new@example.test');
  await inDialog(page, 'Send the invitation').click();
  await button(page, 'Withdraw new@example.test').click();
  await inDialog(page, 'Withdraw').click();
  await button(page, 'Withdraw new@example.test').waitFor({ state: 'hidden' });

  await button(page, 'Disable Samira Haddad').click();
  await inDialog(page, 'Disable').click();
  await see(page, 'Account disabled');
  await expect(newSession(server, 'staff@demo.test')).rejects.toThrow('401');
  await button(page, 'Enable Samira Haddad').click();
  await inDialog(page, 'Enable').click();
  await see(page, 'Account enabled');
  expect(await button(page, 'Disable Antoine Leroy').count()).toBe(0);
});

test('an online top-up is refunded in part from its receipt', async () => {
  const student = await newStudent(admin, { parent });
  await payOnline(parent, student.id, 2000);
  await expect.poll(async () => (await current(student)).balance).toBe(2000);
  const page = await desk(`students/${student.id}/entries`);
  await row(page, 'Online top-up').click();
  await button(page, 'Refund to the original payment').click();
  await input(page, 'Amount').fill('0.50');
  await inDialog(page, 'Refund').click();
  await see(page, 'Pay out amounts under 1.00 in cash');
  await input(page, 'Amount').fill('8,20');
  await inDialog(page, 'Refund').click();
  await see(page, /€8.20 (refunded|sent)/);
  expect((await current(student)).balance).toBe(1180);
});

test('a mismatched payment is settled only after a warning', async () => {
  const student = await newStudent(admin, { parent });
  const topup = await payOnline(parent, student.id, 2000, 'wrong-amount');
  await expect
    .poll(async () => (await admin.get('/attention')).items.length)
    .toBe(1);
  const page = await desk('dashboard');
  await row(page, 'Needs attention').click();
  await see(page, 'Payment does not match');
  await button(page, 'Mark as settled').click();
  await see(page, 'This ends the payment for good');
  await inDialog(page, 'Mark as settled').click();
  await see(page, 'Nothing needs attention');
  expect((await parent.get(`/topups/${topup.id}`)).detail).toBe(
    'closed_by_school',
  );
});

test('a support message is answered by email', async () => {
  const { id: studentId } = await newStudent(admin, { parent });
  await parent.post('/support', {
    subject: 'Lost card',
    body: '<b>It fell</b> in the pool',
    studentId,
  });
  const page = await desk('inbox');
  await row(page, 'Lost card').click();
  await see(page, '<b>It fell</b> in the pool');
  await input(page, 'Reply').fill('A new one is printed');
  await readMailAfter(server, parent.user.email, /A new one is printed/, () =>
    button(page, 'Send the reply').click(),
  );
  await see(page, 'No messages here');
  await button(page, 'Answered').click();
  await row(page, 'Lost card').click();
  await page.reload();
  await see(page, 'A new one is printed');
});

test('the meal price is changed', async () => {
  const page = await desk('dashboard');
  await row(page, 'Meal price').click();
  await input(page, 'Amount').fill('3,8');
  await inDialog(page, 'Save').click();
  await see(page, 'The meal price is now €3.80');
  expect((await admin.get('/school')).mealPrice).toBe(380);
});
