import {
  parseAmount,
  type Category,
  type HistoryFilter,
  type TransactionType,
} from '@cafeteria/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Actor } from '../access/actor';
import {
  schoolOf,
  studentInReach,
  studentsInReach,
  type StudentLabel,
} from '../access/reach';
import type { Services } from '../services';

export interface Criteria {
  from?: string;
  to?: string;
  types?: TransactionType[];
  category?: Category;
  /** Online top-ups that this user paid. */
  paidBy?: string;
  /** Set for anyone but staff, who see every payment in full. */
  limitedViewer?: string;
  amounts?: number[];
  seq?: number;
  reference?: string;
}

/**
 * The entries that a viewer asks for and may see. Lists, totals and files all
 * start from one, so they cannot disagree or differ in what they hide.
 */
export type Selection = { viewer: Actor; criteria: Criteria } & (
  | { students: StudentLabel[]; schoolId?: undefined }
  | { students?: undefined; schoolId: string }
);

interface Search extends Pick<Criteria, 'amounts' | 'seq' | 'reference'> {
  accountCode?: string;
}

function readSearch(typed: string): Search {
  const [, accountCode, seq] =
    /^#?\s*([a-z0-9]{8})[\s-]?(\d{4,9})$/i.exec(typed) ?? [];
  if (accountCode)
    return { accountCode: accountCode.toUpperCase(), seq: Number(seq) };
  if (/^0\d{3}$/.test(typed)) return { seq: Number(typed) };
  const parsed = parseAmount(typed.replace(/^[-−+]/, ''));
  if ('amount' in parsed) return { amounts: [parsed.amount, -parsed.amount] };
  return { reference: typed };
}

async function studentsWithCode(
  { db }: Services,
  viewer: Actor,
  accountCode: string,
): Promise<StudentLabel[]> {
  const student = await db
    .selectFrom('students')
    .select('id')
    .where('schoolId', '=', schoolOf(viewer))
    .where('accountCode', '=', accountCode)
    .executeTakeFirst();
  return student ? studentsInReach(db, viewer, [student.id]) : [];
}

export async function select(
  services: Services,
  viewer: Actor,
  { studentId, from, to, type, category, paidByMe, q }: HistoryFilter,
): Promise<Selection> {
  const { accountCode, ...search }: Search = q ? readSearch(q) : {};
  const isStaff = viewer.role === 'staff';
  const criteria: Criteria = {
    from,
    to,
    types: type && [...new Set(type)],
    category,
    paidBy: paidByMe ? viewer.userId : undefined,
    limitedViewer: isStaff ? undefined : viewer.userId,
    ...search,
  };
  if (isStaff && !studentId)
    return accountCode
      ? {
          viewer,
          criteria,
          students: await studentsWithCode(services, viewer, accountCode),
        }
      : { viewer, criteria, schoolId: schoolOf(viewer) };
  const students = studentId
    ? [await studentInReach(services.db, viewer, studentId)]
    : await studentsInReach(services.db, viewer);
  return {
    viewer,
    criteria,
    students: students.filter(
      each => !accountCode || each.accountCode === accountCode,
    ),
  };
}

export function allOf(
  conditions: (RawBuilder<unknown> | false | undefined | '')[],
): RawBuilder<boolean> {
  return sql`${sql.join([sql`1 = 1`, ...conditions.filter(Boolean)], sql` and `)}`;
}

export function matching(criteria: Criteria): RawBuilder<boolean> {
  const { from, to, types, paidBy, limitedViewer, amounts, seq, reference } =
    criteria;
  const searchesPrivateParts = seq !== undefined || reference !== undefined;
  return allOf([
    from && sql`"listedOn" >= ${from}`,
    to && sql`"listedOn" <= ${to}`,
    types && sql`type in (${sql.join(types)})`,
    criteria.category && sql`category = ${criteria.category}`,
    paidBy && sql`type = 'topup_online' and "payerId" = ${paidBy}`,
    amounts && sql`amount in (${sql.join(amounts)})`,
    seq !== undefined && sql`seq = ${seq}`,
    reference && sql`"pspReference" = ${reference}`,
    limitedViewer &&
      (searchesPrivateParts
        ? sql`("payerId" is null or "payerId" = ${limitedViewer})`
        : sql`(seq is not null or "payerId" = ${limitedViewer})`),
  ]);
}
