import type { Language, RouteRequest, routes } from '@cafeteria/contract';
import type { Actor } from '../../access/actor';
import { schoolOf } from '../../access/reach';
import type { SchoolRow, StudentRow } from '../../db/schema';
import { Refusal } from '../../platform/errors';
import type { Services } from '../../services';
import { loadSchool } from '../schools';
import { studentsOf } from '../students';

const STUDENTS_MAX = 2000;

export type PrintRequest = RouteRequest<typeof routes.printCards>['query'];

export async function printJob(
  services: Services,
  admin: Actor,
  { className, studentId, language }: PrintRequest,
): Promise<{ school: SchoolRow; students: StudentRow[]; language: Language }> {
  const school = await loadSchool(services, schoolOf(admin));
  let query = studentsOf(services.db, school.id).where('status', '=', 'active');
  if (className !== undefined) query = query.where('className', '=', className);
  if (studentId) query = query.where('id', '=', studentId);
  const students = await query
    .orderBy('className')
    .orderBy('searchText')
    .limit(STUDENTS_MAX + 1)
    .execute();
  if (students.length === 0) throw new Refusal('nothing_to_print');
  if (students.length > STUDENTS_MAX) throw new Refusal('too_much_to_print');
  return { school, students, language: language ?? admin.language };
}
