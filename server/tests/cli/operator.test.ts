import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { sql } from 'kysely';
import { startMailServer } from '../../../bench/rig/mailServer';
import { freePort } from '../../../bench/rig/ports';
import { createDatabase, findPostgres } from '../../../bench/rig/postgres';
import {
  isHealthy,
  runCommand,
  startService,
  waitFor,
} from '../../../bench/rig/service';
import { withServices } from '../../src/cli/services';
import { client } from '../support/client';
import { PASSWORD, postgresUrl } from '../support/world';

const SCHOOL = [
  '--name',
  'Linden',
  '--currency',
  'eur',
  '--timezone',
  'Europe/Paris',
  '--meal-price',
  '3,50',
  '--admin',
  'Head@example.test',
];

async function installation() {
  const folder = mkdtempSync(path.join(tmpdir(), 'cafeteria-cli-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  const env = {
    PORT: String(await freePort()),
    DATA_DIR: path.join(folder, 'data'),
    DATABASE_URL: postgresUrl && (await createDatabase(postgresUrl)),
    SECRET_KEY: randomBytes(32).toString('base64'),
    PUBLIC_URL: 'https://lunch.example.test',
    SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
    SUPPORT_EMAIL: 'help@example.test',
    WORKERS: '2',
  };
  const logFile = path.join(folder, 'log');
  async function serve(changes = {}) {
    const service = await startService({ ...env, ...changes }, { logFile });
    onTestFinished(async () => {
      await service.stop();
    });
    return service;
  }
  return {
    folder,
    env,
    logFile,
    serve,
    run: (args, changes = {}) => runCommand(args, { ...env, ...changes }),
  };
}

async function openedSchool() {
  const site = await installation();
  const { output } = await site.run(['school', 'create', ...SCHOOL]);
  const service = await site.serve();
  const token = /token=(\S+)/.exec(output)[1];
  const { accessToken } = await client(() => service.url).post(
    '/auth/accept-invitation',
    { token, name: 'Hilda Head', password: PASSWORD, consent: true },
  );
  const admin = client(
    () => service.url,
    () => accessToken,
  );
  const student = await admin.post('/students', {
    firstName: 'Zacharias',
    lastName: 'Martin',
    className: '3B',
  });
  await admin.post('/topups/counter', {
    studentId: student.id,
    amount: 1250,
    method: 'cash',
  });
  return { ...site, service, admin, student, token, accessToken };
}

test('serve names every missing or unsafe setting', async () => {
  const { code, output } = await runCommand(['serve'], {});
  expect([code, output.match(/\w+(?= is missing)/g).sort()]).toEqual([
    1,
    ['PUBLIC_URL', 'SECRET_KEY', 'SMTP_URL', 'SUPPORT_EMAIL'],
  ]);
  const { run } = await installation();
  const unsafe = await run(['serve'], {
    SECRET_KEY: 'change-me-0123456789'.repeat(2),
    PUBLIC_URL: 'http://lunch.example.test',
    TRUST_PROXY: 'true',
  });
  for (const cause of [
    'SECRET_KEY is weak',
    'PUBLIC_URL must use https',
    'TRUST_PROXY must list',
  ])
    expect(unsafe.output).toContain(cause);
});

test('school create refuses a currency without two decimals, and an unknown zone', async () => {
  const { code, output } = await (
    await installation()
  ).run([
    'school',
    'create',
    ...SCHOOL,
    '--currency',
    'JPY',
    '--timezone',
    'Paris',
    '--meal-price',
    '0',
  ]);
  expect([code, output.match(/^--[\w-]+/gm)]).toEqual([
    1,
    ['--currency', '--timezone', '--meal-price'],
  ]);
});

test('serve refuses a wrong key, and a database newer than itself', async () => {
  const { run, env } = await installation();
  await run(['school', 'create', ...SCHOOL]);
  expect(
    await run(['serve'], { SECRET_KEY: randomBytes(32).toString('hex') }),
  ).toEqual({ code: 1, output: expect.stringContaining('wrong key') });
  await withServices(env as any, async ({ db }) => {
    await sql`insert into kysely_migration values ('999-future', '2099-01-01T00:00:00Z')`.execute(
      db,
    );
  });
  expect(await run(['serve'])).toEqual({
    code: 1,
    output: expect.stringContaining('newer than this program'),
  });
});

test('several processes that start together on an empty database all serve', async () => {
  const { serve } = await installation();
  const services = await Promise.all(
    [1, 2, 3].map(async () =>
      serve({ PORT: String(await freePort()), WORKERS: '1' }),
    ),
  );
  expect(await Promise.all(services.map(({ url }) => isHealthy(url)))).toEqual([
    true,
    true,
    true,
  ]);
});

test('the real service mails over SMTP, has no demo, and logs nothing personal', async () => {
  const { env, admin, student, logFile, service, token, run } =
    await openedSchool();
  const mails = [];
  const mailServer = await startMailServer(
    Number(new URL(env.SMTP_URL).port),
    mail => mails.push(mail),
  );
  onTestFinished(() => mailServer.stop());
  await run(['school', 'invite', '--admin', 'deputy@example.test']);
  await waitFor('the invitation', () =>
    mails.some(mail => mail.includes('To: deputy@example.test')),
  );

  for (const [method, route] of [
    ['GET', '/demo/mail'],
    ['POST', '/demo/clock'],
    ['POST', '/demo/provider/payments'],
  ])
    expect(await admin.outcome(method, route)).toBe('404 not_found');
  expect((await admin.get('/school')).onlineTopups).toBe(false);
  const keys = {
    PROVIDER_API_KEY: 'api-key',
    PROVIDER_WEBHOOK_KEY: 'hook-key',
  };
  const connect = url =>
    run(['school', 'payments', '--url', url, '--profile', 'pro_1'], keys);
  expect((await connect('http://switch.example.test')).output).toContain(
    'must use https',
  );
  expect((await connect('http://127.0.0.1:9')).output).toContain(
    `${env.PUBLIC_URL}/webhooks/payments/${student.schoolId}`,
  );
  expect((await admin.get('/school')).onlineTopups).toBe(true);

  await admin.get('/students?q=Zacharias');
  await service.stop();
  const log = readFileSync(logFile, 'utf8');
  expect(
    log
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  ).toContainEqual(
    expect.objectContaining({ route: '/students', status: 200 }),
  );
  for (const personal of [
    'Zacharias',
    'Hilda',
    'example.test',
    token,
    env.SECRET_KEY,
  ])
    expect(log).not.toContain(personal);
});

test('SIGTERM lets a request under way finish', async () => {
  const { service, student, accessToken } = await openedSchool();
  const call = request(`${service.url}/topups/counter`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': 'application/json',
      'idempotency-key': 'k',
      expect: '100-continue',
    },
  });
  const event = name =>
    new Promise<any>(resolve => {
      call.on(name, resolve);
    });
  await event('continue');
  const exit = service.stop();
  await new Promise(resolve => {
    setTimeout(resolve, 500);
  });
  call.end(
    JSON.stringify({ studentId: student.id, amount: 100, method: 'cash' }),
  );
  expect([(await event('response')).resume().statusCode, await exit]).toEqual([
    200, 0,
  ]);
});

test('a backup taken while serving restores to the same books', async () => {
  const { folder, env, run, serve, accessToken, student } =
    await openedSchool();
  const file = path.join(folder, 'backup');
  const restored = {
    PORT: String(await freePort()),
    DATA_DIR: path.join(folder, 'restored'),
    DATABASE_URL: postgresUrl && (await createDatabase(postgresUrl)),
  };
  if (postgresUrl) {
    expect((await run(['backup', file])).output).toContain('pg_dump');
    execFileSync(path.join(findPostgres(), 'pg_dump'), [
      '--format=custom',
      `--file=${file}`,
      env.DATABASE_URL,
    ]);
    execFileSync(path.join(findPostgres(), 'pg_restore'), [
      '--single-transaction',
      '--no-owner',
      `--dbname=${restored.DATABASE_URL}`,
      file,
    ]);
  } else {
    expect([
      (await run(['backup', file])).code,
      (await run(['backup', file])).code,
    ]).toEqual([0, 1]);
    for (const stored of [
      file,
      `${env.DATA_DIR}/cafeteria.db`,
      `${env.DATA_DIR}/cafeteria.db-wal`,
    ])
      expect(readFileSync(stored, 'latin1')).not.toMatch(
        /Zacharias|create table|SQLite format/i,
      );
    expect((await run(['restore', file])).output).toContain('never overwrites');
    expect((await run(['verify'], restored)).output).toContain('no database');
    const bytes = readFileSync(file);
    for (const damaged of [
      Buffer.alloc(0),
      bytes.subarray(0, bytes.length / 2),
    ]) {
      writeFileSync(`${file}.damaged`, damaged);
      expect([
        (await run(['restore', `${file}.damaged`], restored)).code,
        existsSync(`${restored.DATA_DIR}/cafeteria.db`),
      ]).toEqual([1, false]);
    }
    expect((await run(['restore', file], restored)).code).toBe(0);
  }
  expect(await run(['verify'], restored)).toEqual({
    code: 0,
    output: expect.stringContaining('1 students, 1 entries'),
  });
  const { url } = await serve(restored);
  expect(
    (
      await client(
        () => url,
        () => accessToken,
      ).get(`/students/${student.id}`)
    ).balance,
  ).toBe(1250);

  await withServices({ ...env, ...restored } as any, async ({ db }) => {
    await db.updateTable('students').set({ balance: 1 }).execute();
  });
  expect(await run(['verify'], restored)).toEqual({
    code: 1,
    output: expect.stringContaining(student.id),
  });
});
