import * as z from 'zod';
import { school, student, studentStatus } from '../entities';
import * as field from '../fields';
import { counterAmount } from '../money';
import type { Route } from '../route';

export const IMPORT_MAX_BYTES = 5 * 1024 * 1024;
export const IMPORT_MAX_ROWS = 10_000;

export const studentFields = z.object({
  firstName: field.personName,
  lastName: field.personName,
  className: field.optionalLine(40),
  /** The school's own id, on which an import matches. */
  externalId: field.line(64).nullable().optional(),
  cardCode: field.cardCode.optional(),
});

const guardian = z.object({
  id: field.id,
  name: z.string(),
  email: z.string(),
  linkedAt: field.instant,
});

const staffMember = z.object({
  /** Null while only invited. */
  id: field.id.nullable(),
  name: z.string().nullable(),
  email: z.string(),
  isAdmin: z.boolean(),
  status: z.enum(['active', 'disabled', 'invited']),
});
export type StaffMember = z.output<typeof staffMember>;

const importResult = z.object({
  students: z.array(
    z.object({
      line: z.int(),
      externalId: z.string(),
      firstName: z.string(),
      lastName: z.string(),
      className: z.string(),
      /** Null in a preview where a new card will be issued. */
      cardCode: z.string().nullable(),
      openingBalance: z.int(),
      action: z.enum(['create', 'update', 'unchanged']),
    }),
  ),
  problems: z.array(
    z.object({
      line: z.int(),
      /** `name_changed` goes away with `confirmNames=true`. */
      kind: z.enum(['invalid', 'duplicate', 'name_changed']),
      message: z.string(),
    }),
  ),
  created: z.int(),
  updated: z.int(),
});
export type ImportResult = z.output<typeof importResult>;

/** A class, one student, or with neither every active student. */
const printSelection = z.object({
  className: field.optionalLine(40).optional(),
  studentId: field.id.optional(),
  language: field.language.optional(),
});

export const officeRoutes = {
  getSchool: {
    method: 'GET',
    path: '/school',
    summary: 'The caller’s school',
    audience: 'staff',
    response: school,
  },
  updateSchool: {
    method: 'PATCH',
    path: '/school',
    summary: 'Set the meal price',
    audience: 'admin',
    body: z.object({ mealPrice: counterAmount }),
    response: school,
  },
  listStaff: {
    method: 'GET',
    path: '/staff',
    summary: 'Staff accounts and open invitations',
    audience: 'admin',
    response: field.pageOf(staffMember),
  },
  inviteStaff: {
    method: 'POST',
    path: '/staff/invitations',
    summary: 'Invite a member of staff by email',
    audience: 'admin',
    body: z.object({ email: field.email, isAdmin: z.boolean().default(false) }),
    response: field.done,
  },
  withdrawInvitation: {
    method: 'DELETE',
    path: '/staff/invitations',
    summary: 'Withdraw an invitation',
    audience: 'admin',
    query: z.object({ email: field.email }),
    response: field.done,
  },
  updateStaff: {
    method: 'PATCH',
    path: '/staff/:id',
    summary: 'Disable or enable a member of staff',
    audience: 'admin',
    params: field.byId,
    body: z.object({ disabled: z.boolean() }),
    response: field.done,
  },
  listStudents: {
    method: 'GET',
    path: '/students',
    summary: 'Students by name. `q` matches names, class, card and school id',
    audience: 'staff',
    query: z.object({
      ...field.paging,
      q: field.optionalLine(100).optional(),
      status: studentStatus.optional(),
    }),
    response: field.pageOf(student),
  },
  listClasses: {
    method: 'GET',
    path: '/classes',
    summary: 'Classes that have active students',
    audience: 'staff',
    response: field.pageOf(z.object({ name: z.string(), students: z.int() })),
  },
  getStudent: {
    method: 'GET',
    path: '/students/:id',
    summary: 'One student',
    audience: 'staff',
    params: field.byId,
    response: student,
  },
  createStudent: {
    method: 'POST',
    path: '/students',
    summary: 'Create a student, with a new card unless one is given',
    audience: 'admin',
    body: studentFields,
    response: student,
  },
  updateStudent: {
    method: 'PATCH',
    path: '/students/:id',
    summary: 'Edit, archive or restore a student',
    audience: 'admin',
    params: field.byId,
    body: studentFields.extend({ status: studentStatus }).partial(),
    response: student,
  },
  reissueCard: {
    method: 'POST',
    path: '/students/:id/card',
    summary: 'Issue a new card; the old one stops working',
    audience: 'admin',
    params: field.byId,
    response: student,
  },
  createLinkCode: {
    method: 'POST',
    path: '/students/:id/link-codes',
    summary: 'A code for one guardian, valid for 14 days',
    audience: 'admin',
    params: field.byId,
    response: z.object({ code: z.string(), expiresAt: field.instant }),
  },
  inviteStudent: {
    method: 'POST',
    path: '/students/:id/invitation',
    summary: 'Invite a student by email',
    audience: 'admin',
    params: field.byId,
    body: z.object({ email: field.email }),
    response: field.done,
  },
  listGuardians: {
    method: 'GET',
    path: '/students/:id/guardians',
    summary: 'A student’s guardians',
    audience: 'admin',
    params: field.byId,
    response: field.pageOf(guardian),
  },
  removeGuardian: {
    method: 'DELETE',
    path: '/students/:id/guardians/:guardianId',
    summary: 'Remove a guardian',
    audience: 'admin',
    params: field.byId.extend({ guardianId: field.id }),
    response: field.done,
  },
  eraseStudent: {
    method: 'POST',
    path: '/students/:id/erasure',
    summary: 'Erase an archived student’s personal fields',
    audience: 'admin',
    params: field.byId,
    response: field.done,
  },
  importStudents: {
    method: 'POST',
    path: '/students/import',
    summary:
      'Import a list; with any problem, nothing is imported. `dryRun` previews it',
    audience: 'admin',
    query: z.object({
      dryRun: field.flag.default(false),
      confirmNames: field.flag.default(false),
    }),
    upload: { type: 'text/csv', maxBytes: IMPORT_MAX_BYTES },
    response: importResult,
  },
  printCards: {
    method: 'GET',
    path: '/print/cards.pdf',
    summary: 'Barcode cards',
    audience: 'admin',
    query: printSelection,
    file: 'application/pdf',
  },
  printLetters: {
    method: 'POST',
    path: '/print/letters.pdf',
    summary: 'A letter a student, each with a new link code',
    audience: 'admin',
    body: printSelection,
    file: 'application/pdf',
  },
} as const satisfies Record<string, Route>;
