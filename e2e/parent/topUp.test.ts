import { expect, test } from 'vitest';
import { button, demoServer, input, openAs, see, text } from '../support';
import {
  ACCEPTED_CARD,
  newFamily,
  paymentPageAfter,
  payOnPage,
  REFUSED_CARD,
  rows,
} from '../support/family';

const server = demoServer();

/** Noa has 4.00, and the parent is on the Top up screen. */
async function atTopUp(siblings = []) {
  const family = await newFamily(server, [{ balance: 400 }, ...siblings]);
  const page = await openAs(server, family.email);
  await button(page, 'Top up Noa').click();
  const studentId = family.children[0].id;
  return {
    ...family,
    page,
    balances: async () =>
      Object.fromEntries(
        (await family.parent.get('/children')).items.map(child => [
          child.firstName,
          child.balance,
        ]),
      ),
    statuses: async () =>
      (
        await family.parent.get(
          `/students/${studentId}/transactions?type=topup_online`,
        )
      ).items.map(entry => entry.status),
  };
}

const pressing = (page, name) =>
  paymentPageAfter(page, () => button(page, name).click());

async function startTwenty(page) {
  await button(page, '€20.00').click();
  return pressing(page, 'Pay €20.00');
}

test('acceptance check 3: an accepted card shows Pending, then a balance of 24.00', async () => {
  const { page, statuses } = await atTopUp();
  await button(page, '€20.00').click();
  await see(page, '€24.00');
  await see(page, 'Covers 6 meals');
  const sheet = await pressing(page, 'Pay €20.00');
  expect(await sheet.evaluate(() => window.opener)).toBeNull();
  await see(page, 'Pending');

  await payOnPage(sheet);
  await see(page, 'Success');
  await see(page, '€24.00');
  expect(await statuses()).toEqual(['succeeded']);

  await button(page, 'View receipt for Noa Martin').click();
  await see(page, 'Receipt number');
  await button(page, 'Back').click();
  await button(page, 'Done').click();
  await see(page, 'Recent activity');
  await see(page, '€24.00');
  await expect
    .poll(() => text(page, 'Your payment has arrived').count())
    .toBe(0);
});

test('acceptance check 4: a refused card is marked failed, and the balance stays', async () => {
  const { page, statuses, balances } = await atTopUp();
  await payOnPage(await startTwenty(page), REFUSED_CARD);
  await see(page, 'Your card was declined');
  expect(await statuses()).toEqual(['failed']);
  expect(await balances()).toEqual({ Noa: 400 });

  await button(page, 'Back').click();
  await expect
    .poll(() => rows(page).first().textContent())
    .toMatch(/Failed.*nothing was credited.*hold.*Reference pay_/);
  await rows(page).first().click();
  await see(page, 'Your bank may still show the amount as a hold');
  expect(await button(page, 'Share').count()).toBe(0);
});

test('acceptance check 5: 3.00 gets a message, and no payment session', async () => {
  const { page, statuses } = await atTopUp();
  await input(page, 'Amount for Noa').fill('3.00');
  await button(page, 'Pay').click();
  await see(page, 'A top-up must be between 5.00 and 300.00');
  expect(await input(page, 'Amount for Noa').inputValue()).toBe('3.00');
  expect(page.context().pages()).toHaveLength(1);
  expect(await statuses()).toEqual([]);
});

test('Retry after a decline pays the same top-up', async () => {
  const { page, statuses } = await atTopUp();
  await payOnPage(await startTwenty(page), REFUSED_CARD);
  await payOnPage(await pressing(page, 'Retry'));
  await see(page, 'Success');
  expect(await statuses()).toEqual(['succeeded']);
});

test('a payment survives a closed sheet, a reload and a lost network', async () => {
  const { page, statuses } = await atTopUp();
  await (await startTwenty(page)).close();
  await page.reload();
  await see(page, 'Waiting for your payment');

  await page.goto('/');
  await button(page, 'Top up Noa').click();
  await see(page, 'so that you do not pay twice');
  await button(page, /^Waiting for your payment/).click();
  const sheet = await pressing(page, 'Open the payment page');

  await page.route('**/topups/**', route => route.abort());
  await see(page, 'Offline – last updated');
  await payOnPage(sheet);
  await expect.poll(statuses).toEqual(['succeeded']);
  await page.unroute('**/topups/**');
  await see(page, 'Success');
  await see(page, '€24.00');
});

test('a payment that ended while the app was closed is shown at the next start', async () => {
  const { page, statuses } = await atTopUp();
  const sheet = await startTwenty(page);
  await page.goto('/health');
  await payOnPage(sheet);
  await expect.poll(statuses).toEqual(['succeeded']);
  await page.goto('/');
  await button(page, /^Your payment has arrived/).click();
  await see(page, 'New balance for Noa Martin');
});

test('a lost reply, then a restart, makes one top-up', async () => {
  const { page, statuses } = await atTopUp();
  await page.route('**/topups', async route => {
    if (route.request().method() === 'POST') await route.fetch();
    await route.abort();
  });
  await button(page, '€20.00').click();
  await button(page, 'Pay €20.00').click();
  await button(page, 'Retry').waitFor();
  await expect.poll(() => page.context().pages().length).toBe(1);

  await page.unroute('**/topups');
  await page.reload();
  await see(page, 'Waiting for your payment');
  await button(page, 'Make another payment').click();
  await payOnPage(await startTwenty(page));
  await see(page, 'Success');
  expect(await statuses()).toEqual(['succeeded']);
});

test('a blocked pop-up is explained, and can be opened again', async () => {
  const { page } = await atTopUp();
  await page.evaluate(() => {
    const { open } = window;
    Object.assign(window, {
      open: () => null,
      allow: () => Object.assign(window, { open }),
    });
  });
  await button(page, '€20.00').click();
  await button(page, 'Pay €20.00').click();
  await see(page, 'Your browser blocked the payment page');
  await page.evaluate('void allow()');
  await payOnPage(await pressing(page, 'Open the payment page'));
  await see(page, 'Success');
});

test('two children are topped up in one payment of 300.00 at most', async () => {
  const { page, balances } = await atTopUp([{ firstName: 'Sam' }]);
  await input(page, 'Amount for Noa').fill('12,50');
  await button(page, 'Add Sam').click();
  await input(page, 'Amount for Sam').fill('290');
  await button(page, 'Pay').click();
  await see(page, 'One payment can be 300.00 at most in all');
  await input(page, 'Amount for Sam').fill('30');
  await expect.poll(() => text(page, 'at most in all').count()).toBe(0);

  await payOnPage(await pressing(page, 'Pay €42.50'));
  await see(page, 'New balance for Sam Martin');
  expect(await balances()).toEqual({ Noa: 1650, Sam: 3000 });

  await button(page, 'Done').click();
  await button(page, 'Top up Noa').click();
  await button(page, 'Last time: €12.50').click();
  await button(page, 'Pay €12.50').waitFor();
});

test('with a lost webhook it reads as paid, offers no Retry, and credits on the resend', async () => {
  const { page, balances } = await atTopUp();
  const sheet = await startTwenty(page);
  const paymentUrl = sheet.url();
  await payOnPage(sheet, ACCEPTED_CARD, 'lost');
  await see(page, 'Paid, waiting for confirmation');
  expect(await button(page, /Retry|Open the payment page/).count()).toBe(0);
  expect(await balances()).toEqual({ Noa: 400 });

  await fetch(`${paymentUrl}/resend`, { method: 'POST' });
  await see(page, 'Success');
  expect(await balances()).toEqual({ Noa: 2400 });
});

test('Back asks about a typed amount, and paying it does not', async () => {
  const { page } = await atTopUp();
  await input(page, 'Amount for Noa').fill('23');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await payOnPage(await pressing(page, 'Pay €23.00'));
  await see(page, 'Success');
  expect(await page.getByRole('dialog').count()).toBe(0);
});

test('Pay is disabled offline', async () => {
  const { page } = await atTopUp();
  await button(page, '€20.00').click();
  await page.context().setOffline(true);
  await see(page, 'Topping up needs a connection');
  expect(await button(page, 'Pay €20.00').isDisabled()).toBe(true);
});

test('money moves between two children, up to the balance', async () => {
  const { page, balances, children } = await atTopUp([{ firstName: 'Sam' }]);
  await page.goto(`/app/children/${children[0].id}`);
  await button(page, 'Move money').click();
  await input(page, 'Amount').fill('4.01');
  await button(page, 'Move money').click();
  await see(page, 'Insufficient funds');
  await input(page, 'Amount').fill('1.50');
  await button(page, 'Move money').dblclick();
  await see(page, '€1.50 moved to Sam');
  expect(await balances()).toEqual({ Noa: 250, Sam: 150 });
});
