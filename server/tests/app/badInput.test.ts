import { routes } from '@cafeteria/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { verifyLedger } from '../../src/ledger/verify';
import { furnishedSchool, pathOf, routeCalls } from '../support/routeCalls';
import { dump, sharedWorld } from '../support/world';

const world = sharedWorld();
const ROUNDS = Number(process.env.BAD_INPUT_ROUNDS ?? 25);

const base64 = (text: string) => Buffer.from(text).toString('base64url');
const awkward = fc.oneof(
  fc.constantFrom(
    ...[
      '',
      ' ',
      '\0',
      'a\0b',
      '%',
      '_',
      '\\',
      "'",
      '__proto__',
      'constructor',
      '../..',
      '-1',
      '1e99',
      'NaN',
      'x'.repeat(5000),
    ],
    ...[
      '0000-00-00',
      '1970-01-01',
      '2999-12-31',
      '9999-12-31',
      '90071992547409',
      'AAAAAAAA-999999999',
      '美'.repeat(90),
    ],
    ...[
      base64('rest\n2026-01-01\n1e30\nx'),
      base64('rest\n2026-01-01\n1\n\0'),
      base64('a\n\0'),
    ],
    ...[
      null,
      true,
      0,
      -1,
      0.5,
      2 ** 31,
      2 ** 53,
      1e308,
      [],
      {},
      [[]],
      [null],
      { length: 1 },
    ],
  ),
  fc.string({ unit: 'binary', maxLength: 20 }),
  fc.jsonValue({ maxDepth: 2 }),
);

test.each(Object.keys(routes))(
  'generated bad input to %s gives no 5xx',
  async name => {
    const route = routes[name];
    const scene = await furnishedSchool(world);
    const call = routeCalls(scene)[name];
    const caller = scene.callers[call.allowed.split(' ').at(-1)];
    const places = [
      ...[...route.path.matchAll(/:(\w+)/g)].map(([, key]) => ['params', key]),
      ...Object.keys(route.query?.shape ?? {}).map(key => ['query', key]),
      ...Object.keys(route.body?.shape ?? {}).map(key => ['body', key]),
      route.method === 'GET' ? ['query', 'unknown'] : ['body'],
    ];
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...places),
        awkward,
        async ([part, key], value) => {
          const text =
            typeof value === 'string' ? value : JSON.stringify(value);
          const spoiled = {
            ...call,
            [part]: key
              ? { ...call[part], [key]: part === 'body' ? value : text }
              : text,
          };
          const { status } = await caller.send(
            route.method,
            pathOf(route, spoiled),
            spoiled.body,
          );
          expect(status).toBeLessThan(500);
        },
      ),
      { seed: 6, numRuns: ROUNDS * Math.min(places.length, 4) },
    );
  },
);

test('damaged lists give problems or a refusal, never a 5xx', async () => {
  const { admin } = await world.school();
  const cell = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 8 }),
    fc.constantFrom('1', 'Ann', '"', '3.50', '9'.repeat(30), '美'.repeat(100)),
  );
  const table = fc
    .array(fc.array(cell, { maxLength: 7 }), { maxLength: 5 })
    .map(rows =>
      Buffer.from(
        [
          'id,first name,last name,class,card,balance',
          ...rows.map(row => row.join()),
        ].join('\n'),
      ),
    );
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(table, fc.uint8Array({ maxLength: 300 }).map(Buffer.from)),
      async file => {
        expect(
          (await admin.send('POST', '/students/import', file)).status,
        ).toBeLessThan(500);
      },
    ),
    { seed: 7, numRuns: ROUNDS * 8 },
  );
  expect((await verifyLedger(world.db())).problems).toEqual([]);
});

test('malformed, oversized and mislabelled requests name their cause and change nothing', async () => {
  const school = await world.school();
  const { id: studentId } = await school.student();
  const before = await dump(world);
  const send = async (body, headers = {}) => {
    const reply = await school.cashier.send('POST', '/topups/counter', body, {
      headers,
    });
    return `${reply.status} ${reply.body.message}`;
  };
  expect([
    await send('{"studentId":'),
    await send({
      studentId,
      amount: 100,
      method: 'cash',
      note: 'x'.repeat(70_000),
    }),
    await send('['.repeat(30_000) + ']'.repeat(30_000)),
    await send('amount=100', {
      'content-type': 'application/x-www-form-urlencoded',
    }),
    await send({ studentId, amount: 100, method: 'cheque' }),
    await send({ amount: 100, method: 'cash' }),
    await send(
      { studentId, amount: 100, method: 'cash' },
      { authorization: 'Bearer forged.token' },
    ),
  ]).toEqual([
    expect.stringMatching(/^400 .*not valid JSON/),
    '413 The request is larger than the limit of 64 KB',
    expect.stringMatching(/^400 .*expected object/),
    '415 This content type is not accepted here',
    expect.stringMatching(/^400 Invalid request: method/),
    '400 studentId is required',
    '401 Sign in again',
  ]);
  expect(await school.cashier.outcome('GET', '/students/%zz')).toBe(
    '400 invalid_request',
  );
  expect(await dump(world)).toBe(before);
});
