import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { verifyLedger } from '../../src/ledger/verify';
import { splitDebt } from '../../src/topups/returns';
import { paymentScene } from '../support/payments';
import { DAY, HOUR, sharedWorld } from '../support/world';

const world = sharedWorld();

afterAll(async () =>
  expect((await verifyLedger(world.db())).problems).toEqual([]),
);

async function paidScene(balance = 0) {
  const scene = await paymentScene(world, balance);
  const topup = await scene.paid();
  const refund = (amount, options = {}) =>
    scene.school.admin.send(
      'POST',
      `/topups/${topup.id}/refunds`,
      { studentId: scene.child.id, amount },
      options,
    );
  const listed = async () =>
    (await scene.school.attention()).map(item => `${item.kind} ${item.amount}`);
  return { ...scene, topup, payment: topup.payment, refund, listed };
}

describe('scenario 16: a refund', () => {
  test('goes to the original payment once, and its own webhook adds nothing', async () => {
    const { refund, payment, deliver, balance } = await paidScene();
    const replies = await Promise.all([
      refund(500, { key: 'k' }),
      refund(500, { key: 'k' }),
    ]);
    expect(replies[0].body).toMatchObject({
      id: replies[1].body.id,
      status: 'succeeded',
      transaction: { type: 'refund', amount: -500 },
    });
    await deliver(payment.events);
    expect([await balance(), payment.refunds.length]).toEqual([1500, 1]);
  });

  test('is at most the balance and the unrefunded amount, and under 1.00 is cash', async () => {
    const { refund, school, child } = await paidScene();
    await school.serve(child);
    expect((await refund(1651)).body.code).toBe('insufficient_funds');
    await school.cash(child, 5000);
    expect((await refund(99)).body.code).toBe('refund_too_small');
    const statuses = (await Promise.all([refund(1500), refund(1500)])).map(
      reply => reply.body.code ?? reply.body.status,
    );
    expect(statuses.sort()).toEqual(['refund_too_large', 'succeeded']);
    expect(
      (await school.admin.post('/payouts', { studentId: child.id, amount: 99 }))
        .transaction,
    ).toMatchObject({ method: 'cash', amount: -99 });
  });

  test.each(['down', 'lose-reply', 'error-as-200'] as const)(
    'stays debited when the provider is unclear (%s), and is sent once',
    async fault => {
      const { refund, payment, balance, history } = await paidScene();
      world.provider.fail('POST /refunds', fault);
      expect([(await refund(2000)).body.status, await balance()]).toEqual([
        'pending',
        0,
      ]);
      await world.pass(HOUR);
      expect(payment.refunds).toMatchObject([
        { amount: 2000, status: 'succeeded' },
      ]);
      expect((await history()).map(entry => entry.amount)).toEqual([
        -2000, 2000,
      ]);
    },
  );

  test('is reversed on a definite failure, at once or later', async () => {
    const { refund, payment, deliver, balance, history } = await paidScene();
    world.sandbox.refundStatus = 'failed';
    expect((await refund(500)).body).toMatchObject({
      status: 'failed',
      transaction: { status: 'reversed' },
    });
    world.sandbox.refundStatus = 'pending';
    await refund(2000);
    expect(await balance()).toBe(0);
    const events = world.sandbox.setRefund(
      payment,
      payment.refunds[1].refund_id,
      2000,
      'failed',
    );
    await deliver([...events, ...events]);
    expect((await history()).map(entry => entry.amount)).toEqual([
      2000, -2000, 500, -500, 2000,
    ]);
  });

  test.each([
    ['review', 0],
    ['pending', 4 * DAY],
  ])('is listed while the provider holds it as %s', async (status, wait) => {
    const { refund, payment, deliver, listed } = await paidScene();
    world.sandbox.refundStatus = status;
    await refund(500);
    await world.pass(wait);
    expect(await listed()).toEqual(['refund_unconfirmed 500']);
    await deliver(
      world.sandbox.setRefund(
        payment,
        payment.refunds[0].refund_id,
        500,
        'succeeded',
      ),
    );
    expect(await listed()).toEqual([]);
  });

  test('made at the provider is mirrored once, with a shortfall if the money was spent', async () => {
    const { school, child, payment, deliver, balance, listed } =
      await paidScene();
    await school.serve(child);
    const events = world.sandbox.setRefund(
      payment,
      'ref_dashboard',
      2000,
      'succeeded',
    );
    await Promise.all([deliver(events), deliver(events)]);
    expect([await balance(), await listed()]).toEqual([0, ['shortfall 350']]);
  });

  test('whose webhook comes before the payment’s posts together with the credit', async () => {
    const { start, deliver, history } = await paymentScene(world, 0);
    const { payment } = await start();
    const paid = world.sandbox.attempt(payment, true);
    await deliver([
      ...world.sandbox.setRefund(payment, 'ref_dashboard', 500, 'succeeded'),
      ...paid,
    ]);
    expect((await history()).map(entry => entry.balanceAfter)).toEqual([
      1500, 2000,
    ]);
  });
});

describe('scenario 17: a dispute', () => {
  test('lost after the money was spent takes what is there, once, and shows the rest to the admin and the payer', async () => {
    const {
      school,
      parent,
      child,
      payment,
      deliver,
      balance,
      history,
      listed,
    } = await paidScene();
    const other = await world.user();
    await school.link(child, other);
    await school.serve(child);
    await deliver(world.sandbox.setDispute(payment, 'dispute_accepted'));
    await school.cash(child, 1000);
    await deliver(world.sandbox.setDispute(payment, 'dispute_lost'));
    expect([await balance(), await listed()]).toEqual([
      1000,
      ['shortfall 350'],
    ]);
    const [, chargeback, , credit] = await history();
    expect(chargeback).toMatchObject({
      type: 'chargeback',
      amount: -1650,
      originalId: credit.id,
    });
    expect(credit).toMatchObject({ status: 'reversed', shortfall: 350 });
    expect((await history(other)).at(-1).shortfall).toBe(0);
    expect(
      (await world.mailTo(parent.email)).map(mail => mail.text),
    ).toContainEqual(
      expect.stringContaining('€3.50 of it had already been spent'),
    );
  });

  test('takes from the payment’s children in order, each up to what it was credited and not refunded', async () => {
    const { school, parent, child, paid, deliver } = await paymentScene(
      world,
      5000,
    );
    const sibling = await school.student({ parents: [parent] });
    const topup = await paid({
      amount: 1000,
      siblings: [{ studentId: sibling.id, amount: 1000 }],
    });
    await school.admin.post(`/topups/${topup.id}/refunds`, {
      studentId: child.id,
      amount: 400,
    });
    await school.serve(sibling);
    await deliver(
      world.sandbox.setDispute(topup.payment, 'dispute_lost', 1600),
    );
    expect([
      await school.balanceOf(child),
      await school.balanceOf(sibling),
    ]).toEqual([5000, 0]);
    expect(await school.attention()).toMatchObject([
      { kind: 'shortfall', amount: 350, students: [{ id: sibling.id }] },
    ]);
  });

  test('while open stops refunds, payouts and transfers out, but not meals', async () => {
    const { school, parent, child, payment, deliver, refund, listed } =
      await paidScene();
    const sibling = await school.student({ parents: [parent] });
    const withdrawals = async () => [
      (await refund(100)).body.code ?? '200',
      await school.admin.outcome('POST', '/payouts', {
        studentId: child.id,
        amount: 100,
      }),
      await parent.outcome('POST', '/transfers', {
        fromStudentId: child.id,
        toStudentId: sibling.id,
        amount: 100,
      }),
    ];
    await deliver(world.sandbox.setDispute(payment, 'dispute_opened'));
    expect(await withdrawals()).toEqual([
      'dispute_open',
      '409 dispute_open',
      '409 dispute_open',
    ]);
    expect([(await school.serve(child)).balanceAfter, await listed()]).toEqual([
      1650,
      ['dispute_open 2000'],
    ]);
    await deliver(world.sandbox.setDispute(payment, 'dispute_won'));
    expect([await withdrawals(), await listed()]).toEqual([
      ['200', '200', '200'],
      [],
    ]);
  });

  test.each([
    [['dispute_opened', 'dispute_expired'], 2000],
    [['dispute_lost', 'dispute_won'], 0],
  ])('that goes %j is listed for the admin', async (statuses, left) => {
    const { payment, deliver, balance, listed } = await paidScene();
    for (const status of statuses)
      await deliver(world.sandbox.setDispute(payment, status));
    expect([await balance(), await listed()]).toEqual([
      left,
      ['dispute_review 2000'],
    ]);
  });

  test('a payment cancelled after capture is taken back likewise', async () => {
    const { payment, deliver, balance, refund } = await paidScene(300);
    await refund(500);
    const events = world.sandbox.setStatus(payment, 'cancelled_post_capture');
    await deliver([...events, ...events]);
    expect(await balance()).toBe(300);
  });

  test('any debt is split to the cent, and never past a balance or a cap', () => {
    const child = fc.record({ cap: fc.nat(3000), balance: fc.nat(3000) });
    fc.assert(
      fc.property(
        fc.nat(9000),
        fc.array(child, { minLength: 1, maxLength: 4 }),
        (amount, children) => {
          const debts = splitDebt(amount, children);
          const available = children.map(({ cap, balance }) =>
            Math.min(cap, balance),
          );
          const sum = numbers => numbers.reduce((a, b) => a + b);
          expect(sum(debts.map(debt => debt.taken + debt.shortfall))).toBe(
            amount,
          );
          expect(sum(debts.map(debt => debt.taken))).toBe(
            Math.min(amount, sum(available)),
          );
          debts.forEach((debt, index) =>
            expect(debt.taken).toBeLessThanOrEqual(available[index]),
          );
        },
      ),
      { seed: 17 },
    );
  });
});

describe('several children', () => {
  test('are credited together in one payment, one transaction each', async () => {
    const { school, parent, child, paid, receipts } = await paymentScene(
      world,
      0,
    );
    const sibling = await school.student({ parents: [parent] });
    const topup = await paid({
      siblings: [{ studentId: sibling.id, amount: 28_000 }],
    });
    expect(topup.payment.amount).toBe(30_000);
    expect(
      (await parent.get(`/topups/${topup.id}`)).transactions,
    ).toMatchObject([
      { studentId: child.id, balanceAfter: 2000 },
      { studentId: sibling.id, balanceAfter: 28_000 },
    ]);
    expect(await receipts()).toHaveLength(1);
  });

  test('must be the parent’s own, of one school, active, named once, and 300.00 in all', async () => {
    const { school, parent, child } = await paymentScene(world, 0);
    const [sibling, leaver] = [
      await school.student({ parents: [parent] }),
      await school.student({ parents: [parent] }),
    ];
    const elsewhere = await (
      await world.school({ online: false })
    ).student({ parents: [parent] });
    await school.admin.patch(`/students/${leaver.id}`, { status: 'archived' });
    const together = ({ id }, amount = 500) =>
      parent.outcome('POST', '/topups', {
        studentId: child.id,
        amount: 500,
        siblings: [{ studentId: id, amount }],
      });
    expect([
      await together(await school.student()),
      await together(elsewhere),
      await together(leaver),
      await together(child),
      await together(sibling, 29_501),
      await together(sibling, 499),
      await parent.outcome('POST', '/topups', {
        studentId: elsewhere.id,
        amount: 500,
      }),
    ]).toEqual([
      '404 not_found',
      '400 different_schools',
      '409 student_archived',
      '400 child_repeated',
      '400 topup_total',
      '400 topup_range',
      '409 online_topups_unavailable',
    ]);
    expect((await parent.get('/activity')).items).toEqual([]);
  });

  test('a parent moves money between those with the same guardians, and an admin between any', async () => {
    const { school, parent, child } = await paymentScene(world, 1000);
    const sibling = await school.student({ parents: [parent] });
    const move = (user, amount, to = sibling) =>
      user.send('POST', '/transfers', {
        fromStudentId: child.id,
        toStudentId: to.id,
        amount,
      });
    expect((await move(parent, 400)).body.transactions).toMatchObject([
      { amount: -400, balanceAfter: 600 },
      { amount: 400, balanceAfter: 400 },
    ]);
    expect((await move(parent, 601)).body.code).toBe('insufficient_funds');
    expect(
      (
        await move(
          parent,
          100,
          await (await world.school()).student({ parents: [parent] }),
        )
      ).body.code,
    ).toBe('different_schools');
    await school.link(child, await world.user());
    expect([
      (await move(parent, 100)).body.code,
      (await move(school.admin, 600)).status,
    ]).toEqual(['transfer_needs_admin', 200]);
    expect([
      await school.balanceOf(child),
      await school.balanceOf(sibling),
    ]).toEqual([0, 1000]);
  });
});
