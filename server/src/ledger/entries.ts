import {
  fullName,
  type TopupDetail,
  type Transaction,
} from '@cafeteria/contract';
import { sql } from 'kysely';
import type { Actor } from '../access/actor';
import { studentLabels, type StudentLabel } from '../access/reach';
import type { TransactionRow } from '../db/schema';
import { toInstant } from '../platform/clock';
import { found, present } from '../platform/errors';
import type { Services } from '../services';

export type Entry = TransactionRow & { detail?: TopupDetail | null };

/** In literals, so that both planners match the index `one_meal_a_day`. */
export const isStandingMeal = sql<boolean>`transactions.type = 'meal' and transactions.status = 'succeeded'`;

export const topupDetail =
  sql<TopupDetail | null>`case when transactions.seq is null
  then (select detail from topups where topups.id = transactions."topupId") end`.as(
    'detail',
  );

export function receiptNumber(student: StudentLabel, seq: number): string {
  return `${student.accountCode}-${String(seq).padStart(4, '0')}`;
}

/** Of an online payment, only the payer and the school see more than the amount. */
export function seesInFull(viewer: Actor, entry: TransactionRow): boolean {
  return (
    entry.payerId === null ||
    entry.payerId === viewer.userId ||
    viewer.role === 'staff'
  );
}

/** The one place where a row becomes what lists, files and replies show. */
export function viewEntry(
  viewer: Actor,
  student: StudentLabel,
  entry: Entry,
): Transaction {
  const inFull = seesInFull(viewer, entry);
  const listedAt = toInstant(entry.listedAt);
  const { seq } = entry;
  return {
    id: entry.id,
    studentId: entry.studentId,
    studentName: fullName(student),
    type: entry.type,
    category: entry.category,
    amount: entry.amount,
    currency: student.currency,
    timezone: student.timezone,
    method: entry.method,
    status: entry.status,
    detail: entry.detail ?? null,
    actorId: inFull ? entry.actorId : null,
    pspReference: inFull ? entry.pspReference : null,
    topupId: inFull ? entry.topupId : null,
    paidByMe: entry.type === 'topup_online' && entry.payerId === viewer.userId,
    balanceAfter: entry.balanceAfter,
    createdAt:
      entry.createdAt === entry.listedAt
        ? listedAt
        : toInstant(entry.createdAt),
    seq,
    postedAt: seq === null ? null : listedAt,
    localDate: seq === null ? null : entry.listedOn,
    listedAt,
    listedOn: entry.listedOn,
    receiptNumber: inFull && seq !== null ? receiptNumber(student, seq) : null,
    mealDate: entry.mealDate,
    originalId: entry.originalId,
    reversedById: entry.reversedById,
    reason: entry.reason,
    shortfall: inFull ? entry.shortfall - entry.shortfallSettled : 0,
  };
}

export async function viewEntries(
  { db }: Services,
  viewer: Actor,
  entries: Entry[],
): Promise<Transaction[]> {
  const students = await studentLabels(
    db,
    entries.map(entry => entry.studentId),
  );
  return entries.map(entry =>
    viewEntry(viewer, present(students.get(entry.studentId)), entry),
  );
}

export async function loadEntry({ db }: Services, id: string): Promise<Entry> {
  return found(
    await db
      .selectFrom('transactions')
      .selectAll()
      .select(topupDetail)
      .where('id', '=', id)
      .executeTakeFirst(),
  );
}

export async function viewEntryById(
  services: Services,
  viewer: Actor,
  id: string,
): Promise<Transaction> {
  const entry = await loadEntry(services, id);
  return present((await viewEntries(services, viewer, [entry]))[0]);
}
