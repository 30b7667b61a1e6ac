import { createHmac } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import { verifyLedger } from '../../src/ledger/verify';
import { paymentScene } from '../support/payments';
import {
  DAY,
  dump,
  HOUR,
  MINUTE,
  PASSWORD,
  sharedWorld,
} from '../support/world';

const world = sharedWorld();
const scene = (balance?: number) => paymentScene(world, balance);
const kindsOf = items => items.map(item => `${item.kind} ${item.amount}`);

afterAll(async () =>
  expect((await verifyLedger(world.db())).problems).toEqual([]),
);

function sendEvent(school, event, signingSchool = school) {
  const body = JSON.stringify(event);
  const key = world.sandbox.profiles.get(
    `pro_${signingSchool?.id}`,
  )?.webhookKey;
  const headers = key && {
    'x-webhook-signature-512': createHmac('sha512', key)
      .update(body)
      .digest('hex'),
  };
  return world.stranger.outcome(
    'POST',
    `/webhooks/payments/${school.id}`,
    body,
    { headers },
  );
}

describe('acceptance checks', () => {
  test('3: 4.00 and an accepted 20.00 are pending, then 24.00', async () => {
    const { start, deliver, balance, history, receipts } = await scene();
    const topup = await start();
    expect([
      topup.status,
      topup.transactions[0].status,
      await balance(),
    ]).toEqual(['pending', 'pending', 400]);
    await deliver(world.sandbox.attempt(topup.payment, true));
    expect((await history())[0]).toMatchObject({
      id: topup.transactions[0].id,
      status: 'succeeded',
      balanceAfter: 2400,
    });
    expect(await receipts()).toMatchObject([
      { text: expect.stringMatching(/€20\.00.*€24\.00/) },
    ]);
  });

  test('4: a refused card fails the transaction and leaves the balance', async () => {
    const { start, deliver, balance, history } = await scene();
    await deliver(world.sandbox.attempt((await start()).payment, false));
    expect((await history())[0]).toMatchObject({
      status: 'failed',
      detail: 'declined',
      seq: null,
      receiptNumber: null,
    });
    expect(await balance()).toBe(400);
  });

  test.each([300, 499, 30_001])(
    '5: %i is refused, and no payment is opened',
    async amount => {
      const { parent, child } = await scene();
      const before = world.sandbox.payments.size;
      expect(
        await parent.outcome('POST', '/topups', {
          studentId: child.id,
          amount,
        }),
      ).toBe('400 topup_range');
      expect(world.sandbox.payments.size).toBe(before);
    },
  );
});

test('scenario 1: a double tap or a retry gives the same top-up and payment URL', async () => {
  const { start, parent } = await scene();
  const again = () => start({}, parent, { key: 'tap' });
  const topups = [...(await Promise.all([again(), again()])), await again()];
  expect(
    new Set(topups.map(({ id, paymentUrl }) => `${id} ${paymentUrl}`)).size,
  ).toBe(1);
  expect((await parent.get('/topups')).items).toMatchObject([
    { payable: true },
  ]);
});

test('scenario 2: a webhook that comes twice, at once, or under a new id credits once', async () => {
  const { start, deliver, balance, receipts } = await scene();
  const [event] = world.sandbox.attempt((await start()).payment, true);
  const renamed = { ...event, body: event.body.replace('"evt_', '"evt_2') };
  await Promise.all(
    [event, event, renamed, renamed].map(each => deliver([each])),
  );
  await deliver([event]);
  await world.pass(HOUR);
  expect([await balance(), (await receipts()).length]).toEqual([2400, 1]);
});

describe('scenario 3: an old failure after the success', () => {
  test('as a late webhook', async () => {
    const { start, deliver, balance } = await scene();
    const topup = await start();
    const failure = world.sandbox.attempt(topup.payment, false);
    await deliver([...world.sandbox.attempt(topup.payment, true), ...failure]);
    expect([await topup.state(), await balance()]).toEqual(['succeeded', 2400]);
  });

  test('as a slow reply from the provider', async () => {
    const { start, deliver, balance, school } = await scene();
    const topup = await start();
    const failure = world.sandbox.attempt(topup.payment, false);
    world.provider.fail('GET /payments/:id', () =>
      deliver(world.sandbox.attempt(topup.payment, true)),
    );
    await deliver(failure);
    expect([
      await topup.state(),
      await balance(),
      await school.attention(),
    ]).toEqual(['succeeded', 2400, []]);
  });
});

describe('scenario 4: failed becomes succeeded', () => {
  test('declined, then paid on the same link', async () => {
    const { start, deliver, parent, history, receipts } = await scene();
    const topup = await start();
    await deliver(world.sandbox.attempt(topup.payment, false));
    expect(await parent.get(`/topups/${topup.id}`)).toMatchObject({
      status: 'failed',
      payable: true,
      paymentUrl: topup.paymentUrl,
    });
    await deliver(world.sandbox.attempt(topup.payment, true));
    expect((await history()).map(entry => entry.balanceAfter)).toEqual([
      2400, 400,
    ]);
    expect(await receipts()).toHaveLength(1);
  });

  test('a declined link is no longer offered once it has expired', async () => {
    const { start, deliver, parent } = await scene();
    const topup = await start();
    await deliver(world.sandbox.attempt(topup.payment, false));
    await world.pass(15 * MINUTE);
    expect(await parent.get(`/topups/${topup.id}`)).toMatchObject({
      detail: 'declined',
      payable: false,
    });
  });

  test('paid after we gave up, with no cancel sent during 3-D Secure', async () => {
    const { start, deliver, balance, receipts } = await scene();
    const topup = await start();
    await deliver(
      world.sandbox.setStatus(topup.payment, 'requires_customer_action'),
    );
    await world.pass(2 * HOUR);
    expect([await topup.state(), topup.payment.status]).toEqual([
      'failed not_completed',
      'requires_customer_action',
    ]);
    await deliver(world.sandbox.attempt(topup.payment, true));
    expect([
      await topup.state(),
      await balance(),
      (await receipts()).length,
    ]).toEqual(['succeeded', 2400, 1]);
  });
});

test('scenario 5: a webhook that beats the create call’s reply credits once, and the reply resets nothing', async () => {
  const { start, deliver, balance } = await scene();
  world.provider.fail('POST /payments', () =>
    deliver(
      world.sandbox.attempt([...world.sandbox.payments.values()].at(-1), true),
    ),
  );
  const topup = await start();
  expect(topup).toMatchObject({
    status: 'succeeded',
    payable: false,
    transactions: [{ balanceAfter: 2400 }],
  });
  await world.pass(HOUR);
  expect([await topup.state(), await balance()]).toEqual(['succeeded', 2400]);
});

describe('scenario 6: the create call gives no clear answer', () => {
  test.each(['down', 'lose-reply', 'error-as-200'] as const)(
    '%s: a clear error, and Retry resends the same id',
    async fault => {
      const { start, parent, child } = await scene();
      const before = world.sandbox.payments.size;
      world.provider.fail('POST /payments', fault);
      expect(
        await parent.outcome(
          'POST',
          '/topups',
          { studentId: child.id, amount: 2000 },
          { key: 'k' },
        ),
      ).toBe('503 provider_unavailable');
      const [waiting] = (await parent.get('/topups')).items;
      expect(waiting).toMatchObject({
        status: 'pending',
        detail: 'starting',
        payable: false,
      });
      expect(await start({}, parent, { key: 'k' })).toMatchObject({
        id: waiting.id,
        reference: waiting.reference,
        payable: true,
      });
      expect(world.sandbox.payments.size).toBe(before + 1);
    },
  );

  test('busy: it is asked again at once', async () => {
    const { start } = await scene();
    world.provider.fail('POST /payments', 'busy', 'busy');
    expect((await start()).payable).toBe(true);
  });

  test('silent: the parent hears within the app’s 15 s, and a top-up never retried ends as not completed', async () => {
    const { parent, child, history } = await scene();
    let resolve;
    const promise = new Promise(done => {
      resolve = done;
    });
    world.provider.fail('POST /payments', () => promise);
    expect(
      await parent.outcome('POST', '/topups', {
        studentId: child.id,
        amount: 2000,
      }),
    ).toBe('503 provider_unavailable');
    resolve();
    await world.pass(16 * MINUTE);
    expect((await history())[0]).toMatchObject({
      status: 'failed',
      detail: 'not_completed',
    });
  }, 15_000);
});

test('scenario 7: paid with no webhook stays pending, the admin is told once, and a resend credits', async () => {
  const { start, deliver, parent, school, balance } = await scene();
  const topup = await start();
  const lost = world.sandbox.attempt(topup.payment, true);
  expect(await parent.post(`/topups/${topup.id}/check`)).toMatchObject({
    detail: 'paid_unconfirmed',
    payable: false,
  });
  expect(await school.attention()).toEqual([]);
  for (const wait of [5 * MINUTE, DAY, 90 * DAY]) await world.pass(wait);
  expect([await topup.state(), await balance()]).toEqual([
    'pending paid_unconfirmed',
    400,
  ]);
  expect(await school.attention()).toMatchObject([
    { kind: 'paid_unconfirmed', reference: topup.reference, resolvable: false },
  ]);
  expect(await world.mailTo(school.admin.email)).toMatchObject([
    { text: expect.stringMatching(/resend/) },
  ]);
  await deliver([...lost, ...lost]);
  expect([
    await topup.state(),
    await balance(),
    await school.attention(),
  ]).toEqual(['succeeded', 2400, []]);
});

test('scenario 8: an abandoned sheet can be reopened, and fails only after its expiry', async () => {
  const { start, parent } = await scene();
  const [abandoned, slow] = [await start(), await start()];
  world.sandbox.setStatus(slow.payment, 'processing');
  await world.pass(14 * MINUTE);
  expect(await parent.get(`/topups/${abandoned.id}`)).toMatchObject({
    status: 'pending',
    payable: true,
  });
  expect(abandoned.payment.status).toBe('requires_payment_method');
  await world.pass(MINUTE);
  expect([await abandoned.state(), abandoned.payment.status]).toEqual([
    'failed not_completed',
    'cancelled',
  ]);
  await world.pass(30 * DAY);
  expect(await slow.state()).toBe('pending processing');
});

describe('scenario 9: the provider’s figures differ', () => {
  test.each([
    [
      'a smaller amount received',
      payment => world.sandbox.attempt(payment, true, 1900),
    ],
    [
      'another amount',
      payment =>
        world.sandbox.attempt(
          Object.assign(payment, { amount: 2100 }),
          true,
          2000,
        ),
    ],
    [
      'another currency',
      payment =>
        world.sandbox.attempt(
          Object.assign(payment, { currency: 'USD' }),
          true,
        ),
    ],
    [
      'a partial capture',
      payment => world.sandbox.setStatus(payment, 'partially_captured', 1000),
    ],
    [
      'an unknown status',
      payment =>
        [
          world.sandbox.attempt(payment, true),
          world.sandbox.setStatus(payment, 'constructor'),
        ][0],
    ],
  ])('%s: no credit, being checked, and listed', async (_, play) => {
    const { start, deliver, balance, school } = await scene();
    const topup = await start();
    await deliver(play(topup.payment));
    await world.pass(DAY);
    expect([await topup.state(), await balance()]).toEqual([
      'pending being_checked',
      400,
    ]);
    const items = await school.attention();
    expect(items).toMatchObject([
      { kind: 'mismatch', students: [{ name: 'Zoé Martin' }] },
    ]);
    await school.admin.post(`/attention/${items[0].id}/resolve`);
    await world.pass(DAY);
    expect([
      await topup.state(),
      await balance(),
      await school.attention(),
    ]).toEqual(['failed closed_by_school', 400, []]);
  });

  test('a payment that goes back to review is listed again', async () => {
    const { start, deliver, school } = await scene();
    const { payment } = await start();
    const [event] = world.sandbox.attempt(payment, true);
    const listed = [];
    for (const status of ['review', 'processing', 'review']) {
      world.sandbox.setStatus(payment, status);
      await deliver([event]);
      listed.push((await school.attention()).length);
    }
    expect(listed).toEqual([1, 0, 1]);
  });

  test('a review that ends well is credited by the webhook that was kept', async () => {
    const { start, deliver, balance, school } = await scene();
    const topup = await start();
    const events = world.sandbox.attempt(topup.payment, true);
    world.sandbox.setStatus(topup.payment, 'review');
    await deliver(events);
    expect(world.sandbox.setStatus(topup.payment, 'succeeded')).toEqual([]);
    await world.pass(HOUR);
    expect([await balance(), await school.attention()]).toEqual([2400, []]);
  });
});

test('scenario 10: unsigned, wrongly signed, another school’s key or an edited return URL change nothing', async () => {
  const { start, school } = await scene();
  const other = await world.school();
  const topup = await start();
  const event = JSON.parse(world.sandbox.attempt(topup.payment, true)[0].body);
  const before = await dump(world);
  const wrongly = { headers: { 'x-webhook-signature-512': 'a'.repeat(128) } };
  expect([
    await sendEvent(school, event, null),
    await sendEvent(school, event, other),
    await world.stranger.outcome(
      'POST',
      `/webhooks/payments/${school.id}`,
      event,
      wrongly,
    ),
  ]).toEqual(Array(3).fill('401 bad_signature'));
  await world.stranger.get(
    `/payment-return?status=succeeded&payment_id=${topup.reference}&client_secret=hush`,
  );
  expect(await dump(world)).toBe(before);
  expect(world.logs.join('')).not.toContain('hush');
  await sendEvent(other, event);
  expect(await topup.state()).toBe('pending awaiting_payment');
});

test('scenario 11: a signed event for an unknown payment or type is taken, credits nothing, and a success is listed', async () => {
  const { school, start, balance } = await scene();
  const topup = await start();
  const paid = JSON.parse(world.sandbox.attempt(topup.payment, true)[0].body);
  const stray = {
    ...paid,
    content: {
      object: { payment_id: 'pay_unknown', amount: 1500, currency: 'EUR' },
    },
  };
  for (const event of [
    stray,
    stray,
    { ...stray, event_type: 'payment_failed' },
    { ...paid, event_type: 'mandate_active' },
    {},
  ])
    expect(await sendEvent(school, event)).toBe('200');
  expect([await balance(), kindsOf(await school.attention())]).toEqual([
    400,
    ['unknown_payment 1500'],
  ]);
});

test('scenario 12: with the app gone the server settles alone, and the app finds the payment again', async () => {
  const { start, deliver, parent } = await scene();
  const topup = await start({}, parent, { key: 'stored' });
  expect((await parent.get('/topups')).items).toMatchObject([{ id: topup.id }]);
  await deliver(world.sandbox.attempt(topup.payment, true));
  expect(await start({}, parent, { key: 'stored' })).toMatchObject({
    id: topup.id,
    status: 'succeeded',
  });
  expect((await parent.get('/topups')).items).toEqual([]);
});

describe('scenario 13: the server stops at any step, and there is exactly one credit', () => {
  const rename = (from, to) =>
    sql`alter table ${sql.id(from)} rename to ${sql.id(to)}`.execute(
      world.db(),
    );

  test.each([
    'before the provider’s reply',
    'before the webhook is stored',
    'after it is stored',
    'inside the credit',
    'after the credit',
  ])('%s', async step => {
    const { start, deliver, parent, child, balance, receipts } = await scene();
    if (step === 'before the provider’s reply') {
      world.provider.fail('POST /payments', 'lose-reply');
      await parent.send(
        'POST',
        '/topups',
        { studentId: child.id, amount: 2000 },
        { key: 'k' },
      );
      await world.restart();
    }
    const [event] = world.sandbox.attempt(
      (await start({}, parent, { key: 'k' })).payment,
      true,
    );
    // A missing table makes the work break off at that very statement.
    const missing = {
      'before the webhook is stored': 'webhooks',
      'inside the credit': 'outbox',
    }[step];
    if (missing) await rename(missing, 'away');
    if (step === 'after it is stored')
      world.provider.fail('GET /payments/:id', 'down');
    const status = await world.sandbox.deliver(event);
    if (missing) await rename('away', missing);
    expect(await balance()).toBe(
      missing || step === 'after it is stored' ? 400 : 2400,
    );
    expect(status).toBe(missing === 'webhooks' ? 500 : 200);

    await world.restart();
    if (status !== 200) await deliver([event]);
    await world.pass(MINUTE);
    expect([await balance(), (await receipts()).length]).toEqual([2400, 1]);
  });
});

test('scenario 14: two guardians pay while a meal is served, and the balances chain', async () => {
  const { start, deliver, school, child, history } = await scene();
  const second = await world.user();
  await school.link(child, second);
  const topups = [await start(), await start({ amount: 1000 }, second)];
  await Promise.all([
    ...topups.map(topup => deliver(world.sandbox.attempt(topup.payment, true))),
    school.serve(child),
  ]);
  const entries = await history();
  expect(entries.map(entry => entry.seq)).toEqual([4, 3, 2, 1]);
  expect(entries.map(entry => entry.balanceAfter - entry.amount)).toEqual([
    ...entries.slice(1).map(entry => entry.balanceAfter),
    0,
  ]);
  expect(entries[0].balanceAfter).toBe(3050);
});

describe('scenario 15: the child is credited although, while it was pending,', () => {
  test.each([
    [
      'the child was unlinked',
      ({ parent, child }) => parent.delete(`/children/${child.id}`),
      [],
    ],
    [
      'the child was archived',
      ({ school, child }) =>
        school.admin.patch(`/students/${child.id}`, { status: 'archived' }),
      ['archived_balance 2400'],
    ],
    [
      'the payer was deleted',
      ({ parent }) => parent.post('/account/deletion', { password: PASSWORD }),
      [],
    ],
  ])('%s', async (_, change, listed) => {
    const parts = await scene();
    const topup = await parts.start();
    await change(parts);
    const events = world.sandbox.attempt(topup.payment, true);
    await world.pass(2 * DAY);
    await parts.deliver(events);
    expect([
      await parts.balance(),
      kindsOf(await parts.school.attention()),
    ]).toEqual([2400, listed]);
  });
});

describe('scenario 18: card testing', () => {
  test('only a linked parent can open a payment', async () => {
    const { child } = await scene();
    expect(
      await (
        await world.user()
      ).outcome('POST', '/topups', { studentId: child.id, amount: 500 }),
    ).toBe('404 not_found');
  });

  test('ten may be open at once, however they are sent', async () => {
    const { parent, child } = await scene();
    const open = () =>
      parent.outcome('POST', '/topups', { studentId: child.id, amount: 500 });
    const outcomes = await Promise.all(Array.from({ length: 13 }, open));
    expect(outcomes.sort()).toEqual([
      ...Array(10).fill('200'),
      ...Array(3).fill('429 too_many_open_payments'),
    ]);
    await world.pass(15 * MINUTE);
    expect(await open()).toBe('200');
  });

  test('five declines, on one link or several, pause payments for 10 minutes', async () => {
    const { start, deliver, parent, child } = await scene();
    const open = () =>
      parent.outcome('POST', '/topups', { studentId: child.id, amount: 500 });
    for (const declines of [3, 2]) {
      const { payment } = await start();
      await deliver(
        Array.from({ length: declines }).flatMap(() =>
          world.sandbox.attempt(payment, false),
        ),
      );
    }
    await world.pass(9 * MINUTE);
    expect(await open()).toBe('429 payments_paused');
    await world.pass(MINUTE);
    expect(await open()).toBe('200');
  });
});
