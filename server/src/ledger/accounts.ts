import { studentLabelColumns, type StudentLabel } from '../access/reach';
import { precompiled } from '../db/precompiled';
import type { SchoolRow, StudentRow } from '../db/schema';
import { found } from '../platform/errors';
import type { Services } from '../services';

/** A student's money, locked until the transaction ends. Posting keeps it current. */
export type Account = StudentLabel &
  Pick<SchoolRow, 'mealPrice'> &
  Pick<
    StudentRow,
    | 'balance'
    | 'lastSeq'
    | 'lastPostedAt'
    | 'lowThreshold'
    | 'isAlerted'
    | 'status'
  >;

const selectLocked = precompiled((db, ids: string[]) =>
  db
    .selectFrom('students')
    .innerJoin('schools', 'schools.id', 'students.schoolId')
    .select(studentLabelColumns)
    .select(['balance', 'lastSeq', 'lastPostedAt', 'lowThreshold'])
    .select(['isAlerted', 'status', 'mealPrice'])
    .where('students.id', 'in', ids)
    // One order for everyone, so that two transactions cannot wait on each other.
    .orderBy('students.id')
    .forNoKeyUpdate('students'),
);

export async function lockAccounts(
  tx: Services,
  studentIds: string[],
): Promise<Map<string, Account>> {
  const accounts =
    studentIds.length > 0 ? await selectLocked(tx.db, studentIds) : [];
  return new Map(accounts.map(account => [account.id, account]));
}

/** Locks one student of the given school, or answers that there is none. */
export async function lockAccount(
  tx: Services,
  schoolId: string,
  studentId: string,
): Promise<Account> {
  const account = (await lockAccounts(tx, [studentId])).get(studentId);
  return found(account?.schoolId === schoolId ? account : undefined);
}
