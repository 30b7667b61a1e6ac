import type { Engine } from '../schema';

// Written for SQLite; the migrator widens the types for PostgreSQL.
const tables = [
  `create table "keyCheck" (id integer primary key, digest text not null)`,

  `create table schools (
    id text primary key,
    name text not null,
    currency text not null,
    timezone text not null,
    "mealPrice" integer not null check ("mealPrice" > 0),
    "yearStartMonth" integer not null,
    language text not null,
    "sealedProvider" text,
    "createdAt" integer not null
  )`,

  `create table students (
    id text primary key,
    "schoolId" text not null references schools (id),
    "externalId" text,
    "firstName" text not null,
    "lastName" text not null,
    "className" text not null,
    "searchText" text not null,
    "accountCode" text not null,
    "cardCode" text not null,
    "cardKey" text not null,
    "sealedQrSecret" text not null,
    balance integer not null check (balance >= 0),
    "lastSeq" integer not null,
    "lastPostedAt" integer not null,
    "lowThreshold" integer not null,
    "isAlerted" integer not null,
    status text not null,
    "createdAt" integer not null,
    "erasedAt" integer,
    unique ("schoolId", "externalId"),
    unique ("schoolId", "accountCode"),
    unique ("schoolId", "cardKey")
  )`,
  `create index students_by_name on students ("schoolId", "searchText", id)`,

  `create table users (
    id text primary key,
    email text not null unique,
    name text not null,
    "passwordHash" text not null,
    role text not null,
    "isAdmin" integer not null,
    "schoolId" text references schools (id),
    "studentId" text unique references students (id),
    language text not null,
    "notificationsEnabled" integer not null,
    "consentVersion" text not null,
    "consentAt" integer not null,
    "createdAt" integer not null,
    "disabledAt" integer,
    "deletionRequestedAt" integer,
    "erasedAt" integer
  )`,
  `create index users_by_school on users ("schoolId") where "schoolId" is not null`,
  `create index users_to_erase on users ("deletionRequestedAt") where "deletionRequestedAt" is not null and "erasedAt" is null`,

  `create table sessions (
    id text primary key,
    "userId" text not null references users (id),
    "createdAt" integer not null,
    "expiresAt" integer not null
  )`,
  `create index sessions_by_user on sessions ("userId")`,

  `create table "refreshTokens" (
    hash text primary key,
    "sessionId" text not null references sessions (id) on delete cascade,
    "usedAt" integer
  )`,
  `create index refresh_tokens_by_session on "refreshTokens" ("sessionId")`,

  `create table challenges (
    id text primary key,
    email text not null,
    "userId" text references users (id),
    "sealedRegistration" text,
    language text not null,
    "codeHash" text not null,
    tries integer not null,
    "expiresAt" integer not null
  )`,

  `create table "emailLinks" (
    hash text primary key,
    purpose text not null,
    email text not null,
    "schoolId" text references schools (id),
    "studentId" text references students (id),
    "isAdmin" integer not null,
    "expiresAt" integer not null
  )`,

  `create table counters (key text primary key, count integer not null, "expiresAt" integer not null)`,

  `create table "guardianLinks" (
    id text primary key,
    "parentId" text not null references users (id),
    "studentId" text not null references students (id),
    "createdAt" integer not null,
    unique ("parentId", "studentId")
  )`,
  `create index guardians_by_student on "guardianLinks" ("studentId")`,

  `create table "linkCodes" (
    hash text primary key,
    "studentId" text not null references students (id),
    "expiresAt" integer not null,
    "usedAt" integer
  )`,

  `create table topups (
    id text primary key,
    "schoolId" text not null references schools (id),
    "payerId" text not null references users (id),
    "paymentId" text not null unique,
    amount integer not null check (amount > 0),
    currency text not null,
    status text not null,
    detail text,
    "paymentUrl" text,
    declines integer not null,
    version integer not null,
    "createdAt" integer not null,
    "expiresAt" integer not null,
    "dueAt" integer
  )`,
  `create index topups_open on topups ("payerId") where status = 'pending'`,
  `create index topups_due on topups ("dueAt") where "dueAt" is not null`,

  // No key to schools or users: every till would take a lock on the same rows.
  `create table transactions (
    id text primary key,
    "schoolId" text not null,
    "studentId" text not null references students (id),
    type text not null,
    category text not null,
    amount integer not null,
    method text not null,
    status text not null,
    "actorId" text,
    "payerId" text,
    "topupId" text references topups (id),
    "pspReference" text,
    seq integer,
    "balanceAfter" integer check ("balanceAfter" >= 0),
    "createdAt" integer not null,
    "listedAt" integer not null,
    "listedOn" text not null,
    "mealDate" text,
    "originalId" text references transactions (id),
    "reversedById" text,
    reason text,
    shortfall integer not null,
    "shortfallSettled" integer not null,
    unique ("studentId", seq),
    check ((seq is null) = (status in ('pending', 'failed'))),
    check ((seq is null) = ("balanceAfter" is null)),
    check ((type = 'meal') = ("mealDate" is not null))
  )`,
  `create unique index one_meal_a_day on transactions ("studentId", "mealDate") where type = 'meal' and status = 'succeeded'`,
  `create unique index one_credit_a_topup on transactions ("topupId", "studentId") where type = 'topup_online'`,
  `create unique index one_reversal on transactions ("originalId") where type = 'reversal'`,
  `create index history_of_student on transactions ("studentId", "listedOn", "listedAt", id)`,
  `create index history_of_school on transactions ("schoolId", "listedOn", "listedAt", id)`,
  `create index rare_types_of_school on transactions ("schoolId", type, "listedOn", "listedAt", id) where type <> 'meal'`,
  `create index rare_types_of_student on transactions ("studentId", seq) where type <> 'meal'`,
  `create index pending_of_student on transactions ("studentId", "listedOn", "listedAt", id) where status = 'pending'`,
  `create index open_shortfalls on transactions ("schoolId") where shortfall > "shortfallSettled"`,

  `create table "idempotencyKeys" (key text primary key, "requestHash" text not null, "resultId" text not null)`,

  `create table "paymentReturns" (
    id text primary key,
    "topupId" text not null references topups (id),
    "studentId" text not null references students (id),
    "providerId" text not null,
    amount integer not null check (amount > 0),
    status text not null,
    "transactionId" text not null references transactions (id),
    "createdAt" integer not null,
    "dueAt" integer,
    unique ("topupId", "providerId", "studentId")
  )`,
  `create index payment_returns_due on "paymentReturns" ("dueAt") where "dueAt" is not null`,

  `create table webhooks (
    id text primary key,
    "topupId" text not null references topups (id),
    type text not null,
    "announcesSuccess" integer not null,
    "receivedAt" integer not null,
    "dueAt" integer
  )`,
  `create index webhooks_due on webhooks ("dueAt") where "dueAt" is not null`,

  `create table "paymentIssues" (
    id text primary key,
    "schoolId" text not null references schools (id),
    kind text not null,
    reference text not null,
    "topupId" text references topups (id),
    amount integer not null,
    currency text not null,
    "createdAt" integer not null,
    "resolvedAt" integer,
    unique ("schoolId", reference, kind)
  )`,

  `create table outbox (
    id text primary key,
    "sealedMail" text not null,
    about text not null,
    "createdAt" integer not null,
    "dueAt" integer,
    "expiresAt" integer not null
  )`,
  `create index outbox_due on outbox ("dueAt")`,

  `create table notifications (
    id text primary key,
    "userId" text not null references users (id),
    kind text not null,
    "studentId" text not null references students (id),
    title text not null,
    body text not null,
    "createdAt" integer not null
  )`,
  `create index notifications_by_user on notifications ("userId", id)`,

  `create table devices (
    "sessionId" text primary key references sessions (id) on delete cascade,
    "userId" text not null references users (id),
    platform text not null,
    token text not null,
    "updatedAt" integer not null
  )`,

  `create table "supportMessages" (
    id text primary key,
    "userId" text not null references users (id),
    "schoolId" text references schools (id),
    subject text not null,
    body text not null,
    reply text,
    status text not null,
    "createdAt" integer not null
  )`,
  `create index support_by_school on "supportMessages" ("schoolId", id)`,
];

const FIXED_ONCE_POSTED = `"studentId", type, amount, seq, "balanceAfter", "listedAt", "listedOn"`;
const REFUSAL = `'a posted entry never changes'`;

const triggers: Record<Engine, string[]> = {
  sqlite: [
    `create trigger posted_is_fixed before update of ${FIXED_ONCE_POSTED} on transactions
      when old.seq is not null begin select raise(abort, ${REFUSAL}); end`,
    `create trigger posted_is_kept before delete on transactions
      when old.seq is not null begin select raise(abort, ${REFUSAL}); end`,
  ],
  postgres: [
    `create function refuse_change() returns trigger language plpgsql
      as $$ begin raise exception ${REFUSAL}; end $$`,
    `create trigger posted_is_fixed before update of ${FIXED_ONCE_POSTED} or delete on transactions
      for each row when (old.seq is not null) execute function refuse_change()`,
  ],
};

export function firstRelease(engine: Engine): string[] {
  return [...tables, ...triggers[engine]];
}
