import { readFile } from 'node:fs/promises';
import { formatDate, formatMoney, shiftDays } from '@cafeteria/contract';
import { expect, test } from 'vitest';
import {
  atRest,
  button,
  demoServer,
  input,
  newParent,
  openAs,
  see,
  tab,
} from '../support';
import { newFamily, payAt, rows, serveMeal } from '../support/family';

const server = demoServer();

const rowTexts = page => () => rows(page).allTextContents();
const matching = (...patterns) =>
  patterns.map(pattern => expect.stringMatching(pattern));

async function download(page, name) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, name).click(),
  ]);
  return {
    name: file.suggestedFilename(),
    content: await readFile(await file.path(), 'utf8'),
  };
}

async function paidOnline(
  parent,
  studentId,
  amount,
  beforePaying = async () => {},
) {
  const topup = await parent.post('/topups', { studentId, amount });
  await beforePaying();
  await payAt(topup.paymentUrl);
  await expect
    .poll(async () => (await parent.get(`/topups/${topup.id}`)).status)
    .toBe('succeeded');
  return parent.get(`/topups/${topup.id}`);
}

/** Noa: 10.00 in cash, a meal, 20.00 online. Sam: 7.00 in cash. */
async function smallHistory() {
  const family = await newFamily(server, [
    { balance: 1000 },
    { firstName: 'Sam', balance: 700 },
  ]);
  const [noa] = family.children;
  const meal = await serveMeal(family.admin, noa);
  return {
    ...family,
    noa,
    meal,
    topup: await paidOnline(family.parent, noa.id, 2000),
  };
}

test('a top-up that clears after a meal is listed after it', async () => {
  const { admin, parent, email, children } = await newFamily(server, [
    { balance: 400 },
  ]);
  const page = await openAs(server, email, {
    path: `/app/children/${children[0].id}?tab=transactions`,
  });
  await paidOnline(parent, children[0].id, 2000, async () => {
    await serveMeal(admin, children[0]);
    await page.reload();
    await expect
      .poll(rowTexts(page))
      .toEqual(
        matching(/Online top-up.*Pending/, /Meal.*€0\.50/, /Cash.*€4\.00/),
      );
  });
  await expect
    .poll(rowTexts(page))
    .toEqual(
      matching(/Online top-up.*€20\.50/, /Meal.*€0\.50/, /Cash.*€4\.00/),
    );
  await see(page, 'Total +€20.50');
});

test('a poll adds rows without moving the list, near its top or far down', async () => {
  const { admin, email, children } = await newFamily(server, [{}]);
  const studentId = children[0].id;
  const payCash = euros =>
    admin.post('/topups/counter', {
      studentId,
      amount: euros * 100,
      method: 'cash',
    });
  for (let euros = 1; euros <= 220; euros += 1) await payCash(euros);
  const page = await openAs(server, email, {
    path: `/app/children/${studentId}?tab=transactions`,
  });
  const rowOf = euros => rows(page).filter({ hasText: `top-up+€${euros}.00` });
  const scrollTo = row =>
    expect
      .poll(async () => {
        // Never past the last mounted row, so that the wanted one cannot be skipped.
        if ((await row.count()) === 0)
          await rows(page)
            .last()
            .evaluate(last => last.scrollIntoView({ block: 'end' }));
        return row.count();
      })
      .toBe(1);
  await rows(page).first().waitFor();

  for (const [reading, arriving] of [
    [210, 250],
    [70, 260],
  ]) {
    await scrollTo(rowOf(reading));
    await atRest(page);
    await rowOf(reading).evaluate(row =>
      row.scrollIntoView({ block: 'center' }),
    );
    await atRest(page);
    const before = await rowOf(reading).boundingBox();
    await payCash(arriving + 1);
    await payCash(arriving);
    await rowOf(arriving).waitFor();
    await atRest(page);
    const after = await rowOf(reading).boundingBox();
    expect(Math.abs(after.y - before.y)).toBeLessThan(2);
  }

  await scrollTo(rowOf(1));
  await expect.poll(() => rows(page).count()).toBeLessThan(80);
});

test('guardian B sees the amount, but not A’s name, reference or receipt', async () => {
  const { admin, noa, topup } = await smallHistory();
  const other = await newParent(server, 'Robin Other');
  await other.post('/link', await admin.post(`/students/${noa.id}/link-codes`));
  const page = await openAs(server, other.user.email, {
    path: '/app/activity',
  });
  await rows(page).filter({ hasText: '+€20.00' }).click();
  await see(page, 'goes only to the person who paid');
  const shown = await page.locator('body').textContent();
  for (const secret of [
    'Pat Martin',
    topup.reference,
    topup.transactions[0].receiptNumber,
  ])
    expect(shown).not.toContain(secret);
  expect(await button(page, 'Share').count()).toBe(0);

  await button(page, 'Back').click();
  await input(page, 'Amount or receipt number').fill(topup.reference);
  await see(page, 'Nothing matches');
});

test('filters narrow the rows, the totals and the CSV alike, and survive a reload', async () => {
  const { email, meal } = await smallHistory();
  const page = await openAs(server, email, {
    path: '/app/activity',
  });
  const totals = () => page.getByTestId('activity-totals').textContent();
  await expect.poll(totals).toMatch(/4 transactions.*€37\.00.*€3\.50/);

  await button(page, 'Child').click();
  await button(page, 'Noa').click();
  await button(page, 'Type').click();
  await button(page, 'Top-ups').click();
  await expect.poll(totals).toMatch(/2 transactions.*Topped up€30\.00$/);
  await button(page, 'Paid by me').click();
  await expect.poll(() => page.url()).toContain('paidBy');
  await page.reload();
  await expect.poll(rowTexts(page)).toEqual(matching(/Online top-up\+€20\.00/));
  const { content } = await download(page, 'Export as CSV');
  expect(content.trim().split('\n').slice(1)).toEqual(
    matching(/Noa Martin.*20\.00/),
  );

  await button(page, 'Period').click();
  await button(page, 'Last month').click();
  await see(page, 'Nothing matches');
  await button(page, 'Clear filters').click();
  await expect.poll(totals).toMatch(/4 transactions/);

  await button(page, 'Period').click();
  await button(page, 'Choose dates').click();
  await button(
    page,
    formatDate(meal.localDate, 'en', 'EEEE d MMMM yyyy'),
  ).click();
  await button(page, 'Apply').click();
  await expect
    .poll(totals)
    .toContain(
      `4 transactions · ${formatDate(meal.localDate, 'en', 'd\u00a0MMM\u00a0yyyy')}`,
    );
});

test('the Meals filter does not total an undone meal as spent', async () => {
  const { admin, email, meal, children } = await smallHistory();
  await admin.post(`/transactions/${meal.id}/reverse`, {
    reason: 'Wrong child',
  });
  await serveMeal(admin, children[1]);
  const page = await openAs(server, email, {
    path: '/app/activity?kind=meals',
  });
  await expect
    .poll(() => page.getByTestId('activity-totals').textContent())
    .toMatch(/3 transactions.*Spent on 1 meal€3\.50$/);
});

test('search finds an amount, a receipt number and a payment reference', async () => {
  const { email, meal, topup } = await smallHistory();
  const page = await openAs(server, email, { path: '/app/activity' });
  for (const [typed, found] of [
    ['7,00', /Sam Martin/],
    [meal.receiptNumber, /Meal/],
    [topup.reference, /Online top-up/],
  ]) {
    await input(page, 'Amount or receipt number').fill('');
    await input(page, 'Amount or receipt number').pressSequentially(typed);
    await expect.poll(rowTexts(page)).toEqual(matching(found));
    expect(await input(page, 'Amount or receipt number').inputValue()).toBe(
      typed,
    );
  }
});

test('a receipt downloads, links to its correction, and fills in a question', async () => {
  const { admin, email, meal } = await smallHistory();
  await admin.post(`/transactions/${meal.id}/reverse`, {
    reason: 'Wrong child',
  });
  const page = await openAs(server, email, {
    path: `/app/receipts/${meal.id}`,
  });
  await button(page, 'View the correction').click();
  await see(page, 'Wrong child');
  await button(page, 'View the original entry').click();
  await see(page, 'Reversed');

  expect(await download(page, 'Share')).toEqual({
    name: `receipt-${meal.receiptNumber}.pdf`,
    content: expect.stringMatching(/^%PDF/),
  });
  await button(page, 'Ask about this').click();
  expect(await input(page, 'Subject').inputValue()).toContain(
    meal.receiptNumber,
  );
});

test('a shortfall is shown to the payer', async () => {
  const { admin, parent, email, children } = await newFamily(server, [{}]);
  const topup = await paidOnline(parent, children[0].id, 2000);
  await serveMeal(admin, children[0]);
  await fetch(`${topup.paymentUrl}/chargeback`, { method: 'POST' });
  const page = await openAs(server, email, { path: '/app/activity' });
  await rows(page).filter({ hasText: '€3.50 to settle' }).click();
  await see(page, '€3.50 of this had already been spent');
});

test('a statement shows its balances, and downloads as PDF and CSV', async () => {
  const { email, noa } = await smallHistory();
  const page = await openAs(server, email, { path: `/app/children/${noa.id}` });
  await button(page, 'Statement').click();
  await see(page, /^Opening balance€0\.00$/);
  await see(page, /^Closing balance€26\.50$/);
  expect((await download(page, 'Get the PDF statement')).content).toMatch(
    /^%PDF/,
  );
  const { content } = await download(page, 'Export as CSV');
  expect(content.trim().split('\n')).toHaveLength(4);
  await button(page, 'Previous month').click();
  await see(page, /^Closing balance€0\.00$/);
});

test('the calendar marks the day eaten, and a tap opens it', async () => {
  const { admin, email, children } = await newFamily(server, [
    { balance: 1000 },
  ]);
  const { mealDate, localDate } = await serveMeal(admin, children[0], 1);
  expect(mealDate).toBe(shiftDays(localDate, -1));
  const page = await openAs(server, email, {
    path: `/app/children/${children[0].id}/calendar?month=${mealDate}`,
  });
  await see(page, 'Noa had 1 meal, for €3.50');
  await button(
    page,
    `${formatDate(mealDate, 'en', 'EEEE d MMMM yyyy')}, meal served`,
  ).click();
  await expect.poll(rowTexts(page)).toEqual(matching(/Meal.*Recorded late/));
});

test('a bar shows its value and opens the rows that add up to it', async () => {
  const page = await openAs(server, 'parent@demo.test');
  await tab(page, 'Spending').click();
  await button(page, 'Léa').click();
  const [reply] = await Promise.all([
    page.waitForResponse(/\/spending\?.*bucket=month/),
    button(page, '12 months').click(),
  ]);
  const { from, spent } = (await reply.json()).items[0].buckets
    .slice(0, -2)
    .find(each => each.spent > 0);
  const amount = formatMoney(spent, 'EUR', 'en');
  await page.locator('canvas').waitFor();
  await page.getByTestId(`bar-${from}`).click();
  await see(page, `${formatDate(from, 'en', 'LLLL yyyy')}${amount}`);

  await button(page, 'View these transactions').click();
  await expect
    .poll(() => page.getByTestId('activity-totals').textContent())
    .toContain(`meals${amount}`);
});

test('without WebGL the figures are text, and currencies stay apart', async () => {
  const page = await openAs(server, 'parent@demo.test', {
    path: '/app/spending?period=year',
    webgl: false,
  });
  await see(page, 'Spent by month');
  expect(await page.locator('canvas').count()).toBe(0);
  const sections = page
    .getByRole('group')
    .filter({ hasText: 'Spent by month' });
  const [euros, dollars] = (await sections.allTextContents()).sort(
    (one, other) => Number(other.includes('€')) - Number(one.includes('€')),
  );
  expect(euros.match(/\d{4}€/g).length).toBeGreaterThanOrEqual(12);
  expect(euros).not.toContain('NZ$');
  expect(dollars).not.toContain('€');
});
