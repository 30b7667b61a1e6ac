import type { ExpressionBuilder, Expression, SqlBool } from 'kysely';
import { precompiled } from '../db/precompiled';
import type { Db, SchoolRow, StudentRow, Tables } from '../db/schema';
import { found, present } from '../platform/errors';
import type { Actor } from './actor';

/** The students whom someone may reach. One member is set. */
export interface Reach {
  parentId?: string;
  studentId?: string;
  schoolId?: string;
}

export function schoolOf(actor: Actor): string {
  return present(actor.schoolId);
}

export function reachOf(actor: Actor): Reach {
  if (actor.role === 'parent') return { parentId: actor.userId };
  if (actor.role === 'student') return { studentId: present(actor.studentId) };
  return { schoolId: schoolOf(actor) };
}

export function inReach({
  parentId,
  studentId,
  schoolId,
}: Reach): (eb: ExpressionBuilder<Tables, 'students'>) => Expression<SqlBool> {
  return eb => {
    if (studentId) return eb('students.id', '=', studentId);
    if (schoolId) return eb('students.schoolId', '=', schoolId);
    return eb(
      'students.id',
      'in',
      eb
        .selectFrom('guardianLinks')
        .select('guardianLinks.studentId')
        .where('parentId', '=', present(parentId)),
    );
  };
}

/** Enough of a student and the school to label the student's entries. */
export type StudentLabel = Pick<
  StudentRow,
  'id' | 'schoolId' | 'firstName' | 'lastName' | 'className' | 'accountCode'
> &
  Pick<SchoolRow, 'currency' | 'timezone'> & { schoolName: string };

export const studentLabelColumns = [
  'students.id',
  'students.schoolId',
  'students.firstName',
  'students.lastName',
  'students.className',
  'students.accountCode',
  'schools.name as schoolName',
  'schools.currency',
  'schools.timezone',
] as const;

const selectLabels = precompiled(
  (db, { reach, ids }: { reach?: Reach; ids?: string[] }) => {
    let query = db
      .selectFrom('students')
      .innerJoin('schools', 'schools.id', 'students.schoolId')
      .select(studentLabelColumns);
    if (reach) query = query.where(inReach(reach));
    return ids ? query.where('students.id', 'in', ids) : query;
  },
);

export function studentsInReach(
  db: Db,
  actor: Actor,
  ids?: string[],
): Promise<StudentLabel[]> {
  return selectLabels(db, { reach: reachOf(actor), ids });
}

/** A student out of reach is refused exactly like one who does not exist. */
export async function studentInReach(
  db: Db,
  actor: Actor,
  id: string,
): Promise<StudentLabel> {
  const [student] = await studentsInReach(db, actor, [id]);
  return found(student);
}

/** For students whom the caller has already been shown to reach. */
export async function studentLabels(
  db: Db,
  ids: string[],
): Promise<Map<string, StudentLabel>> {
  const unique = [...new Set(ids)];
  const labels =
    unique.length > 0 ? await selectLabels(db, { ids: unique }) : [];
  return new Map(labels.map(label => [label.id, label]));
}
