import { routes } from '@cafeteria/contract';
import type { Actor } from '../access/actor';
import { endpoint, type Endpoint } from '../access/endpoint';
import { schoolOf } from '../access/reach';
import { invite, withdrawInvitations } from '../accounts/invitations';
import { transact } from '../db/transact';
import { toInstant } from '../platform/clock';
import { present, Refusal } from '../platform/errors';
import { wholeList } from '../platform/lists';
import type { Services } from '../services';
import { guardiansOf, issueLinkCodes, removeGuardian } from './guardians';
import { importRoster } from './import/importRoster';
import { printCards } from './print/cards';
import { printLetters } from './print/letters';
import { loadSchool, viewSchool } from './schools';
import { listStaff, setStaffDisabled } from './staff';
import {
  createStudent,
  listStudents,
  loadStudent,
  lockStudent,
  newCardCode,
  refuseIfArchived,
  updateStudent,
  viewStudent,
  type StudentRecord,
} from './students';

function schoolEndpoints(services: Services): Endpoint[] {
  return [
    endpoint(routes.getSchool, async ({ actor }) =>
      viewSchool(await loadSchool(services, schoolOf(actor))),
    ),
    endpoint(routes.updateSchool, async ({ actor, body }) =>
      viewSchool(
        await services.db
          .updateTable('schools')
          .set(body)
          .where('id', '=', schoolOf(actor))
          .returningAll()
          .executeTakeFirstOrThrow(),
      ),
    ),
    endpoint(routes.listStaff, async ({ actor }) =>
      wholeList(await listStaff(services, schoolOf(actor))),
    ),
    endpoint(routes.inviteStaff, ({ actor, body }) =>
      transact(services, async tx => {
        await invite(tx, await loadSchool(tx, schoolOf(actor)), body);
      }),
    ),
    endpoint(routes.withdrawInvitation, ({ actor, query }) =>
      withdrawInvitations(services, schoolOf(actor), query),
    ),
    endpoint(routes.updateStaff, ({ actor, params, body }) =>
      setStaffDisabled(services, actor, params.id, body.disabled),
    ),
    endpoint(routes.listClasses, async ({ actor }) =>
      wholeList(
        await services.db
          .selectFrom('students')
          .select(eb => [
            'className as name',
            eb.fn.countAll<number>().as('students'),
          ])
          .where('schoolId', '=', schoolOf(actor))
          .where('status', '=', 'active')
          .groupBy('className')
          .orderBy('className')
          .execute(),
      ),
    ),
  ];
}

function studentEndpoints(services: Services): Endpoint[] {
  const studentOf = (call: {
    actor: Actor;
    params: { id: string };
  }): Promise<StudentRecord> =>
    loadStudent(services, schoolOf(call.actor), call.params.id);

  return [
    endpoint(routes.listStudents, ({ actor, query }) =>
      listStudents(services, schoolOf(actor), query),
    ),
    endpoint(routes.getStudent, async call =>
      viewStudent(await studentOf(call)),
    ),
    endpoint(routes.createStudent, ({ actor, body }) =>
      createStudent(services, schoolOf(actor), body),
    ),
    endpoint(routes.updateStudent, ({ actor, params, body }) =>
      updateStudent(services, schoolOf(actor), params.id, body),
    ),
    endpoint(routes.reissueCard, ({ actor, params }) =>
      updateStudent(services, schoolOf(actor), params.id, {
        cardCode: newCardCode(),
      }),
    ),
    endpoint(routes.createLinkCode, async call => {
      const student = await studentOf(call);
      refuseIfArchived(student);
      const [issued] = await issueLinkCodes(services, [student.id]);
      const { code, expiresAt } = present(issued);
      return { code, expiresAt: toInstant(expiresAt) };
    }),
    endpoint(routes.inviteStudent, ({ actor, params, body }) =>
      transact(services, async tx => {
        const student = await lockStudent(tx, schoolOf(actor), params.id);
        refuseIfArchived(student);
        if (student.userId) throw new Refusal('student_has_account');
        await invite(tx, await loadSchool(tx, student.schoolId), {
          email: body.email,
          studentId: student.id,
        });
      }),
    ),
    endpoint(routes.listGuardians, async call => {
      const guardians = await guardiansOf(services, (await studentOf(call)).id);
      return wholeList(
        guardians.map(each => ({
          ...each,
          linkedAt: toInstant(each.linkedAt),
        })),
      );
    }),
    endpoint(routes.removeGuardian, async call =>
      removeGuardian(
        services,
        call.params.guardianId,
        (await studentOf(call)).id,
      ),
    ),
    endpoint(routes.importStudents, ({ actor, body, query }) =>
      importRoster(services, actor, body, query),
    ),
    endpoint(routes.printCards, ({ actor, query }) =>
      printCards(services, actor, query),
    ),
    endpoint(routes.printLetters, ({ actor, body }) =>
      printLetters(services, actor, body),
    ),
  ];
}

export function officeEndpoints(services: Services): Endpoint[] {
  return [...schoolEndpoints(services), ...studentEndpoints(services)];
}
