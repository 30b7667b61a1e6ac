import fc from 'fast-check';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { verifyLedger } from '../../src/ledger/verify';
import { client } from '../support/client';
import {
  allPages,
  DAY,
  postgresUrl,
  sharedWorld,
  startWorld,
} from '../support/world';

const world = sharedWorld();

test('random concurrent postings keep each balance equal to its entries', async () => {
  // PostgreSQL takes them through two API processes.
  const second = postgresUrl ? await world.startServer() : undefined;
  const operation = fc.record({
    kind: fc.constantFrom(
      'cash',
      'meal',
      'late meal',
      'payout',
      'transfer',
      'undo',
    ),
    who: fc.nat(2),
    amount: fc.integer({ min: 1, max: 900 }),
    copies: fc.integer({ min: 1, max: 2 }),
  });
  await fc
    .assert(
      fc.asyncProperty(
        fc.array(fc.array(operation, { minLength: 4, maxLength: 16 }), {
          minLength: 2,
          maxLength: 4,
        }),
        async waves => {
          const school = await world.school();
          const tills = [
            school.admin,
            client(() => second?.url ?? world.url(), school.admin.token),
          ];
          const students = await Promise.all(
            [0, 350, 1000].map(balance => school.student({ balance })),
          );
          const acknowledged = new Map(
            (await school.admin.get('/transactions')).items.map(entry => [
              entry.id,
              entry,
            ]),
          );

          for (const wave of waves) {
            const known: any[] = [...acknowledged.values()];
            const replies = await Promise.all(
              wave.flatMap(({ kind, who, amount, copies }, index) => {
                const studentId = students[who].id;
                const localDate = new Date(
                  world.clock.now() - (1 + (amount % 3)) * DAY,
                )
                  .toISOString()
                  .slice(0, 10);
                const [path, body] = {
                  cash: [
                    '/topups/counter',
                    { studentId, amount, method: 'cash' },
                  ],
                  meal: ['/checkins', { code: students[who].cardCode }],
                  'late meal': ['/checkins', { studentId, localDate }],
                  payout: ['/payouts', { studentId, amount }],
                  transfer: [
                    '/transfers',
                    {
                      fromStudentId: studentId,
                      toStudentId: students[(who + 1 + (amount % 2)) % 3].id,
                      amount,
                    },
                  ],
                  undo: [
                    `/transactions/${known[amount % known.length].id}/reverse`,
                    { reason: 'Mistake' },
                  ],
                }[kind] as [string, object];
                const key = crypto.randomUUID();
                return Array.from({ length: copies }, (_, copy) =>
                  tills[(index + copy) % 2].send('POST', path, body, { key }),
                );
              }),
            );
            for (const { status, body } of replies) {
              expect([200, 402, 409]).toContain(status);
              for (const entry of body.transactions ??
                [body.transaction ?? []].flat())
                acknowledged.set(entry.id, entry);
            }
            world.advance(DAY);
          }

          for (const student of students) {
            const entries = (
              await allPages(
                school.admin,
                `/students/${student.id}/transactions?limit=7`,
              )
            ).reverse();
            const expected: any[] = [...acknowledged.values()].filter(
              (entry: any) => entry.studentId === student.id,
            );
            expect(entries.map(entry => entry.id).sort()).toEqual(
              expected.map(entry => entry.id).sort(),
            );
            let balance = 0;
            entries.forEach((entry, index) => {
              balance += entry.amount;
              expect([entry.seq, entry.balanceAfter]).toEqual([
                index + 1,
                balance,
              ]);
            });
            expect(await school.balanceOf(student)).toBe(balance);
          }
        },
      ),
      { seed: 20270106, numRuns: 12 },
    )
    .finally(() => second?.stop());
  expect((await verifyLedger(world.db())).problems).toEqual([]);
});

describe('the database itself refuses', () => {
  async function served() {
    const school = await world.school();
    const student = await school.student({ balance: 1000 });
    const { id } = await school.serve(student);
    return world
      .db()
      .selectFrom('transactions')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
  }

  test('a negative balance', async () => {
    const { studentId } = await served();
    await expect(
      world
        .db()
        .updateTable('students')
        .set({ balance: -1 })
        .where('id', '=', studentId)
        .execute(),
    ).rejects.toThrow(/check/i);
  });

  test('a second meal on one day', async () => {
    const meal = await served();
    await expect(
      world
        .db()
        .insertInto('transactions')
        .values({ ...meal, id: 'second', seq: 3 })
        .execute(),
    ).rejects.toThrow(/unique/i);
  });

  test('a change to a posted entry, or its removal', async () => {
    const { id } = await served();
    await expect(
      world
        .db()
        .updateTable('transactions')
        .set({ amount: -1 })
        .where('id', '=', id)
        .execute(),
    ).rejects.toThrow(/never changes/);
    await expect(
      world.db().deleteFrom('transactions').where('id', '=', id).execute(),
    ).rejects.toThrow(/never changes/);
  });

  test('a second credit for one top-up', async () => {
    const [school, parent] = [await world.school(), await world.user()];
    const child = await school.student({ parents: [parent] });
    const topup = await parent.post('/topups', {
      studentId: child.id,
      amount: 2000,
    });
    await world.sandbox.deliver(
      world.sandbox.attempt(
        world.sandbox.payments.get(topup.reference),
        true,
      )[0],
    );
    const credit = await world
      .db()
      .selectFrom('transactions')
      .selectAll()
      .where('topupId', '=', topup.id)
      .executeTakeFirstOrThrow();
    await expect(
      world
        .db()
        .insertInto('transactions')
        .values({ ...credit, id: 'again', seq: 2 })
        .execute(),
    ).rejects.toThrow(/unique/i);
  });

  test('a fraction of a cent', async () => {
    const { studentId } = await served();
    await expect(
      world
        .db()
        .updateTable('students')
        .set({ balance: 3.5 })
        .where('id', '=', studentId)
        .execute(),
    ).rejects.toThrow();
  });
});

describe('idempotency keys', () => {
  test('a counter top-up sent again after its reply was lost makes one row', async () => {
    const school = await world.school();
    const student = await school.student();
    const body = { studentId: student.id, amount: 2000, method: 'cash' };
    const send = (user = school.cashier) =>
      user.post('/topups/counter', body, { key: 'k' });
    const [first, second] = await Promise.all([send(), send()]);
    await world.restart();
    expect([second, await send()]).toEqual([first, first]);
    expect(await school.balanceOf(student)).toBe(2000);
    expect(
      await school.cashier.outcome(
        'POST',
        '/topups/counter',
        { ...body, amount: 1 },
        { key: 'k' },
      ),
    ).toBe('422 idempotency_key_reused');
    expect((await send(school.admin)).transaction.balanceAfter).toBe(4000);
  });

  test('a key is required, and a refusal does not use it up', async () => {
    const school = await world.school();
    const student = await school.student();
    const checkIn = key =>
      school.cashier.outcome(
        'POST',
        '/checkins',
        { code: student.cardCode },
        { key },
      );
    expect([await checkIn(''), await checkIn('k')]).toEqual([
      '400 idempotency_key_missing',
      '402 insufficient_funds',
    ]);
    await school.cash(student, 350);
    expect([
      await checkIn('k'),
      await checkIn('k'),
      await school.balanceOf(student),
    ]).toEqual(['200', '200', 0]);
  });
});

describe('low-balance alerts', () => {
  const alertsOf = async parent => (await parent.get('/notifications')).items;

  test('acceptance check 9: one alert for each guardian at the crossing, none for the next meal', async () => {
    const school = await world.school();
    const parents = [await world.user(), await world.user({ language: 'fr' })];
    const muted = await world.user({ notificationsEnabled: 0 });
    const child = await school.student({
      balance: 1200,
      parents: [...parents, muted],
    });
    await school.serve(child);
    world.advance(DAY);
    await school.serve(child);
    for (const parent of parents)
      expect(await alertsOf(parent)).toMatchObject([
        { kind: 'low_balance', studentId: child.id },
      ]);
    expect(await world.mailTo(parents[0].email)).toMatchObject([
      { text: expect.stringContaining('€8.50') },
    ]);
    expect(await world.mailTo(parents[1].email)).toMatchObject([
      { subject: 'Solde faible pour Zoé' },
    ]);
    expect(await alertsOf(muted)).toEqual([]);
    const [{ id }] = await alertsOf(parents[0]);
    expect((await parents[0].get(`/notifications?cursor=${id}`)).items).toEqual(
      [],
    );
  });

  test('it is sent again only after the balance has been above the threshold', async () => {
    const [school, parent] = [await world.school(), await world.user()];
    const child = await school.student({ balance: 1000, parents: [parent] });
    const counts = [];
    for (const topUp of [350, 351, 1]) {
      await school.serve(child);
      counts.push((await alertsOf(parent)).length);
      await school.cash(child, topUp);
      world.advance(DAY);
    }
    expect(counts).toEqual([1, 1, 2]);
  });
});

test('verify names a student whose balance was changed behind the ledger', async () => {
  const own = await startWorld();
  const student = await (await own.school()).student({ balance: 500 });
  expect(await verifyLedger(own.db())).toEqual({
    students: 1,
    entries: 1,
    problems: [],
  });
  await own.db().updateTable('students').set({ balance: 501 }).execute();
  expect((await verifyLedger(own.db())).problems).toEqual([
    expect.stringContaining(student.id),
  ]);
  await own.stop();
});

test('a reopened database still waits for each commit to reach the disk', async () => {
  await world.restart();
  const setting = async text =>
    Object.values((await sql.raw(text).execute(world.db())).rows[0])[0];
  if (postgresUrl) expect(await setting('show synchronous_commit')).toBe('on');
  else
    expect([
      await setting('pragma journal_mode'),
      await setting('pragma synchronous'),
    ]).toEqual(['wal', 2]);
});
