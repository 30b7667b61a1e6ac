import { expect, test } from 'vitest';
import {
  button,
  demoServer,
  input,
  newStudent,
  onServerTime,
  openAs,
  see,
  tab,
  text,
} from '../support';
import { newFamily, rows, serveMeal } from '../support/family';

const server = demoServer();

const storedText = page =>
  page.evaluate(() => JSON.stringify({ ...sessionStorage }));

test('acceptance check 2: a link code shows the child’s card, and works once', async () => {
  const { admin, email } = await newFamily(server, []);
  const student = await newStudent(admin, { balance: 400 });
  const { code } = await admin.post(`/students/${student.id}/link-codes`);
  const page = await openAs(server, email);
  await see(page, 'Link your first child');
  await button(page, 'Link child').click();
  await input(page, 'Link code').fill(` ${code.toLowerCase()}`);
  await button(page, 'Link child').click();
  await expect
    .poll(() => page.getByRole('group', { name: 'Noa Martin' }).textContent())
    .toMatch(/4A.*€4\.00.*Low balance.*No meal yet.*Covers 1 meal/);

  await button(page, 'Link another child').click();
  await input(page, 'Link code').fill(code);
  await page.keyboard.press('Enter');
  await see(page, 'Code already used');
});

test('the threshold is edited, and the badge follows it', async () => {
  const { parent, email, children } = await newFamily(server, [
    { balance: 1200 },
  ]);
  const page = await openAs(server, email, {
    path: `/app/children/${children[0].id}`,
  });
  await button(page, /^Low-balance alert/).click();
  await input(page, 'Alert me below').fill('1.000');
  await button(page, 'Save').click();
  await see(page, 'Use at most two decimals');
  await input(page, 'Alert me below').fill('15,5');
  await button(page, 'Save').click();
  await see(page, 'Below €15.50');
  await see(page, 'Low balance');
  expect((await parent.get('/children')).items[0].lowThreshold).toBe(1550);
});

test('an archived child keeps the history and the balance, and takes no top-up', async () => {
  const { admin, email, children } = await newFamily(server, [
    { balance: 1000 },
  ]);
  await serveMeal(admin, children[0]);
  await admin.patch(`/students/${children[0].id}`, { status: 'archived' });
  const page = await openAs(server, email);
  await button(page, /^Noa Martin/).click();
  await see(page, 'Left the school');
  await expect
    .poll(() => rows(page).allTextContents())
    .toEqual([expect.stringContaining('€6.50')]);
  expect(await button(page, 'Top up Noa').count()).toBe(0);
});

test('what was loaded stays readable after a restart with no server', async () => {
  const { admin, email, children } = await newFamily(server, [
    { balance: 1000 },
  ]);
  await serveMeal(admin, children[0]);
  const page = await openAs(server, email, { prepare: onServerTime });
  await see(page, 'Ate today at');
  await button(page, /^Noa Martin/).click();
  await button(page, 'Transactions').click();
  await see(page, 'Counter top-up');

  // A phone has the app itself installed, so only its calls fail.
  await page.route('**/*', route =>
    ['xhr', 'fetch'].includes(route.request().resourceType())
      ? route.abort()
      : route.continue(),
  );
  await page.reload();
  await see(page, /Offline – last updated \d\d:\d\d/);
  await expect.poll(() => rows(page).count()).toBe(2);
  await expect.poll(() => button(page, 'Top up Noa').isDisabled()).toBe(true);
});

test('an unlinked child is dropped from the screens and from storage', async () => {
  const { parent, email, children } = await newFamily(server, [
    { balance: 1000 },
    { firstName: 'Samuel', balance: 500 },
    { firstName: 'Isaure', balance: 700 },
  ]);
  const page = await openAs(server, email);
  await tab(page, 'Activity').click();
  await see(page, '3 transactions');
  await tab(page, 'Home').click();
  await button(page, /^Samuel Martin/).click();
  await button(page, 'Unlink').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Unlink' })
    .click();
  await see(page, 'Samuel was unlinked');
  await button(page, /^Isaure Martin/).waitFor();
  expect(await text(page, 'Samuel Martin').count()).toBe(0);
  expect(await storedText(page)).not.toContain('Samuel');

  await parent.delete(`/children/${children[2].id}`);
  await page.reload();
  await expect.poll(() => storedText(page)).not.toContain('Isaure');
  await tab(page, 'Activity').click();
  await see(page, '1 transaction');
});
