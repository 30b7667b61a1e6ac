// To add a release: RECORD_RELEASE=<version> npx vitest run --project sqlite --project postgres releases
import { execFileSync } from 'node:child_process';
import {
  copyFileSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { findPostgres } from '../../../bench/rig/postgres';
import { verifyLedger } from '../../src/ledger/verify';
import { furnishedSchool } from '../support/routeCalls';
import { PASSWORD, postgresUrl, startWorld } from '../support/world';

const secretKey = 'the key of the stored test databases, which is no secret';
const engine = postgresUrl ? 'postgres' : 'sqlite';
const fileOf = (release: string, name: string) =>
  path.join(import.meta.dirname, release, name);

async function record(release: string) {
  const world = await startWorld({ secretKey });
  const { school, child, topup, callers, linkCode } =
    await furnishedSchool(world);
  await school.admin.post(`/topups/${topup.id}/refunds`, {
    studentId: child.id,
    amount: 500,
  });
  await callers.parent.post('/topups', { studentId: child.id, amount: 700 });
  const repeated = { studentId: child.id, amount: 100, method: 'cash' };
  await school.admin.post('/topups/counter', repeated, { key: 'stored' });
  const asked = {
    parent: ['/account', '/children', '/activity', '/topups'],
    student: [`/students/${child.id}/qr`],
    admin: [
      '/school',
      '/students',
      '/staff',
      '/transactions',
      '/attention',
      '/support',
    ],
  };
  const answers = [];
  for (const [who, paths] of Object.entries(asked))
    for (const route of paths)
      answers.push({ who, route, body: await callers[who].get(route) });
  const tokens = Object.fromEntries(
    Object.keys(asked).map(who => [who, callers[who].token()]),
  );

  mkdirSync(fileOf(release, ''), { recursive: true });
  writeFileSync(
    fileOf(release, `${engine}.json`),
    JSON.stringify({
      tokens,
      answers,
      linkCode,
      repeated,
      email: callers.parent.email,
    }),
  );
  if (postgresUrl) {
    const dump = execFileSync(path.join(findPostgres(), 'pg_dump'), [
      '--inserts',
      '--no-owner',
      world.storage.url,
    ]);
    writeFileSync(
      fileOf(release, 'postgres.sql'),
      dump
        .toString()
        .replace(/^(--|\\).*\n/gm, '')
        .replace(/\n+/g, '\n'),
    );
  } else
    await sql`vacuum into ${fileOf(release, 'sqlite.db')}`.execute(world.db());
  await world.stop();
}

if (process.env.RECORD_RELEASE) await record(process.env.RECORD_RELEASE);

async function restore(release: string, storage) {
  if (storage.file)
    return copyFileSync(fileOf(release, 'sqlite.db'), storage.file);
  const client = new pg.Client(storage.url);
  await client.connect();
  await client.query(readFileSync(fileOf(release, 'postgres.sql'), 'utf8'));
  return client.end();
}

test.each(readdirSync(import.meta.dirname).filter(name => /^\d/.test(name)))(
  'a database of release %s opens whole',
  async release => {
    const { tokens, answers, linkCode, repeated, email } = JSON.parse(
      readFileSync(fileOf(release, `${engine}.json`), 'utf8'),
    );
    const world = await startWorld({
      secretKey,
      fill: storage => restore(release, storage),
    });
    onTestFinished(() => world.stop());
    for (const { who, route, body } of answers)
      expect(await world.as(tokens[who]).get(route)).toMatchObject(body);

    const [parent, admin] = [world.as(tokens.parent), world.as(tokens.admin)];
    const { balance } = await admin.get(`/students/${repeated.studentId}`);
    await admin.post('/topups/counter', repeated, { key: 'stored' });
    expect(
      (await admin.post('/checkins', { studentId: repeated.studentId }))
        .transaction.balanceAfter,
    ).toBe(balance - 350);
    expect((await world.mailTo(email)).map(mail => mail.subject)).toContain(
      'Receipt for your top-up of €20.00',
    );
    expect(
      await world.stranger.outcome('POST', '/auth/login', {
        email,
        password: PASSWORD,
      }),
    ).toBe('200');
    expect(await parent.outcome('POST', '/link', { code: linkCode })).toBe(
      '200',
    );
    expect((await verifyLedger(world.db())).problems).toEqual([]);
  },
);
