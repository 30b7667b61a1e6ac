import { beforeEach, describe, expect, test } from 'vitest';
import { DAY, MINUTE, sharedWorld } from '../support/world';

const world = sharedWorld();
let school;
let cashier;

beforeEach(async () => {
  world.setTime('2026-09-21T10:15:00Z');
  school = await world.school();
  ({ cashier } = school);
});

const dashboard = () => cashier.get('/staff/dashboard');
const undo = (entry, user = cashier) =>
  user.outcome('POST', `/transactions/${entry.id}/reverse`, {
    reason: 'Mistake',
  });
const scan = code => cashier.outcome('POST', '/scan', { code });

async function withQr(balance = 1000) {
  const student = await school.student({ balance });
  const user = await world.user({
    role: 'student',
    schoolId: school.id,
    studentId: student.id,
  });
  return { student, qr: await user.get(`/students/${student.id}/qr`) };
}

describe('serving', () => {
  test('acceptance checks 6 and 7: a scan and Confirm debit one meal, and a second scan none', async () => {
    const { student, qr } = await withQr();
    const { ticket, mealPrice } = await cashier.post('/scan', {
      code: qr.code,
    });
    const { transaction } = await cashier.post('/checkins', { ticket });
    expect([mealPrice, transaction.amount, transaction.balanceAfter]).toEqual([
      350, -350, 650,
    ]);
    expect(await dashboard()).toMatchObject({
      checkIns: 1,
      mealsServed: 1,
      revenue: 350,
    });

    for (const [path, body] of [
      ['/scan', qr],
      ['/checkins', { code: student.cardCode }],
    ])
      expect(await cashier.send('POST', path, body)).toMatchObject({
        status: 409,
        body: { message: 'Already served at 12:15' },
      });
    expect(await school.balanceOf(student)).toBe(650);
  });

  test('acceptance check 8: a code works for its minute and the next, then reads "Code expired"', async () => {
    const { qr } = await withQr();
    expect(qr.upcoming).toHaveLength(30);
    expect(await scan(qr.upcoming[0].code)).toBe('410 code_expired');
    world.advance(2 * MINUTE - 1);
    expect([await scan(qr.code), await scan(qr.upcoming[0].code)]).toEqual([
      '200',
      '200',
    ]);
    world.advance(1);
    expect(await cashier.send('POST', '/scan', qr)).toMatchObject({
      status: 410,
      body: { message: 'Code expired' },
    });
  });

  test('an altered code, or one from another school, is unknown', async () => {
    const { student, qr } = await withQr();
    const [id, slot, hmac] = qr.code.split('.');
    const other = await school.student();
    for (const code of [
      `${id}.${Number(slot) - 1}.${hmac}`,
      `${other.id}.${slot}.${hmac}`,
      `${id}.x.y`,
      'https://example.test',
    ])
      expect(await scan(code)).toBe('404 student_unknown');
    const elsewhere = (await world.school()).cashier;
    for (const code of [qr.code, student.cardCode])
      expect(await elsewhere.outcome('POST', '/scan', { code })).toBe(
        '404 student_unknown',
      );
  });

  test('a ticket outlives its code, and holds its operator and price for five minutes', async () => {
    const { qr } = await withQr();
    const { ticket } = await cashier.post('/scan', qr);
    const { ticket: stale } = await cashier.post('/scan', (await withQr()).qr);
    await school.admin.patch('/school', { mealPrice: 400 });
    world.advance(4 * MINUTE);
    expect(await school.admin.outcome('POST', '/checkins', { ticket })).toBe(
      '404 not_found',
    );
    const first = await cashier.post('/checkins', { ticket }, { key: 'k' });
    expect(first.transaction.amount).toBe(-350);
    world.advance(MINUTE);
    expect(await cashier.outcome('POST', '/checkins', { ticket: stale })).toBe(
      '410 code_expired',
    );
    expect(await cashier.post('/checkins', { ticket }, { key: 'k' })).toEqual(
      first,
    );
  });

  test('two tills confirm one student together: one meal, and the other reads "Already served"', async () => {
    const student = await school.student({ balance: 350 });
    const outcomes = await Promise.all(
      [cashier, school.admin].map(till =>
        till.outcome('POST', '/checkins', { code: student.cardCode }),
      ),
    );
    expect(outcomes.sort()).toEqual(['200', '409 already_served']);
  });

  test('check-ins that arrive together each get their own answer', async () => {
    const students = await Promise.all(
      [350, 349, 1000, 1000].map(balance => school.student({ balance })),
    );
    await school.admin.patch(`/students/${students[3].id}`, {
      status: 'archived',
    });
    const codes = [...students.map(student => student.cardCode), 'NOBODY'];
    expect(
      await Promise.all(
        codes.map(code => cashier.outcome('POST', '/checkins', { code })),
      ),
    ).toEqual([
      '200',
      '402 insufficient_funds',
      '200',
      '409 student_archived',
      '404 student_unknown',
    ]);
    expect(await Promise.all(students.map(school.balanceOf))).toEqual([
      0, 349, 650, 1000,
    ]);
  });

  test('a new day begins at the school’s midnight', async () => {
    const student = await school.student({ balance: 1000 });
    world.setTime('2026-09-21T21:59:00Z');
    expect((await school.serve(student)).localDate).toBe('2026-09-21');
    world.advance(MINUTE);
    expect((await school.serve(student)).localDate).toBe('2026-09-22');
  });

  test('an earlier meal is recorded up to 14 days back, and counts on the day of posting', async () => {
    const student = await school.student({ balance: 2000 });
    const record = localDate =>
      cashier.outcome('POST', '/checkins', {
        studentId: student.id,
        localDate,
      });
    expect([
      await record('2026-09-07'),
      await record('2026-09-07'),
      await record('2026-09-06'),
      await record('2026-09-22'),
    ]).toEqual([
      '200',
      '409 already_served',
      '400 late_meal_date',
      '400 late_meal_date',
    ]);
    expect(
      (await cashier.get(`/students/${student.id}/meals`)).items,
    ).toMatchObject([
      {
        localDate: '2026-09-07',
        recordedLate: true,
        transaction: { localDate: '2026-09-21' },
      },
    ]);
    expect(await dashboard()).toMatchObject({
      checkIns: 0,
      mealsServed: 1,
      revenue: 350,
    });
    expect(await scan(student.cardCode)).toBe('200');
  });
});

describe('cards', () => {
  test('iOS’s extra zero is the same card, but 00042 and 42 are different ones', async () => {
    const students = await Promise.all(
      ['012345678905', '00042', '42'].map(cardCode =>
        school.student({ cardCode }),
      ),
    );
    const found = await Promise.all(
      ['0012345678905', '012345678905', '00042', '42'].map(code =>
        cashier.post('/scan', { code }),
      ),
    );
    expect(found.map(({ student }) => student.id)).toEqual(
      [0, 0, 1, 2].map(index => students[index].id),
    );
    expect(
      await school.admin.outcome('PATCH', `/students/${students[1].id}`, {
        cardCode: '0012345678905',
      }),
    ).toBe('409 card_taken');
  });

  test('a reissued card replaces the old one', async () => {
    const student = await school.student();
    const { cardCode } = await school.admin.post(
      `/students/${student.id}/card`,
    );
    expect([await scan(student.cardCode), await scan(cardCode)]).toEqual([
      '404 student_unknown',
      '200',
    ]);
  });
});

describe('top-ups and mistakes', () => {
  test.each([4001234500, 40012345, 30001, 0, -500, 12.5, '20'])(
    'an amount of %j is refused, with no row',
    async amount => {
      const student = await school.student();
      expect(
        (
          await cashier.send('POST', '/topups/counter', {
            studentId: student.id,
            amount,
            method: 'cash',
          })
        ).status,
      ).toBe(400);
      expect((await cashier.get('/transactions')).items).toEqual([]);
    },
  );

  test('50.00 recorded, undone, then 5.00: three rows, and the balance and the cash rise by 5.00', async () => {
    const student = await school.student();
    const mistake = await school.cash(student, 5000);
    await undo(mistake);
    await school.cash(student, 500);
    const [, reversal, original] = (await cashier.get('/transactions')).items;
    expect(reversal).toMatchObject({
      type: 'reversal',
      amount: -5000,
      originalId: mistake.id,
      reason: 'Mistake',
    });
    expect(original).toMatchObject({
      status: 'reversed',
      amount: 5000,
      reversedById: reversal.id,
    });
    expect([
      await school.balanceOf(student),
      (await dashboard()).topups.cash,
    ]).toEqual([500, 500]);
  });

  test('undoing a top-up that was partly eaten leaves 0.00 and a shortfall for the admin', async () => {
    const student = await school.student();
    const mistake = await school.cash(student, 5000);
    await school.serve(student);
    await undo(mistake);
    expect(await school.balanceOf(student)).toBe(0);
    const items = await school.attention();
    expect(items).toMatchObject([
      { kind: 'shortfall', amount: 350, transactionId: mistake.id },
    ]);
    await school.admin.post(`/attention/${items[0].id}/resolve`);
    expect(await school.attention()).toEqual([]);
  });

  test('an undone meal gives 3.50 back and frees the day, once', async () => {
    const student = await school.student({ balance: 1000 });
    const meal = await school.serve(student);
    expect((await Promise.all([undo(meal), undo(meal)])).sort()).toEqual([
      '200',
      '409 already_undone',
    ]);
    expect(await dashboard()).toMatchObject({
      checkIns: 0,
      mealsServed: 0,
      revenue: 0,
    });
    expect((await school.serve(student)).balanceAfter).toBe(650);
  });

  test('staff undo on the same day, an admin at any time, and nobody undoes a payout', async () => {
    const student = await school.student({ balance: 1000 });
    const meal = await school.serve(student);
    const { transaction: payout } = await school.admin.post('/payouts', {
      studentId: student.id,
      amount: 100,
    });
    expect([
      await undo(payout, school.admin),
      (await dashboard()).paidOut,
    ]).toEqual(['409 not_undoable', 100]);
    world.advance(DAY);
    expect([await undo(meal), await undo(meal, school.admin)]).toEqual([
      '403 undo_needs_admin',
      '200',
    ]);
  });
});
