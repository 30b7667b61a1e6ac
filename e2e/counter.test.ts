import { readFile } from 'node:fs/promises';
import { beforeAll, expect, test } from 'vitest';
import {
  apiAs,
  button,
  demoServer,
  input,
  newStudent,
  openAs,
  see,
  serverNow,
  setClock,
  tab,
  text,
  type Api,
} from './support';
import { blankFrame, cardFrame, fakeCamera, qrFrame } from './support/camera';
import {
  downloadFrom,
  inDialog,
  pickStudent,
  row,
  studentWithQr,
  typeCode,
  valueOf,
} from './support/school';

const SEARCH = 'Name or card number';

const server = demoServer();
let admin: Api;
beforeAll(async () => {
  admin = await apiAs(server, 'admin@demo.test');
});

const till = (path: string, options = {}) =>
  openAs(server, 'staff@demo.test', { path: `/app/${path}`, ...options });
const balanceOf = async ({ id }) =>
  (await admin.get(`/students/${id}`)).balance;
const entriesOf = async ({ id }) =>
  (await admin.get(`/students/${id}/transactions`)).items;
const named = (firstName: string, balance = 0) =>
  newStudent(admin, { firstName, lastName: 'Counter', balance });

test('acceptance check 6: a scanned QR code and Confirm debit one meal', async () => {
  const student = await studentWithQr(server, admin, { balance: 1000 });
  const camera = fakeCamera(qrFrame(student.qr));
  const page = await till('dashboard', { cameraFile: camera.file });
  const before = Number(await valueOf(page, 'Meals served'));

  await button(page, 'Scan').click();
  await see(page, 'Confirm meal');
  await see(page, 'Noa Martin');
  expect(await valueOf(page, 'Balance')).toBe('€10.00');
  expect(await valueOf(page, 'Meal price')).toBe('€3.50');
  await button(page, 'Confirm').click();

  await see(page, '€3.50 debited · balance €6.50');
  await page.locator('video').waitFor();
  expect(await balanceOf(student)).toBe(650);
  await tab(page, 'Dashboard').click();
  await expect.poll(() => valueOf(page, 'Meals served')).toBe(`${before + 1}`);
  expect(await page.locator('video').count()).toBe(0);
});

test('acceptance check 7: a second scan on the same day debits nothing', async () => {
  const student = await studentWithQr(server, admin, { balance: 1000 });
  const camera = fakeCamera(qrFrame(student.qr));
  const page = await till('scan', { cameraFile: camera.file });
  await button(page, 'Confirm').click();

  await see(page, /Already served at \d\d:\d\d/);
  expect(await button(page, 'Confirm').count()).toBe(0);
  expect(await balanceOf(student)).toBe(650);
});

test('acceptance check 10: offline, Scan shows the bar and Confirm is disabled', async () => {
  const student = await named('Odile', 1000);
  const page = await till('scan');
  await pickStudent(page, 'Odile');
  await expect.poll(() => button(page, 'Confirm').isEnabled()).toBe(true);

  await page.context().setOffline(true);
  const expectOffline = async () => {
    await see(page, /Offline – last updated/);
    await see(page, 'No connection, serve and record later');
    expect(await button(page, 'Confirm').isDisabled()).toBe(true);
  };
  await expectOffline();
  await button(page, 'Cancel').click();
  await see(page, 'Note each name');
  await expectOffline();
  await tab(page, 'Dashboard').click();
  await row(page, 'Record top-up').click();
  expect(await button(page, 'Save top-up').isDisabled()).toBe(true);
  await button(page, 'Back').click();

  await page.context().setOffline(false);
  await row(page, 'Record an earlier meal').click();
  await input(page, 'Day of the meal').selectOption({ label: 'Yesterday' });
  await pickStudent(page, 'Odile');
  await button(page, 'Record the meal').click();
  await see(page, 'Meal recorded for Odile Counter');
  const [meal] = await entriesOf(student);
  expect(meal.balanceAfter).toBe(650);
  expect(meal.mealDate < meal.localDate).toBe(true);
});

test('cards are read one after another, and Undo gives a meal back', async () => {
  const [first, second] = [await named('Ada', 400), await named('Ben', 700)];
  const camera = fakeCamera(cardFrame(first.cardCode));
  const page = await till('scan', { cameraFile: camera.file });
  await see(page, 'Ada Counter');
  camera.show(cardFrame(second.cardCode));
  await button(page, 'Confirm').click();
  await see(page, 'Ben Counter');
  camera.show(blankFrame());
  await button(page, 'Confirm').click();

  await see(page, 'Ben Counter served');
  await button(page, 'Undo').click();
  await inDialog(page, 'Undo the meal').click();
  await see(page, 'Fill this in');
  await inDialog(page, 'Wrong student').click();
  await inDialog(page, 'Undo the meal').click();
  await see(page, 'Meal undone');
  expect([await balanceOf(first), await balanceOf(second)]).toEqual([50, 700]);

  await pickStudent(page, 'Ben');
  await button(page, 'Confirm').click();
  await see(page, 'balance €3.50');
});

test('a camera that starts after Scan has closed is turned off', async () => {
  const page = await till('dashboard', { cameraFile: fakeCamera().file });
  const camera = await page.evaluateHandle(() => {
    const devices = navigator.mediaDevices;
    const open = devices.getUserMedia.bind(devices);
    const slow = { streams: [], finishStarting: () => {} };
    const started = new Promise<void>(resolve => {
      slow.finishStarting = resolve;
    });
    devices.getUserMedia = async constraints => {
      const stream = await open(constraints);
      slow.streams.push(stream);
      return started.then(() => stream);
    };
    return slow;
  });
  const running = () =>
    camera.evaluate(({ streams }) => streams.map(stream => stream.active));

  await button(page, 'Scan').click();
  await expect.poll(running).toEqual([true]);
  await tab(page, 'Dashboard').click();
  await see(page, 'Meals served');
  await camera.evaluate(slow => slow.finishStarting());
  await expect.poll(running).toEqual([false]);

  await button(page, 'Scan').click();
  await expect.poll(running).toEqual([false, true]);
});

test('a keyboard-style scanner serves a queue with no tap on the field', async () => {
  const withCard = await named('Cleo', 1000);
  const withQr = await studentWithQr(server, admin, {
    firstName: 'Dario',
    balance: 1000,
  });
  const page = await till('scan');
  await input(page, SEARCH).click();
  await typeCode(page, 'NO-SUCH-CARD-1');
  await see(page, 'No student has this code');
  await typeCode(page, withCard.cardCode);
  await see(page, 'Cleo Counter');
  // The next child is early: this must neither switch student nor confirm.
  await typeCode(page, withQr.qr);
  await button(page, 'Confirm').click();
  await see(page, 'Cleo Counter served');

  await page.locator('input:focus').waitFor();
  await typeCode(page, withQr.qr);
  await see(page, 'Dario Martin');
  expect(await balanceOf(withQr)).toBe(1000);
});

test('a keyboard-style scanner reads a card that looks like a name, and a name stays a search', async () => {
  await newStudent(admin, {
    firstName: 'Wanda',
    cardCode: 'KQXW',
    balance: 1000,
  });
  const page = await till('scan');
  await input(page, SEARCH).click();
  const lookedUp = page.waitForResponse('**/scan');
  await typeCode(page, 'Wanda');
  await lookedUp;
  await see(page, 'Wanda Martin');
  expect(await input(page, SEARCH).inputValue()).toBe('Wanda');
  expect(await page.getByRole('alert').count()).toBe(0);

  await input(page, SEARCH).clear();
  await typeCode(page, 'KQXW');
  await button(page, 'Confirm').click();
  await see(page, 'Wanda Martin served');
  await page.locator('input:focus').waitFor();
  await typeCode(page, 'KQXW');
  await see(page, 'Nothing was debited');
  await expect.poll(() => input(page, SEARCH).inputValue()).toBe('');
});

test('a short balance is topped up from Confirm, which then serves', async () => {
  const student = await named('Elio', 100);
  const page = await till('scan');
  await pickStudent(page, 'Elio');
  await see(page, '€2.50 more is needed');
  await page.reload();
  await see(page, 'Insufficient funds');
  expect(await button(page, 'Confirm').isDisabled()).toBe(true);

  await button(page, 'Record top-up').click();
  await input(page, 'Amount').click();
  await typeCode(page, '40012345');
  await button(page, 'Save top-up').click();
  await see(page, 'The amount can be 300.00 at most');
  expect(await entriesOf(student)).toHaveLength(1);

  await input(page, 'Amount').fill('12,50');
  await button(page, 'Card terminal').click();
  await button(page, 'Save top-up').click();
  await button(page, 'Confirm').click();
  await see(page, 'balance €10.00');
  expect((await entriesOf(student))[1]).toMatchObject({
    amount: 1250,
    method: 'card_terminal',
  });
});

test('a top-up whose reply was lost is recorded once', async () => {
  const student = await named('Fern');
  const page = await till(`record-top-up?studentId=${student.id}`);
  await page.route(
    '**/topups/counter',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await input(page, 'Amount').fill('20');
  await button(page, 'Save top-up').click();
  await button(page, 'Retry').click();
  await see(page, '€20.00 added for Fern Counter');
  expect(await entriesOf(student)).toHaveLength(1);
});

test('of two tills that confirm one student, the second reads Already served', async () => {
  const student = await named('Gus', 350);
  const page = await till('scan');
  await pickStudent(page, 'Gus');
  await page.route('**/checkins', async route => {
    await admin.post('/checkins', { code: student.cardCode });
    await route.continue();
  });
  await button(page, 'Confirm').click();
  await see(page, /Already served at/);
  expect(await button(page, 'Confirm').isDisabled()).toBe(true);
  expect(await entriesOf(student)).toHaveLength(2);
});

test('search ignores accents and apostrophes', async () => {
  const page = await till('scan');
  for (const [typed, name] of Object.entries({
    zoe: 'Zoë Lambert',
    lukasz: 'Łukasz Wiśniewski',
    soren: 'Søren O’Neil',
    xyzzy: 'No student matches',
    oneil: 'Søren O’Neil',
  })) {
    await input(page, SEARCH).fill(typed);
    await expect.poll(() => text(page, name).isVisible()).toBe(true);
  }
});

test('history filters, totals and exports a top-up that was undone and redone', async () => {
  const student = await named('Hana', 5000);
  const page = await till('history');
  await button(page, 'Student').click();
  await pickStudent(page, 'Hana');
  await expect.poll(() => valueOf(page, 'Cash')).toBe('+€50.00');

  await row(page, 'Counter top-up').click();
  await button(page, 'Undo').click();
  await input(page, 'Reason').fill('It was 5.00');
  await inDialog(page, 'Undo the top-up').click();
  await see(page, 'Top-up undone');
  await admin.post('/topups/counter', {
    studentId: student.id,
    amount: 500,
    method: 'cash',
  });
  await page.goBack();
  await button(page, 'Type').click();
  await inDialog(page, 'Counter top-up').click();
  await page.reload();
  await expect.poll(() => valueOf(page, 'Cash')).toBe('+€5.00');

  const csv = await readFile(await downloadFrom(page, 'Export CSV'), 'utf8');
  expect(csv.trim().split('\n').slice(1)).toEqual(
    Array(3).fill(expect.stringContaining('Hana')),
  );
  await button(page, 'Counter top-up').click();
  await inDialog(page, 'Meal').click();
  await see(page, 'No entries match');
});

test('undoing a top-up that was partly spent tells of the shortfall', async () => {
  const student = await named('Jude', 5000);
  const [cash] = await entriesOf(student);
  await admin.post('/checkins', { code: student.cardCode });
  const page = await till(`receipts/${cash.id}`);
  await button(page, 'Undo').click();
  await inDialog(page, 'Wrong amount').click();
  await inDialog(page, 'Undo the top-up').click();
  await see(page, '€3.50 was already spent');
  expect(await balanceOf(student)).toBe(0);
});

// These move the clock, so they come last.
test('acceptance check 8: a QR code over two minutes old has expired', async () => {
  const student = await studentWithQr(server, admin, { balance: 1000 });
  const camera = fakeCamera(qrFrame(student.qr));
  await setClock(server, serverNow() + 125_000);
  const page = await till('scan', { cameraFile: camera.file });
  await see(page, 'Code expired');
  expect(await balanceOf(student)).toBe(1000);
});

test('a Confirm left open past its ticket asks again, at the new price', async () => {
  const student = await named('Iris', 1000);
  const page = await till('scan');
  await pickStudent(page, 'Iris');
  await expect.poll(() => button(page, 'Confirm').isEnabled()).toBe(true);
  await admin.patch('/school', { mealPrice: 400 });
  await setClock(server, serverNow() + 600_000);

  await button(page, 'Confirm').click();
  await see(page, 'Check the price, then confirm again');
  await expect.poll(() => valueOf(page, 'Meal price')).toBe('€4.00');
  await button(page, 'Confirm').click();
  await see(page, 'Iris Counter served');
  expect(await balanceOf(student)).toBe(600);
});
