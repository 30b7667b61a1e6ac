import { errorText, formatMoney } from '@cafeteria/contract';
import { describe, expect, test } from 'vitest';
import { common } from '@cafeteria/mobile/locales/common';
import { entries } from '@cafeteria/mobile/locales/entries';
import { parent as parentWords } from '@cafeteria/mobile/locales/parent';
import { topup } from '@cafeteria/mobile/locales/topup';
import {
  button,
  capture,
  demoServer,
  input,
  newParent,
  openAs,
  see,
  tab,
} from '../support';
import {
  ACCEPTED_CARD,
  newFamily,
  officeOf,
  payAt,
  REFUSED_CARD,
  rows,
  serveMeal,
} from '../support/family';

const server = demoServer();

const LONG_NAME = {
  firstName: 'Marie-Alexandrine',
  lastName: 'de la Rochefoucauld-Wiśniewska',
  className: 'CM2 bilingue section B',
};

async function familyWithLongNames() {
  const family = await newFamily(server, [
    { ...LONG_NAME, balance: 30_000 },
    { firstName: 'Александра', lastName: 'Παπαδοπούλου', balance: 200 },
  ]);
  const studentId = family.children[0].id;
  for (let count = 0; count < 40; count += 1)
    await family.admin.post('/topups/counter', {
      studentId,
      amount: 30_000,
      method: 'card_terminal',
    });
  return { ...family, studentId };
}

describe.each(['en', 'fr'] as const)('the parent’s screens in %s', language => {
  const words = parentWords[language];
  const paying = topup[language];
  const { receipt } = entries[language];
  const money = amount => formatMoney(amount, 'EUR', language);

  async function open(email, path = '/') {
    const page = await openAs(server, email, { language, path });
    const shoot = async (name, awaited, subject?) => {
      await see(page, awaited);
      await expect.poll(() => page.getByRole('progressbar').count()).toBe(0);
      await capture(page, `parent-${name}-${language}`, subject);
    };
    return { page, shoot };
  }

  test('with no child', async () => {
    const { page, shoot } = await open((await newParent(server)).user.email);
    await shoot('home-empty', words.home.linkFirst);
    await button(page, words.link.title).click();
    await input(page, words.link.code).fill('AAAA2222');
    await button(page, words.link.title).click();
    await shoot('link-refused', errorText('link_code_unknown', language));
    await page.goto('/app/children/nobody');
    await shoot('child-missing', words.child.missing);
    await page.goto('/app/receipts/nothing');
    await shoot('receipt-missing', common[language].notFound);
    await page.route('**/transactions/*', route => route.abort());
    await page.reload();
    await shoot('receipt-error', common[language].loadFailed);
  });

  test('with a year of history', async () => {
    const { page, shoot } = await open('parent@demo.test');
    await shoot('home', words.home.recent);
    await button(page, /^Léa Moreau/).click();
    await shoot('child', words.threshold.title);
    await button(page, words.calendar.action).click();
    await button(page, common[language].calendar.previousMonth).click();
    await button(page, new RegExp(words.calendar.ate)).first().click();
    await shoot('calendar', words.calendar.title);
    await page.goBack();
    await button(page, words.statement.title).click();
    await button(page, words.periods.lastMonth).click();
    await shoot('statement', words.statement.closing);
    await button(page, common[language].calendar.chooseDates).click();
    await shoot('statement-dates', common[language].calendar.apply);

    await page.goto('/app/activity');
    await shoot('activity', words.figures.toppedUp);
    await button(page, words.activity.kind).click();
    await shoot('activity-menu', words.activity.allKinds);
    await button(page, words.activity.kinds.topups).click();
    await button(page, words.activity.period).click();
    await button(page, words.periods.schoolYear).click();
    await shoot('activity-filtered', words.activity.clear);
    await input(page, words.activity.search).fill('123.45');
    await shoot('activity-no-match', words.activity.noMatch);

    await tab(page, words.tabs.spending).click();
    await page.locator('canvas').first().waitFor();
    await shoot('spending', words.spending.by.day);
    await button(page, words.spending.periods.year).click();
    await shoot(
      'spending-bars',
      words.spending.by.month,
      page.locator('canvas').first(),
    );
  });

  test('with long names and large amounts', async () => {
    const { admin, email, children, studentId } = await familyWithLongNames();
    const meal = await serveMeal(admin, children[0]);
    await admin.post(`/transactions/${meal.id}/reverse`, {
      reason: 'Scanned the card of a sister who was standing next in the queue',
    });
    await serveMeal(admin, children[0], 2);
    await serveMeal(admin, children[0]);
    const { page, shoot } = await open(email);
    await shoot('home-long', words.home.recent);

    await page.goto(`/app/children/${studentId}?tab=transactions`);
    await shoot('child-long', words.threshold.title);
    await rows(page).nth(4).scrollIntoViewIfNeeded();
    await shoot('child-rows', entries[language].corrects);
    await button(page, new RegExp(words.threshold.title)).click();
    await shoot('threshold', words.threshold.label);
    await page.keyboard.press('Escape');
    await button(page, words.unlink.action).click();
    await shoot('unlink', common[language].cancel);
    await page.keyboard.press('Escape');
    await button(page, paying.move.title).click();
    await input(page, paying.move.amount).fill('1234.56');
    await shoot('move', paying.move.from);

    await page.goto(`/app/receipts/${meal.id}`);
    await button(page, receipt.correction).click();
    await shoot('receipt-correction', receipt.original);
    await page.goto(`/app/children/${children[1].id}`);
    await shoot('child-empty', words.child.noMeals);
    await page.goto(`/app/spending?studentId=${children[1].id}`);
    await shoot('spending-empty', words.spending.none);
    await tab(page, words.tabs.home).click();
    await see(page, words.home.recent);
    await page.context().setOffline(true);
    await shoot('home-offline', common[language].offline);
  });

  test('while paying', async () => {
    const { parent, email, children } = await newFamily(server, [
      { firstName: 'Noa', balance: 400 },
      LONG_NAME,
    ]);
    const studentId = children[0].id;
    const { page, shoot } = await open(
      email,
      `/app/children/${studentId}/top-up`,
    );
    await button(page, money(2000)).click();
    await shoot('top-up', paying.newBalance);
    await page.route('**/topups', route => route.abort());
    await page.getByRole('textbox').press('Enter');
    await shoot('top-up-failed', common[language].failure.network);
    await page.unroute('**/topups');
    await page.reload();
    await shoot('top-up-resumed', paying.unfinished.unansweredHint);
    await button(
      page,
      paying.addSibling.replace('{{name}}', LONG_NAME.firstName),
    ).click();
    await page.getByRole('textbox').last().fill('3');
    await button(page, paying.pay).click();
    await shoot(
      'top-up-refused',
      errorText('topup_range', language),
      page.getByRole('textbox').last(),
    );

    async function pay(state, card?, scenario?) {
      const { id, paymentUrl, transactions } = await parent.post('/topups', {
        studentId,
        amount: 2000,
        siblings:
          state === 'succeeded'
            ? [{ studentId: children[1].id, amount: 28_000 }]
            : [],
      });
      if (card) await payAt(paymentUrl, card, scenario);
      await page.goto(`/app/payments/${id}`);
      await shoot(`payment-${state}`, paying.states[state].title);
      return transactions[0].id;
    }
    const paid = await pay('succeeded', ACCEPTED_CARD);
    const declined = await pay('declined', REFUSED_CARD);
    await pay('awaiting_payment');
    await pay('paid_unconfirmed', ACCEPTED_CARD, 'lost');
    await pay('being_checked', ACCEPTED_CARD, 'wrong-amount');

    // These take an outage or a long wait to reach, so the last payment is dressed as each.
    const shown = await parent.get(`/topups/${page.url().split('/').at(-1)}`);
    for (const [detail, status] of Object.entries({
      starting: 'pending',
      processing: 'pending',
      not_completed: 'failed',
      closed_by_school: 'failed',
    })) {
      await page.route('**/topups/**', route =>
        route.fulfill({ json: { ...shown, status, detail } }),
      );
      await page.reload();
      await shoot(`payment-${detail}`, paying.states[detail].title);
      await page.unroute('**/topups/**');
    }

    await page.route('**/transactions/*', () => {});
    await page.goto(`/app/receipts/${paid}`);
    await page.getByRole('progressbar').waitFor();
    await capture(page, `parent-loading-${language}`);
    await page.unroute('**/transactions/*');
    await page.reload();
    await shoot('receipt', receipt.number);
    await page.goto(`/app/receipts/${declined}`);
    await shoot('receipt-declined', receipt.viewPayment);
    await page.goto('/app/activity');
    await shoot('activity-pending', entries[language].declined);
    await page.goto(`/app/children/${studentId}/top-up`);
    await shoot('top-up-unfinished', paying.unfinished.hint);
    await page.goto('/');
    await shoot('home-pending', paying.states.paid_unconfirmed.title);

    await (
      await officeOf(server)
    ).patch(`/students/${studentId}`, { status: 'archived' });
    await page.goto(`/app/children/${studentId}`);
    await shoot('child-archived', words.child.archived);
    await page.goto(`/app/children/${studentId}/top-up`);
    await shoot('top-up-unavailable', paying.unavailable.title);
  });
});
