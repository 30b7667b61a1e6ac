import fc from 'fast-check';
import { expect, test } from 'vitest';
import { csvRows, pdfText } from '../support/files';
import { allPages, DAY, MINUTE, sharedWorld } from '../support/world';

const world = sharedWorld();

const sum = entries =>
  entries.reduce((total, entry) => total + entry.amount, 0);
const cents = (text: string) =>
  Number(text.replace('−', '-').replace(/[^\d-]/g, ''));

// Each begins shortly before the zone's clocks change.
const seasons = [
  ['Europe/Paris', '2026-10-23T00:00Z'],
  ['Europe/Paris', '2027-03-26T00:00Z'],
  ['Pacific/Auckland', '2026-09-25T00:00Z'],
  ['America/Santiago', '2027-03-31T00:00Z'],
];

const step = fc.record({
  kind: fc.constantFrom(
    'cash',
    'cash',
    'meal',
    'meal',
    'undo',
    'payout',
    'paid',
    'declined',
    'pending',
  ),
  amount: fc.integer({ min: 500, max: 3000 }),
  waitMinutes: fc.constantFrom(0, 0, 30, 60, 420, 690, 1380),
});

test('for any history and range, the list, summary, chart, PDF and CSV agree', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...seasons),
      fc.array(step, { minLength: 12, maxLength: 30 }),
      fc.tuple(fc.nat(4), fc.nat(4)),
      fc.constantFrom('day', 'week', 'month'),
      fc.integer({ min: 1, max: 5 }),
      async ([timezone, start], steps, [offset, length], bucket, limit) => {
        world.setTime(start);
        const [school, parent] = [
          await world.school({ timezone }),
          await world.user(),
        ];
        const child = await school.student({ parents: [parent] });
        const studentId = child.id;
        const posted = [];
        for (const { kind, amount, waitMinutes } of steps) {
          world.advance(waitMinutes * MINUTE);
          if (['paid', 'declined', 'pending'].includes(kind)) {
            const { body: topup } = await parent.send('POST', '/topups', {
              studentId,
              amount,
            });
            if (topup.id && kind !== 'pending') {
              await world.sandbox.deliver(
                world.sandbox.attempt(
                  world.sandbox.payments.get(topup.reference),
                  kind === 'paid',
                )[0],
              );
              if (kind === 'paid')
                posted.push(
                  ...(await parent.get(`/topups/${topup.id}`)).transactions,
                );
            }
          } else {
            const [path, body] = {
              cash: ['/topups/counter', { studentId, amount, method: 'cash' }],
              meal: ['/checkins', { code: child.cardCode }],
              undo: [
                `/transactions/${posted.at(-1)?.id}/reverse`,
                { reason: 'Mistake' },
              ],
              payout: ['/payouts', { studentId, amount }],
            }[kind];
            const { transaction } = (
              await school.admin.send('POST', path, body)
            ).body;
            if (transaction) posted.push(transaction);
          }
        }

        const dayAt = days =>
          new Date(Date.parse(start) + days * DAY).toISOString().slice(0, 10);
        const [from, to] = [dayAt(offset), dayAt(offset + length)];
        const range = `from=${from}&to=${to}`;
        const dayOf = entry =>
          new Date(entry.postedAt).toLocaleDateString('sv-SE', {
            timeZone: timezone,
          });
        const expected = posted.filter(
          entry => dayOf(entry) >= from && dayOf(entry) <= to,
        );
        const isAbout =
          (...types) =>
          entry =>
            types.includes(
              (posted.find(each => each.id === entry.originalId) ?? entry).type,
            );
        const opening = sum(posted.filter(entry => dayOf(entry) < from));
        const figures = {
          toppedUp: sum(
            expected.filter(isAbout('topup_online', 'topup_counter')),
          ),
          spent: 0 - sum(expected.filter(isAbout('meal'))),
          other: sum(expected.filter(isAbout('refund'))),
          meals: 0 - sum(expected.filter(isAbout('meal'))) / 350,
        };
        const closing = opening + sum(expected);
        const receipts = expected.map(entry => entry.receiptNumber);

        const list = await allPages(
          parent,
          `/students/${studentId}/transactions?${range}&limit=${limit}`,
        );
        expect(
          list.flatMap(entry => entry.receiptNumber ?? []).reverse(),
        ).toEqual(receipts);
        expect(
          await parent.get(`/students/${studentId}/summary?${range}`),
        ).toEqual({ opening, closing, ...figures });

        const [chart] = (
          await parent.get(`/spending?${range}&bucket=${bucket}`)
        ).items;
        expect(chart.total).toMatchObject(figures);
        for (const bar of chart.buckets)
          expect(bar.toppedUp - bar.spent + bar.other).toBe(
            sum(
              expected.filter(
                entry => dayOf(entry) >= bar.from && dayOf(entry) <= bar.to,
              ),
            ),
          );

        const rows = await csvRows(
          parent,
          `/students/${studentId}/transactions.csv?${range}`,
        );
        expect(
          rows.map(row => [
            row.Date,
            row['Receipt number'],
            cents(row.Amount),
            cents(row['Balance after']),
          ]),
        ).toEqual(
          expected.map(entry => [
            dayOf(entry),
            entry.receiptNumber,
            entry.amount,
            entry.balanceAfter,
          ]),
        );

        const pdf = await pdfText(
          parent,
          `/students/${studentId}/statement.pdf?${range}`,
        );
        const printed = label =>
          cents(new RegExp(`${label} (\\S+)`).exec(pdf)[1]);
        expect([
          printed('Opening balance'),
          printed('Topped up'),
          printed('Other'),
          printed('Closing balance'),
        ]).toEqual([opening, figures.toppedUp, figures.other, closing]);
        expect(pdf.match(/[A-Z0-9]{8}-\d{4}/g) ?? []).toEqual(receipts);
        expect(receipts.map(printed)).toEqual(
          expected.map(entry => entry.amount),
        );

        const whole = await allPages(
          parent,
          `/students/${studentId}/transactions?limit=200`,
        );
        // Totals are worked out in three ways: implied, read at once, and read by month.
        for (const kind of ['', 'category=meal', 'type=meal,refund']) {
          const read = await parent.get(
            `/activity/totals?from=2000-01-01&${kind}`,
          );
          expect(await parent.get(`/activity/totals?${kind}`)).toEqual(read);
          expect(
            await school.admin.get(`/transactions/totals?${kind}`),
          ).toEqual(read);
          expect(
            await school.admin.get(`/transactions/totals?${range}&${kind}`),
          ).toEqual(await parent.get(`/activity/totals?${range}&${kind}`));
        }
        const known = new Set(whole.map(entry => entry.id));
        const whileArriving = await allPages(
          parent,
          `/activity?limit=${limit}`,
          async () => {
            world.advance(50 * MINUTE);
            await school.cash(child, 1);
          },
        );
        expect(whileArriving.filter(entry => known.has(entry.id))).toEqual(
          whole,
        );
        expect(new Set(whileArriving.map(entry => entry.id)).size).toBe(
          whileArriving.length,
        );
      },
    ),
    { seed: 4, numRuns: 16 },
  );
});
