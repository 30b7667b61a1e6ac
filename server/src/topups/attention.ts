import { fullName, type AttentionItem } from '@cafeteria/contract';
import { sql } from 'kysely';
import type { PaymentIssueRow } from '../db/schema';
import { transact } from '../db/transact';
import { restateUnposted } from '../ledger/post';
import { toInstant } from '../platform/clock';
import { found } from '../platform/errors';
import { loadSchool } from '../schools/schools';
import type { Services } from '../services';
import { isShare, sharesOf } from './records';

/** These end when the provider's state changes. The admin closes the others. */
const SELF_CLOSING: PaymentIssueRow['kind'][] = [
  'paid_unconfirmed',
  'dispute_open',
];

const hasOpenShortfall = sql<boolean>`shortfall > "shortfallSettled"`;

const named = (row: {
  studentId: string;
  firstName: string;
  lastName: string;
}): AttentionItem['students'][number] => ({
  id: row.studentId,
  name: fullName(row),
});

async function paymentIssues(
  { db }: Services,
  schoolId: string,
): Promise<AttentionItem[]> {
  const open = db
    .selectFrom('paymentIssues')
    .where('paymentIssues.schoolId', '=', schoolId)
    .where('resolvedAt', 'is', null);
  const issues = await open.selectAll().orderBy('id').execute();
  const shares = await open
    .innerJoin('transactions', 'transactions.topupId', 'paymentIssues.topupId')
    .innerJoin('students', 'students.id', 'transactions.studentId')
    .select([
      'paymentIssues.id as issueId',
      'transactions.id',
      'studentId',
      'firstName',
      'lastName',
    ])
    .where(isShare)
    .orderBy('transactions.id')
    .execute();
  const sharesByIssue = new Map<string, typeof shares>();
  for (const share of shares)
    sharesByIssue.set(share.issueId, [
      ...(sharesByIssue.get(share.issueId) ?? []),
      share,
    ]);
  return issues.map(({ id, kind, amount, currency, reference, createdAt }) => ({
    id,
    kind,
    amount,
    currency,
    reference,
    students: sharesByIssue.get(id)?.map(named) ?? [],
    transactionId: sharesByIssue.get(id)?.[0]?.id ?? null,
    since: toInstant(createdAt),
    resolvable: !SELF_CLOSING.includes(kind),
  }));
}

export async function listAttention(
  services: Services,
  schoolId: string,
): Promise<AttentionItem[]> {
  const { currency } = await loadSchool(services, schoolId);
  const shortfalls = await services.db
    .selectFrom('transactions')
    .innerJoin('students', 'students.id', 'studentId')
    .selectAll('transactions')
    .select(['firstName', 'lastName'])
    .where('transactions.schoolId', '=', schoolId)
    .where(hasOpenShortfall)
    .execute();
  const leavers = await services.db
    .selectFrom('students')
    .select([
      'id as studentId',
      'firstName',
      'lastName',
      'balance',
      'lastPostedAt',
    ])
    .where('schoolId', '=', schoolId)
    .where('status', '=', 'archived')
    .where('balance', '>', 0)
    .orderBy('searchText')
    .execute();
  return [
    ...(await paymentIssues(services, schoolId)),
    ...shortfalls.map((entry): AttentionItem => ({
      id: entry.id,
      kind: 'shortfall',
      amount: entry.shortfall - entry.shortfallSettled,
      currency,
      students: [named(entry)],
      reference: entry.pspReference,
      transactionId: entry.id,
      since: toInstant(entry.listedAt),
      resolvable: true,
    })),
    ...leavers.map((student): AttentionItem => ({
      id: student.studentId,
      kind: 'archived_balance',
      amount: student.balance,
      currency,
      students: [named(student)],
      reference: null,
      transactionId: null,
      since: toInstant(student.lastPostedAt),
      resolvable: false,
    })),
  ];
}

/** Ends the parent's wait on a payment that the admin has made good outside the app. */
async function closeBySchool(tx: Services, topupId: string): Promise<void> {
  const topup = await tx.db
    .updateTable('topups')
    .set(eb => ({
      status: 'failed',
      detail: 'closed_by_school',
      dueAt: null,
      version: eb('version', '+', 1),
    }))
    .where('id', '=', topupId)
    .where('detail', '=', 'being_checked')
    .returningAll()
    .executeTakeFirst();
  if (topup) await restateUnposted(tx, await sharesOf(tx, topup), 'failed');
}

/** `id` is an issue's, or that of an entry with a shortfall. */
export function resolveAttention(
  services: Services,
  schoolId: string,
  id: string,
): Promise<void> {
  return transact(services, async tx => {
    const issue = await tx.db
      .updateTable('paymentIssues')
      .set({ resolvedAt: tx.clock.now() })
      .where('id', '=', id)
      .where('schoolId', '=', schoolId)
      .where('kind', 'not in', SELF_CLOSING)
      .returningAll()
      .executeTakeFirst();
    if (issue?.kind === 'mismatch' && issue.topupId)
      await closeBySchool(tx, issue.topupId);
    if (issue) return;
    found(
      await tx.db
        .updateTable('transactions')
        .set(eb => ({ shortfallSettled: eb.ref('shortfall') }))
        .where('id', '=', id)
        .where('schoolId', '=', schoolId)
        .where('shortfall', '>', 0)
        .returning('id')
        .executeTakeFirst(),
    );
  });
}
