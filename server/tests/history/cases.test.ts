import { beforeEach, describe, expect, test } from 'vitest';
import { csvRows, pdfPages, pdfText } from '../support/files';
import { paymentScene } from '../support/payments';
import { allPages, DAY, MINUTE, sharedWorld } from '../support/world';

const world = sharedWorld();

beforeEach(() => world.setTime('2026-09-21T09:59:00Z'));

test('a meal at 23:10 UTC on 30 September is on 1 October in Auckland, and in October’s statement', async () => {
  const [school, parent] = [
    await world.school({ timezone: 'Pacific/Auckland', currency: 'NZD' }),
    await world.user(),
  ];
  const child = await school.student({ balance: 1000, parents: [parent] });
  world.setTime('2026-09-30T23:10:00Z');
  expect((await school.serve(child)).localDate).toBe('2026-10-01');
  const statement = range =>
    pdfText(parent, `/students/${child.id}/statement.pdf?${range}`);
  expect(await statement('from=2026-10-01&to=2026-10-31')).toContain(
    '01/10/2026 12:10 Meal',
  );
  expect(await statement('from=2026-09-01&to=2026-09-30')).not.toContain(
    '12:10',
  );
});

test('five rows with one timestamp, in pages of two, with new rows arriving: each of the five once', async () => {
  const [school, parent] = [await world.school(), await world.user()];
  const children = await Promise.all(
    Array.from({ length: 5 }, () =>
      school.student({ balance: 100, parents: [parent] }),
    ),
  );
  const { items: before } = await parent.get('/activity');
  expect(new Set(before.map(entry => entry.postedAt)).size).toBe(1);
  const paged = await allPages(parent, '/activity?limit=2', async () => {
    await school.cash(children[0], 1);
  });
  expect(paged).toEqual(before);
});

test('a meal served while a top-up is pending comes first: 0.50, then 20.50', async () => {
  const { school, child, start, deliver, history } = await paymentScene(world);
  const topup = await start();
  world.advance(MINUTE);
  await school.serve(child);
  expect((await history()).map(entry => entry.balanceAfter)).toEqual([
    null,
    50,
    400,
  ]);
  world.advance(MINUTE);
  await deliver(world.sandbox.attempt(topup.payment, true));
  expect((await history()).map(entry => entry.balanceAfter)).toEqual([
    2050, 50, 400,
  ]);
});

test('pending top-ups stand on top, across pages', async () => {
  const { school, parent, child, start } = await paymentScene(world);
  for (let count = 0; count < 3; count += 1) await start();
  world.advance(MINUTE);
  await school.serve(child);
  const statuses = (
    await allPages(parent, `/students/${child.id}/transactions?limit=2`)
  ).map(entry => entry.status);
  expect(statuses).toEqual([
    'pending',
    'pending',
    'pending',
    'succeeded',
    'succeeded',
  ]);
});

test('a declined payment has a reference, but no receipt, and is in no total or file', async () => {
  const { parent, child, start, deliver, history } = await paymentScene(world);
  const topup = await start();
  await deliver(world.sandbox.attempt(topup.payment, false));
  const [declined] = await history();
  expect(declined).toMatchObject({
    detail: 'declined',
    pspReference: topup.reference,
    postedAt: null,
  });
  expect(
    await parent.outcome('GET', `/transactions/${declined.id}/receipt.pdf`),
  ).toBe('404 not_found');
  expect(await parent.get(`/students/${child.id}/summary`)).toEqual({
    opening: 0,
    toppedUp: 400,
    spent: 0,
    other: 0,
    closing: 400,
    meals: 0,
  });
  expect(await csvRows(parent, '/activity.csv')).toHaveLength(1);
});

test.each(['guardian', 'student'])(
  'another %s sees the amount of a payment, and nothing of its payer',
  async who => {
    const { school, parent, child, start, paid, deliver, history } =
      await paymentScene(world, 0);
    const other = await world.user(
      who === 'student'
        ? { role: 'student', schoolId: school.id, studentId: child.id }
        : { name: 'Other' },
    );
    if (who === 'guardian') await school.link(child, other);
    const topup = await paid();
    await school.admin.post(`/topups/${topup.id}/refunds`, {
      studentId: child.id,
      amount: 500,
    });
    const [pending, declined] = [await start(), await start()];
    await deliver(world.sandbox.attempt(declined.payment, false));
    const credit = (await history()).at(-1);
    expect(
      await pdfText(parent, `/transactions/${credit.id}/receipt.pdf`),
    ).toMatch(
      new RegExp(
        `Linden School.*${credit.receiptNumber}.*€20.00.*Card, online.*Pat Example.*${topup.reference}.*Balance after €20.00`,
        's',
      ),
    );

    expect((await history(other)).map(entry => entry.amount)).toEqual([
      -500, 2000,
    ]);
    const seen = JSON.stringify([
      await other.get('/activity'),
      await other.get(`/transactions/${credit.id}`),
      await other.get('/activity.csv'),
      await other.get('/account/export.json'),
      await pdfText(other, `/students/${child.id}/statement.pdf`),
    ]);
    for (const secret of [
      parent.id,
      topup.id,
      topup.reference,
      credit.receiptNumber,
    ])
      expect(seen).not.toContain(secret);
    expect((await other.get(`/transactions/${credit.id}`)).paidBy).toBeNull();
    for (const query of [
      `q=${credit.receiptNumber}`,
      `q=${topup.reference}`,
      'q=0001',
      'paidByMe=true',
    ]) {
      expect((await parent.get(`/activity?${query}`)).items).not.toEqual([]);
      expect([
        (await other.get(`/activity?${query}`)).items,
        (await other.get(`/activity/totals?${query}`)).items,
      ]).toEqual([[], []]);
    }
    for (const path of [
      `/transactions/${credit.id}/receipt.pdf`,
      `/transactions/${pending.transactions[0].id}`,
    ])
      expect(await other.outcome('GET', path)).toBe('404 not_found');
  },
);

test('an archived child’s history and 6.50 stay in sight, and refunding it sends no alert', async () => {
  const { school, parent, child, history } = await paymentScene(world, 1000);
  await parent.patch(`/children/${child.id}`, { lowThreshold: 500 });
  await school.serve(child);
  await school.admin.patch(`/students/${child.id}`, { status: 'archived' });
  expect((await parent.get('/children')).items).toMatchObject([
    { status: 'archived', balance: 650 },
  ]);
  expect(await history()).toHaveLength(2);
  await school.admin.post('/payouts', { studentId: child.id, amount: 650 });
  expect([
    (await parent.get('/notifications')).items,
    await school.attention(),
  ]).toEqual([[], []]);
});

test('a CSV opens rightly in a spreadsheet of either language, whatever the names', async () => {
  const school = await world.school();
  await school.serve(
    await school.student({
      firstName: 'Zoé "Zo",',
      lastName: 'Test',
      balance: 350,
    }),
  );
  await school.student({
    firstName: '=1+1',
    lastName: 'X',
    className: '@SUM(A1)',
    balance: 100,
  });
  const { bytes, body } = await school.cashier.send('GET', '/transactions.csv');
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(body).toMatch(/^\ufeffDate,Time,/);
  expect(body).toContain(
    ',"Zoé ""Zo"", Test",3B,Meal,Balance,Succeeded,-3.50,0.00,EUR,',
  );
  expect(body).toContain(",'=1+1 X,'@SUM(A1),");
  expect(await school.cashier.get('/transactions.csv?language=fr')).toContain(
    ';Repas;Solde;Effectué;-3,50;0,00;EUR;',
  );
});

describe('PDFs', () => {
  test.each([
    ['Łucja Żółć', 'Łucja Żółć'],
    ['Ελένη', 'Ελένη'],
    ['Дарья', 'Дарья'],
    ['美玲', 'MeiLing'],
    ['ليلى 🙂', 'lyl'],
  ])('print %s as %s', async (firstName, printed) => {
    const school = await world.school();
    const { id } = await school.cash(await school.student({ firstName }), 100);
    expect(
      await pdfText(school.cashier, `/transactions/${id}/receipt.pdf`),
    ).toContain(printed);
  });

  test('a long statement numbers its pages and lists every entry', async () => {
    const school = await world.school();
    const student = await school.student();
    await Promise.all(
      Array.from({ length: 300 }, () => school.cash(student, 100)),
    );
    const pages = await pdfPages(
      school.cashier,
      `/students/${student.id}/statement.pdf?language=fr`,
    );
    pages.forEach((page, index) =>
      expect(page).toContain(`Page ${index + 1} sur ${pages.length}`),
    );
    expect(new Set(pages.join().match(/[A-Z0-9]{8}-\d{4}/g)).size).toBe(300);
    expect(await csvRows(school.cashier, '/transactions.csv')).toHaveLength(
      300,
    );
  });
});

describe('filters', () => {
  async function family() {
    const scene = await paymentScene(world, 1000);
    const { school, parent, child, paid } = scene;
    const abroad = await (
      await world.school({ currency: 'NZD' })
    ).student({ balance: 700, parents: [parent] });
    world.advance(DAY);
    const meal = await school.serve(child);
    world.advance(DAY);
    const topup = await paid();
    return { ...scene, abroad, meal, topup };
  }

  test('narrow a family’s and a school’s list alike', async () => {
    const { school, parent, child, meal, topup } = await family();
    const cases = {
      'type=meal': [-350],
      'category=topup': [2000, 1000],
      'type=topup_online,topup_counter': [2000, 1000],
      'from=2026-09-22&to=2026-09-22': [-350],
      'q=3,50': [-350],
      'q=-3.5': [-350],
      'q=20': [2000],
      [`q=${meal.receiptNumber.toLowerCase()}`]: [-350],
      [`q=${topup.reference}`]: [2000],
      "q=' or 1=1 --": [],
    };
    for (const [query, amounts] of Object.entries(cases))
      for (const [user, path] of [
        [parent, `/activity?studentId=${child.id}&`],
        [school.cashier, '/transactions?'],
      ] as const)
        expect([
          query,
          (await allPages(user, `${path}${query}&limit=1`)).map(
            entry => entry.amount,
          ),
        ]).toEqual([query, amounts]);
  });

  test('totals never add across currencies', async () => {
    const { parent } = await family();
    expect((await parent.get('/activity/totals')).items).toMatchObject([
      {
        currency: 'EUR',
        toppedUp: 3000,
        spent: 350,
        meals: 1,
        count: 3,
        byMethod: { cash: 1000, card_online: 2000 },
      },
      { currency: 'NZD', toppedUp: 700, spent: 0, count: 1 },
    ]);
    const { items } = await parent.get(
      '/spending?from=2026-10-01&to=2026-10-22&bucket=week&monthsBack=1',
    );
    expect(items[0]).toMatchObject({
      total: { spent: 0 },
      previous: {
        from: '2026-09-01',
        to: '2026-09-22',
        spent: 350,
        toppedUp: 1000,
      },
    });
    expect(items[0].buckets.map(bucket => bucket.from.slice(8))).toEqual([
      '01',
      '05',
      '12',
      '19',
    ]);
  });

  test.each([
    ['/activity?from=2026-02-30', '400 date_invalid'],
    ['/activity?from=2026-09-02&to=2026-09-01', '400 range_reversed'],
    ['/activity?cursor=abc', '400 cursor_invalid'],
    ['/activity?limit=201', '400 invalid_request'],
    ['/activity?type=lunch', '400 invalid_request'],
    [
      '/spending?from=2000-01-01&to=2026-01-01&bucket=day',
      '400 range_too_large',
    ],
  ])('%s is refused as %s', async (path, outcome) => {
    expect(await (await world.user()).outcome('GET', path)).toBe(outcome);
  });
});
