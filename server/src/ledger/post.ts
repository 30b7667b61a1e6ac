import {
  localDateAt,
  type Category,
  type TransactionType,
} from '@cafeteria/contract';
import { sql } from 'kysely';
import { studentLabels, type StudentLabel } from '../access/reach';
import { precompiledWrite } from '../db/precompiled';
import type { TransactionRow } from '../db/schema';
import { present, Refusal } from '../platform/errors';
import { chunks } from '../platform/lists';
import { newId } from '../platform/random';
import type { Services } from '../services';
import type { Account } from './accounts';
import { queueLowBalanceAlerts, trackThreshold } from './lowBalance';

/** Keeps a statement within both engines' limits on parameters. */
const ROWS_A_STATEMENT = 100;

export type EntryFacts = Pick<TransactionRow, 'type' | 'amount' | 'method'> &
  Partial<
    Pick<
      TransactionRow,
      | 'id'
      | 'actorId'
      | 'payerId'
      | 'topupId'
      | 'pspReference'
      | 'mealDate'
      | 'reason'
    >
  >;

export interface Draft extends EntryFacts {
  account: Account;
  /** The entry that this one corrects, and what the balance could not give back. */
  corrects?: { original: TransactionRow; inFull: boolean; shortfall: number };
}

const categories: Partial<Record<TransactionType, Category>> = {
  topup_online: 'topup',
  topup_counter: 'topup',
  meal: 'meal',
};

/** A row that has not touched the balance. */
export function unpostedRow(
  student: StudentLabel,
  facts: EntryFacts,
  now: number,
): TransactionRow {
  return {
    id: facts.id ?? newId(),
    schoolId: student.schoolId,
    studentId: student.id,
    type: facts.type,
    category: categories[facts.type] ?? 'other',
    amount: facts.amount,
    method: facts.method,
    status: 'pending',
    actorId: facts.actorId ?? null,
    payerId: facts.payerId ?? null,
    topupId: facts.topupId ?? null,
    pspReference: facts.pspReference ?? null,
    seq: null,
    balanceAfter: null,
    createdAt: now,
    listedAt: now,
    listedOn: localDateAt(now, student.timezone),
    mealDate: facts.mealDate ?? null,
    originalId: null,
    reversedById: null,
    reason: facts.reason ?? null,
    shortfall: 0,
    shortfallSettled: 0,
  };
}

/** A pending top-up keeps its row and id. The database refuses to post one twice. */
export const writeEntries = precompiledWrite((db, rows: TransactionRow[]) =>
  db
    .insertInto('transactions')
    .values(rows)
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet(eb => ({
        status: eb.ref('excluded.status'),
        seq: eb.ref('excluded.seq'),
        balanceAfter: eb.ref('excluded.balanceAfter'),
        listedAt: eb.ref('excluded.listedAt'),
        listedOn: eb.ref('excluded.listedOn'),
      })),
    ),
);

/** Moves a top-up's entries between pending and failed. No balance changes. */
export async function restateUnposted(
  tx: Services,
  rows: TransactionRow[],
  status: 'pending' | 'failed',
): Promise<void> {
  const students = await studentLabels(
    tx.db,
    rows.map(row => row.studentId),
  );
  const listedAt = tx.clock.now();
  await writeEntries(
    tx.db,
    rows.map(row => ({
      ...row,
      status,
      listedAt,
      listedOn: localDateAt(
        listedAt,
        present(students.get(row.studentId)).timezone,
      ),
    })),
  );
}

type Standing = [id: string, ...numbers: number[]];

const writeBalances = precompiledWrite((db, standings: Standing[]) => {
  const rows = standings.map(
    ([id, ...numbers]) =>
      sql`(${id}, ${sql.join(numbers.map(number => sql`cast(${number} as bigint)`))})`,
  );
  const update = sql`
    with next (id, balance, seq, at, alerted) as (values ${sql.join(rows)})
    update students
    set balance = next.balance, "lastSeq" = next.seq,
        "lastPostedAt" = next.at, "isAlerted" = next.alerted
    from next where students.id = next.id`;
  return { compile: () => update.compile(db) };
});

function advance(
  { account, corrects, ...facts }: Draft,
  now: number,
): TransactionRow {
  const balance = account.balance + facts.amount;
  if (balance < 0) throw new Refusal('insufficient_funds');
  // Time order must match `seq`, even if two servers' clocks disagree.
  const postedAt = Math.max(now, account.lastPostedAt + 1);
  Object.assign(account, {
    balance,
    lastSeq: account.lastSeq + 1,
    lastPostedAt: postedAt,
  });
  const row = unpostedRow(account, facts, postedAt);
  row.status = 'succeeded';
  row.seq = account.lastSeq;
  row.balanceAfter = balance;
  row.originalId = corrects?.original.id ?? null;
  if (corrects && facts.type === 'reversal')
    row.category = corrects.original.category;
  return row;
}

async function markOriginal(
  { db }: Services,
  { original, inFull, shortfall }: NonNullable<Draft['corrects']>,
  correctionId: string,
): Promise<void> {
  await db
    .updateTable('transactions')
    .set(eb => ({ shortfall: eb('shortfall', '+', shortfall) }))
    .set(inFull ? { status: 'reversed', reversedById: correctionId } : {})
    .where('id', '=', original.id)
    .execute();
}

/**
 * The only way a balance changes. In the caller's transaction it moves the
 * locked accounts, writes one entry a draft, and queues any alert.
 */
export async function post(
  tx: Services,
  drafts: Draft[],
): Promise<TransactionRow[]> {
  const now = tx.clock.now();
  const fellLow: Account[] = [];
  const postings = drafts.map(draft => {
    const before = draft.account.balance;
    const row = advance(draft, now);
    if (trackThreshold(draft.account, before))
      fellLow.push({ ...draft.account });
    return { row, corrects: draft.corrects };
  });
  const rows = postings.map(posting => posting.row);
  const standings = [...new Set(drafts.map(draft => draft.account))].map(
    (account): Standing => [
      account.id,
      account.balance,
      account.lastSeq,
      account.lastPostedAt,
      account.isAlerted,
    ],
  );

  for (const some of chunks(standings, ROWS_A_STATEMENT))
    await writeBalances(tx.db, some);
  for (const some of chunks(rows, ROWS_A_STATEMENT))
    await writeEntries(tx.db, some);
  for (const { row, corrects } of postings)
    if (corrects) await markOriginal(tx, corrects, row.id);
  await queueLowBalanceAlerts(tx, fellLow);
  return rows;
}

/** The opposite entry. Of money already spent, it takes what is there. */
export function reversalOf(account: Account, original: TransactionRow): Draft {
  const taken = Math.min(original.amount, account.balance);
  return {
    account,
    type: 'reversal',
    amount: 0 - taken,
    method: original.method,
    payerId: original.payerId,
    topupId: original.topupId,
    pspReference: original.pspReference,
    corrects: { original, inFull: true, shortfall: original.amount - taken },
  };
}
