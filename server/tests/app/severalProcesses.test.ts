import { describe, expect, test } from 'vitest';
import { sendDueMail } from '../../src/notifications/outbox';
import { client } from '../support/client';
import { paymentScene } from '../support/payments';
import { HOUR, MINUTE, newEmail, sharedWorld } from '../support/world';

const world = sharedWorld({ trustProxy: ['10.0.0.1'] });

test('a mail that cannot be sent is kept and sent later, unless it is of no more use', async () => {
  const { parent, paid } = await paymentScene(world);
  await paid();
  await world.stranger.post('/auth/forgot', parent);
  await sendDueMail(world.services(), {
    send: () => Promise.reject(new Error(`No route to ${parent.email}`)),
  });
  expect(await world.mailTo(parent.email)).toEqual([]);
  await world.pass(2 * HOUR);
  expect(await world.mailTo(parent.email)).toMatchObject([
    { subject: expect.stringMatching(/^Receipt/) },
  ]);
  expect(world.logs.join('')).not.toContain(parent.email);
});

describe('a second process on the same database', () => {
  test('shares the lock on sign-in', async () => {
    const second = await world.startServer();
    const body = { email: newEmail(), password: 'wrong' };
    const outcomes = [];
    for (let tries = 0; tries < 6; tries += 1)
      outcomes.push(
        await client(() => (tries % 2 ? second.url : world.url())).outcome(
          'POST',
          '/auth/login',
          body,
        ),
      );
    await second.stop();
    expect(outcomes.slice(4)).toEqual(['401 wrong_credentials', '423 locked']);
  });

  test('runs no job twice', async () => {
    const second = await world.startServer();
    const { start, balance, receipts } = await paymentScene(world, 0);
    for (let count = 0; count < 30; count += 1) {
      const { payment } = await start({ amount: 500 });
      world.provider.fail('GET /payments/:id', 'down');
      await world.sandbox.deliver(world.sandbox.attempt(payment, true)[0]);
      world.advance(30 * MINUTE);
    }
    // Two connections in one thread cannot wait for each other's SQLite lock, so there they take turns.
    if (world.storage.engine === 'postgres')
      await Promise.all([world.runJobs(), second.jobs.run()]);
    else await world.runJobs().then(() => second.jobs.run());
    await second.stop();
    expect([await balance(), (await receipts()).length]).toEqual([15_000, 30]);
  });
});

test('a forwarded address counts only when it comes from a trusted proxy', async () => {
  const counters = async () =>
    (await world.db().selectFrom('counters').select('key').execute()).length;
  const refresh = address =>
    world.stranger.send(
      'POST',
      '/auth/refresh',
      { refreshToken: 'x' },
      { headers: { 'x-forwarded-for': address } },
    );
  await refresh('198.51.100.1');
  const before = await counters();
  await refresh('198.51.100.2, 10.0.0.1');
  expect(await counters()).toBe(before);
});

describe('behind a trusted proxy', () => {
  const proxied = sharedWorld({ trustProxy: ['loopback'] });

  test('the limit follows the address that the proxy saw, whatever the client put before it', async () => {
    const refresh = address =>
      proxied.stranger.outcome(
        'POST',
        '/auth/refresh',
        { refreshToken: 'x' },
        { headers: { 'x-forwarded-for': address } },
      );
    await refresh('198.51.100.1');
    await proxied.db().updateTable('counters').set({ count: 3000 }).execute();
    expect([
      await refresh('203.0.113.9, 198.51.100.1'),
      await refresh('198.51.100.2'),
    ]).toEqual(['429 rate_limited', '401 unauthorized']);
  });
});
