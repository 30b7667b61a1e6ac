import { describe, expect, test } from 'vitest';
import { runsOutOn } from '../../src/schools/forecast';
import { pdfPages } from '../support/files';
import { allPages, DAY, MINUTE, sharedWorld } from '../support/world';

const world = sharedWorld();

describe('link codes', () => {
  async function issued() {
    const school = await world.school();
    const student = await school.student();
    return {
      school,
      student,
      issue: async () =>
        (await school.admin.post(`/students/${student.id}/link-codes`)).code,
    };
  }
  const enter = async (code, parent = undefined) =>
    (parent ?? (await world.user())).outcome('POST', '/link', { code });

  test('acceptance check 2: a code, typed in any case, adds the child once', async () => {
    const { student, issue } = await issued();
    const [code, parent] = [await issue(), await world.user()];
    await parent.post('/link', {
      code: ` ${code.slice(0, 4).toLowerCase()} ${code.slice(4)}`,
    });
    expect((await parent.get('/children')).items).toMatchObject([
      { id: student.id, lowThreshold: 1000, lastMeal: null },
    ]);
    expect(await parent.send('POST', '/link', { code })).toMatchObject({
      status: 409,
      body: { message: 'Code already used' },
    });
  });

  test('one of two parents who race gets it, and it lasts 14 days', async () => {
    const { issue } = await issued();
    const [raced, late] = [await issue(), await issue()];
    expect((await Promise.all([enter(raced), enter(raced)])).sort()).toEqual([
      '200',
      '409 link_code_used',
    ]);
    await world.pass(14 * DAY);
    expect(await enter(late)).toBe('410 code_expired');
  });

  test('a child has four guardians at most, and a refused code stays good', async () => {
    const { school, student, issue } = await issued();
    const codes = await Promise.all(Array.from({ length: 5 }, issue));
    const outcomes = await Promise.all(codes.map(code => enter(code)));
    expect(outcomes.toSorted()).toEqual([
      '200',
      '200',
      '200',
      '200',
      '409 too_many_guardians',
    ]);
    const [guardian] = (
      await school.admin.get(`/students/${student.id}/guardians`)
    ).items;
    await school.admin.delete(
      `/students/${student.id}/guardians/${guardian.id}`,
    );
    expect(
      await enter(codes[outcomes.findIndex(outcome => outcome !== '200')]),
    ).toBe('200');
  });

  test('guessing is stopped after ten wrong codes', async () => {
    const [code, parent] = [await (await issued()).issue(), await world.user()];
    for (let guess = 0; guess < 10; guess += 1)
      expect(await enter(`AAAAAAA${guess}`, parent)).toBe(
        '404 link_code_unknown',
      );
    expect(await enter(code, parent)).toBe('429 rate_limited');
    world.advance(15 * MINUTE);
    expect(await enter(code, parent)).toBe('200');
  });

  test('unlinking ends all access to the child', async () => {
    const { school, student } = await issued();
    const parent = await world.user();
    await school.link(student, parent);
    await parent.delete(`/children/${student.id}`);
    expect(
      await parent.outcome('GET', `/students/${student.id}/transactions`),
    ).toBe('404 not_found');
  });
});

test('search ignores accents, case, apostrophes and word order, and pages by name', async () => {
  const school = await world.school();
  for (const [firstName, lastName] of [
    ['Zoë', 'Abel'],
    ['Łukasz', 'Baran'],
    ['Søren', 'Dahl'],
    ['Liam', 'O’Neil'],
    ['Дарья', 'Юдина'],
  ])
    await school.student({
      firstName,
      lastName,
      cardCode: `card-${lastName.length}${firstName.length}`,
    });
  const found = async q =>
    (await school.cashier.get(`/students?q=${encodeURIComponent(q)}`)).items
      .map(each => each.firstName)
      .join();
  expect(
    await Promise.all(
      [
        'zoe',
        'LUKASZ',
        'soren',
        'oneil',
        "liam o'neil",
        'дарья',
        'CARD-43',
        '%',
        '_',
      ].map(found),
    ),
  ).toEqual(['Zoë', 'Łukasz', 'Søren', 'Liam', 'Liam', 'Дарья', 'Zoë', '', '']);
  expect(
    (await allPages(school.cashier, '/students?limit=2')).map(
      each => each.firstName,
    ),
  ).toEqual(['Zoë', 'Łukasz', 'Søren', 'Liam', 'Дарья']);
});

test('a class’s cards and letters are printed, and a letter’s code links its child', async () => {
  const school = await world.school();
  const students = [
    await school.student({ lastName: 'Abel' }),
    await school.student({ lastName: 'Baran' }),
  ];
  await school.student({ className: '4A' });
  const cards = (
    await pdfPages(school.admin, '/print/cards.pdf?className=3B')
  ).join();
  expect(cards.match(/\b\d[A-Z0-9]{9}\b/g)).toEqual(
    students.map(student => student.cardCode),
  );
  const letters = await pdfPages(school.admin, '/print/letters.pdf', 'POST', {
    className: '3B',
  });
  expect(letters).toHaveLength(2);
  const [code] = /^[A-Z0-9]{8}$/m.exec(letters[1]);
  expect((await (await world.user()).post('/link', { code })).id).toBe(
    students[1].id,
  );
  expect(
    await school.admin.outcome('GET', '/print/cards.pdf?className=9Z'),
  ).toBe('404 nothing_to_print');
});

describe('when the money runs out', () => {
  test.each([
    [
      'every day, eaten on Wednesday',
      '2027-01-06',
      3,
      { meals: 8, firstOn: '2026-12-28', lastOn: '2027-01-06' },
      '2027-01-12',
    ],
    [
      'every day, not yet today',
      '2027-01-06',
      0,
      { meals: 7, firstOn: '2026-12-28', lastOn: '2027-01-05' },
      '2027-01-06',
    ],
    [
      'every other day, seen on Sunday',
      '2027-01-10',
      5,
      { meals: 5, firstOn: '2026-12-28', lastOn: '2027-01-07' },
      '2027-01-25',
    ],
    [
      'too few meals to tell',
      '2027-01-06',
      3,
      { meals: 2, firstOn: '2027-01-04', lastOn: '2027-01-05' },
      null,
    ],
  ])('%s', (_, today, mealsCovered, recent, expected) => {
    expect(runsOutOn({ today, mealsCovered, recent })).toBe(expected);
  });

  test('a child’s card carries it, with the last meal that still stands', async () => {
    world.setTime('2027-01-04T11:00:00Z');
    const [school, parent] = [await world.school(), await world.user()];
    const child = await school.student({ balance: 2100, parents: [parent] });
    for (let day = 0; day < 3; day += 1) {
      await school.serve(child);
      world.advance(DAY);
    }
    await school.cashier.post(
      `/transactions/${(await school.serve(child)).id}/reverse`,
      { reason: 'Mistake' },
    );
    expect((await parent.get('/children')).items).toMatchObject([
      {
        today: '2027-01-07',
        lastMeal: { localDate: '2027-01-06' },
        runsOutOn: '2027-01-12',
      },
    ]);
  });
});
