import {
  DEFAULT_LOW_THRESHOLD,
  type Page,
  type RouteRequest,
  type routes,
  type Student,
  type studentFields,
} from '@cafeteria/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import * as z from 'zod';
import type { Db, StudentRow, Tables } from '../db/schema';
import { isUniqueViolation, transact } from '../db/transact';
import { found, Refusal } from '../platform/errors';
import { readCursor, toPage, writeCursor } from '../platform/lists';
import { newId, randomText, randomToken } from '../platform/random';
import type { Services } from '../services';
import { cardKeyOf, fold } from './spelling';

export type StudentFields = z.output<typeof studentFields>;
export type StudentRecord = StudentRow & { userId: string | null };

/** The leading digit tells a till that this is no name, even once the card is withdrawn. */
export const newCardCode = (): string =>
  randomText(1, '23456789') + randomText(9);

/** What is typed about a student, with the columns that follow from it. */
export function describedAs({
  firstName,
  lastName,
  className,
  externalId = null,
  cardCode = newCardCode(),
}: StudentFields): Required<StudentFields> &
  Pick<StudentRow, 'searchText' | 'cardKey'> {
  return {
    firstName,
    lastName,
    className,
    externalId,
    cardCode,
    cardKey: cardKeyOf(cardCode),
    searchText: fold(`${lastName} ${firstName} ${className}`).slice(0, 160),
  };
}

export function newStudentRow(
  { vault, clock }: Services,
  schoolId: string,
  fields: StudentFields,
): StudentRow {
  return {
    id: newId(),
    schoolId,
    ...describedAs(fields),
    accountCode: randomText(8),
    sealedQrSecret: vault.seal(randomToken()),
    balance: 0,
    lastSeq: 0,
    lastPostedAt: 0,
    lowThreshold: DEFAULT_LOW_THRESHOLD,
    isAlerted: 0,
    status: 'active',
    createdAt: clock.now(),
    erasedAt: null,
  };
}

export function studentsOf(
  db: Db,
  schoolId: string,
): SelectQueryBuilder<Tables, 'students', StudentRecord> {
  return db
    .selectFrom('students')
    .selectAll()
    .select(eb =>
      eb
        .selectFrom('users')
        .select('users.id')
        .whereRef('users.studentId', '=', 'students.id')
        .as('userId'),
    )
    .where('schoolId', '=', schoolId);
}

export async function loadStudent(
  { db }: Services,
  schoolId: string,
  id: string,
): Promise<StudentRecord> {
  return found(
    await studentsOf(db, schoolId).where('id', '=', id).executeTakeFirst(),
  );
}

export async function lockStudent(
  { db }: Services,
  schoolId: string,
  id: string,
): Promise<StudentRecord> {
  return found(
    await studentsOf(db, schoolId)
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirst(),
  );
}

export function refuseIfArchived({ status }: Pick<StudentRow, 'status'>): void {
  if (status === 'archived') throw new Refusal('student_archived');
}

export function viewStudent(student: StudentRecord): Student {
  return {
    id: student.id,
    schoolId: student.schoolId,
    firstName: student.firstName,
    lastName: student.lastName,
    className: student.className,
    status: student.status,
    balance: student.balance,
    lowThreshold: student.lowThreshold,
    cardCode: student.cardCode,
    externalId: student.externalId,
    hasAccount: student.userId !== null,
    erased: student.erasedAt !== null,
  };
}

/** Turns a unique index's refusal into one that names the field. */
export function explainClash(error: unknown): never {
  if (!isUniqueViolation(error)) throw error;
  if (String(error).includes('cardKey'))
    throw new Refusal('card_taken', undefined, 'cardCode');
  if (String(error).includes('externalId'))
    throw new Refusal('external_id_taken', undefined, 'externalId');
  throw error;
}

export async function createStudent(
  services: Services,
  schoolId: string,
  fields: StudentFields,
): Promise<Student> {
  const row = newStudentRow(services, schoolId, fields);
  await services.db
    .insertInto('students')
    .values(row)
    .execute()
    .catch(explainClash);
  return viewStudent({ ...row, userId: null });
}

export function updateStudent(
  services: Services,
  schoolId: string,
  id: string,
  changes: RouteRequest<typeof routes.updateStudent>['body'],
): Promise<Student> {
  return transact(services, async tx => {
    const student = await lockStudent(tx, schoolId, id);
    if (student.erasedAt !== null) throw new Refusal('student_erased');
    const next = {
      ...describedAs({ ...student, ...changes }),
      status: changes.status ?? student.status,
    };
    await tx.db
      .updateTable('students')
      .set(next)
      .where('id', '=', id)
      .execute();
    return viewStudent({ ...student, ...next });
  }).catch(explainClash);
}

const position = z.tuple([
  z.string().regex(/^[a-z0-9 ]*$/),
  z.string().regex(/^[\w-]+$/),
]);

export async function listStudents(
  { db }: Services,
  schoolId: string,
  {
    q,
    status,
    cursor,
    limit,
  }: RouteRequest<typeof routes.listStudents>['query'],
): Promise<Page<Student>> {
  let query = studentsOf(db, schoolId);
  const after = readCursor(cursor, position);
  if (after)
    query = query.where(
      sql<boolean>`("searchText", id) > (${sql.join(after)})`,
    );
  if (status) query = query.where('status', '=', status);
  if (q) {
    // Folding leaves no wildcard in a word.
    const words = fold(q).split(' ').filter(Boolean).slice(0, 6);
    query = query.where(eb =>
      eb.or([
        eb('cardKey', '=', cardKeyOf(q)),
        eb('externalId', '=', q),
        words.length > 0
          ? eb.and(words.map(word => eb('searchText', 'like', `%${word}%`)))
          : eb.lit(false),
      ]),
    );
  }
  const rows = await query
    .orderBy('searchText')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, viewStudent, row =>
    writeCursor([row.searchText, row.id]),
  );
}
