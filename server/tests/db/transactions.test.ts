import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { precompiled, precompiledWrite } from '../../src/db/precompiled';
import { isOutage, transact } from '../../src/db/transact';
import { postgresUrl, sharedWorld } from '../support/world';

const world = sharedWorld();

const add = precompiledWrite((db, key: string) =>
  db.insertInto('counters').values({ key, count: 1, expiresAt: 4e12 }),
);
const find = precompiled((db, key: string) =>
  db.selectFrom('counters').selectAll().where('key', '=', key),
);
const inTransaction = work => transact(world.services(), tx => work(tx.db));
const isStored = async key => (await find(world.db(), key)).length > 0;

test('a write is seen by the next read, and is stored by the commit alone', async () => {
  const seen = await inTransaction(async db => {
    await add(db, 'read back');
    const rows = await find(db, 'read back');
    await add(db, 'last');
    return rows;
  });
  expect(seen).toEqual([{ key: 'read back', count: 1, expiresAt: 4e12 }]);
  expect(await isStored('last')).toBe(true);
});

test('a write that the database refuses fails the whole transaction, with its cause', async () => {
  const failure = await inTransaction(async db => {
    await add(db, 'twice');
    await add(db, 'twice');
    await add(db, 'after');
  }).catch(error => error);
  expect(failure.message).toMatch(/unique constraint/i);
  expect([await isStored('twice'), await isStored('after')]).toEqual([
    false,
    false,
  ]);
  await add(world.db(), 'twice');
  expect(await isStored('twice')).toBe(true);
});

test.each([false, true])(
  'an abandoned transaction leaves nothing to the next one (after a read: %s)',
  async reads => {
    await expect(
      inTransaction(async db => {
        if (reads) await find(db, 'any');
        await add(db, 'abandoned');
        throw new Error('No');
      }),
    ).rejects.toThrow('No');
    await inTransaction(db => add(db, `next ${reads}`));
    expect(await isStored('abandoned')).toBe(false);
    expect(await isStored(`next ${reads}`)).toBe(true);
  },
);

test.runIf(postgresUrl)(
  'a transaction that went on after a failure is not reported as committed',
  async () => {
    await expect(
      inTransaction(async db => {
        await add(db, 'went on');
        await sql`select 1 / 0`.execute(db).catch(() => undefined);
      }),
    ).rejects.toThrow('rolled back');
    expect(await isStored('went on')).toBe(false);
  },
);

test.runIf(postgresUrl)(
  'a connection lost before the commit is an outage, and the next call works',
  async () => {
    const failure = await inTransaction(async db => {
      const { rows } = await sql<any>`select pg_backend_pid() as pid`.execute(
        db,
      );
      await add(db, 'lost');
      await sql`select pg_terminate_backend(${rows[0].pid}, 5000)`.execute(
        world.db(),
      );
    }).catch(error => error);
    expect(isOutage(failure)).toBe(true);
    expect(await isStored('lost')).toBe(false);
  },
);

test.runIf(postgresUrl)(
  'a statement recovers when its table gains a column',
  async () => {
    await world
      .db()
      .connection()
      .execute(async db => {
        await add(db, 'widened');
        await find(db, 'widened');
        await sql`alter table counters add column note text`.execute(db);
        await expect(find(db, 'widened')).rejects.toThrow('cached plan');
        expect(await find(db, 'widened')).toMatchObject([{ note: null }]);
      });
  },
);
