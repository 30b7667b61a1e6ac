import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { verifyLedger } from '../../src/ledger/verify';
import { DAY, HOUR, MINUTE, startWorld } from '../support/world';

// A longer simulation is more runs, each with a seed of its own.
const PAYMENTS = 125;
const RUNS = Number(process.env.SIMULATED_PAYMENTS ?? PAYMENTS) / PAYMENTS;
const seeds = Array.from({ length: RUNS }, (_, index) => 2027 + index);

const sum = (items, amountOf = item => item.amount) =>
  items.reduce((total, item) => total + amountOf(item), 0);

test.each(seeds)(
  `seed %i: after ${PAYMENTS} payments under faults, the provider’s money equals what is credited or listed`,
  async seed => {
    const world = await startWorld();
    onTestFinished(() => world.stop());
    const dice = fc.sample(fc.noBias(fc.nat(1e9)), {
      seed,
      numRuns: PAYMENTS * 80,
    });
    const roll = sides => dice.pop() % sides;
    const pick = items => items[roll(items.length)];
    const { sandbox, provider } = world;
    const school = await world.school();
    const families = [];
    for (let count = 0; count < 7; count += 1) {
      const parent = await world.user();
      families.push({
        parent,
        children: [
          await school.student({ parents: [parent] }),
          await school.student({ parents: [parent] }),
        ],
      });
    }
    const topups = [];
    const inTransit = [];
    const recent = () => pick(topups.slice(-40));
    const faults = ['down', 'lose-reply', 'error-as-200'];
    const expectNoCrash = ({ status, body }) =>
      expect([status, body.code]).not.toEqual([500, 'internal']);

    async function topUp() {
      const { parent, children } = pick(families);
      const [first, second] = children.map(child => ({
        studentId: child.id,
        amount: 500 + roll(1500),
      }));
      const body = { ...first, siblings: roll(3) === 0 ? [second] : [] };
      const key = crypto.randomUUID();
      if (roll(8) === 0) provider.fail('POST /payments', pick(faults));
      let reply = await parent.send('POST', '/topups', body, { key });
      if (reply.status === 503)
        reply = await parent.send('POST', '/topups', body, { key });
      expectNoCrash(reply);
      if (!reply.body.paymentUrl) return;
      const payment = sandbox.payments.get(reply.body.reference);
      topups.push({ ...reply.body, payment });
      const fate = roll(20);
      if (fate < 4) inTransit.push(...sandbox.attempt(payment, false));
      if (fate > 1 && fate !== 19)
        inTransit.push(
          ...sandbox.attempt(
            payment,
            true,
            payment.amount - (fate === 18 ? 100 : 0),
          ),
        );
    }

    const refundable = payment =>
      payment.status === 'succeeded' &&
      payment.amountReceived === payment.amount
        ? payment.amount -
          sum(payment.refunds.filter(refund => refund.status !== 'failed'))
        : 0;

    const steps = [
      topUp,
      topUp,
      async () =>
        expectNoCrash(
          await school.cashier.send('POST', '/checkins', {
            code: pick(pick(families).children).cardCode,
          }),
        ),
      async () => {
        const { parent, children } = pick(families);
        const [from, to] = roll(2) ? children : children.toReversed();
        expectNoCrash(
          await parent.send('POST', '/transfers', {
            fromStudentId: from.id,
            toStudentId: to.id,
            amount: 1 + roll(2000),
          }),
        );
      },
      async () => {
        const { id, balance } = await school.admin.get(
          `/students/${pick(pick(families).children).id}`,
        );
        if (balance > 0)
          expectNoCrash(
            await school.admin.send('POST', '/payouts', {
              studentId: id,
              amount: balance,
            }),
          );
      },
      async () => {
        const { id, transactions } = recent();
        sandbox.refundStatus = pick([
          'succeeded',
          'succeeded',
          'pending',
          'failed',
        ]);
        if (roll(4) === 0) provider.fail('POST /refunds', pick(faults));
        expectNoCrash(
          await school.admin.send('POST', `/topups/${id}/refunds`, {
            studentId: pick(transactions).studentId,
            amount: 100 + roll(600),
          }),
        );
      },
      async () => {
        const { payment } = recent();
        const most = refundable(payment);
        if (most === 0) return;
        const dispute = payment.disputes[0]?.dispute_status;
        if (dispute === 'dispute_opened')
          inTransit.push(
            ...sandbox.setDispute(
              payment,
              pick(['dispute_lost', 'dispute_won', 'dispute_accepted']),
            ),
          );
        else if (!dispute && roll(2))
          inTransit.push(
            ...sandbox.setDispute(
              payment,
              pick(['dispute_opened', 'dispute_lost']),
            ),
          );
        else if (roll(2))
          inTransit.push(
            ...sandbox.setRefund(
              payment,
              `ref_outside_${roll(1e9)}`,
              1 + roll(most),
              'succeeded',
            ),
          );
      },
      async () => {
        // Out of order, at once, some twice, and some dropped until the end.
        const events = Array.from(
          { length: Math.min(inTransit.length, 6) },
          () => inTransit.splice(roll(inTransit.length), 1)[0],
        );
        if (roll(4) === 0) provider.fail('GET /payments/:id', pick(faults));
        await Promise.all(
          events.flatMap(event =>
            Array.from({ length: pick([0, 1, 1, 1, 2]) }, () =>
              sandbox.deliver(event),
            ),
          ),
        );
      },
      () =>
        roll(25) === 0
          ? world.restart()
          : world.pass(pick([MINUTE, 20 * MINUTE, 9 * HOUR])),
    ];

    while (topups.length < PAYMENTS)
      await (topups.length === 0 ? topUp : pick(steps))();

    provider.mend();
    sandbox.refundStatus = 'succeeded';
    await world.pass(DAY);
    const payments = [...sandbox.payments.values()];
    for (const payment of payments) {
      for (const { refund_id: id, amount } of payment.refunds.filter(
        refund => refund.status === 'pending',
      ))
        sandbox.setRefund(payment, id, amount, pick(['succeeded', 'failed']));
      for (const event of payment.events.toReversed())
        expect(await sandbox.deliver(event)).toBe(200);
    }
    await world.pass(DAY);

    const isLost = dispute =>
      ['dispute_lost', 'dispute_accepted'].includes(dispute.dispute_status);
    const heldAtProvider = sum(
      payments,
      payment =>
        payment.amountReceived -
        sum(payment.refunds.filter(refund => refund.status === 'succeeded')) -
        sum(payment.disputes.filter(isLost), dispute => Number(dispute.amount)),
    );
    const [totals] = (await school.admin.get('/transactions/totals')).items;
    const attention = await school.attention();
    const listed = kind => sum(attention.filter(item => item.kind === kind));
    expect(heldAtProvider).toBe(
      totals.byMethod.card_online + listed('mismatch') - listed('shortfall'),
    );
    expect([
      listed('mismatch') + listed('shortfall'),
      totals.toppedUp,
    ]).not.toContain(0);
    expect([listed('paid_unconfirmed'), listed('refund_unconfirmed')]).toEqual([
      0, 0,
    ]);
    expect((await verifyLedger(world.db())).problems).toEqual([]);
  },
  120_000,
);
