import {
  fullName,
  type ImportResult,
  type Language,
} from '@cafeteria/contract';
import type { Actor } from '../../access/actor';
import { schoolOf } from '../../access/reach';
import type { StudentRow } from '../../db/schema';
import { transact } from '../../db/transact';
import { lockAccounts } from '../../ledger/accounts';
import { post } from '../../ledger/post';
import { present } from '../../platform/errors';
import { chunks } from '../../platform/lists';
import type { Services } from '../../services';
import { cardKeyOf, fold } from '../spelling';
import { describedAs, explainClash, newStudentRow } from '../students';
import { readPupils, type Problem, type Pupil } from './readPupils';
import { words } from './words';

interface Step {
  pupil: Pupil;
  row: StudentRow;
  action: ImportResult['students'][number]['action'];
}

const withoutZeros = (id: string | null): string =>
  (id ?? '').replace(/^0+/, '');
const likenessOf = (student: Pupil | StudentRow): string =>
  `${withoutZeros(student.externalId)} ${fold(fullName(student))}`;

/** A known student keeps card and balance: an old list must not revive a lost card. */
function stepFor(
  tx: Services,
  schoolId: string,
  pupil: Pupil,
  known?: StudentRow,
): Step {
  if (!known)
    return { pupil, row: newStudentRow(tx, schoolId, pupil), action: 'create' };
  const className = pupil.className || known.className;
  const row = {
    ...known,
    ...describedAs({ ...pupil, className, cardCode: known.cardCode }),
  };
  const isSame = (['firstName', 'lastName', 'className'] as const).every(
    key => row[key] === known[key],
  );
  return { pupil, row, action: isSame ? 'unchanged' : 'update' };
}

function clashFinder(
  students: StudentRow[],
  language: Language,
): (pupil: Pupil, known?: StudentRow) => Omit<Problem, 'line'> | undefined {
  const say = words[language];
  const cardKeys = new Set(students.map(student => student.cardKey));
  const lookalikes = new Map(
    students.map(student => [likenessOf(student), student.externalId]),
  );
  return (pupil, known) => {
    const { externalId, cardCode } = pupil;
    if (known)
      return fold(fullName(known)) === fold(fullName(pupil))
        ? undefined
        : {
            kind: 'name_changed',
            message: say.nameChanged(
              externalId,
              fullName(known),
              fullName(pupil),
            ),
          };
    const likelyId = lookalikes.get(likenessOf(pupil));
    if (likelyId)
      return {
        kind: 'duplicate',
        message: say.lostZeros(externalId, likelyId),
      };
    if (!cardCode) return undefined;
    if (cardKeys.has(cardKeyOf(cardCode)))
      return { kind: 'duplicate', message: say.repeatedCard(cardCode) };
    cardKeys.add(cardKeyOf(cardCode));
    return undefined;
  };
}

async function save(tx: Services, admin: Actor, steps: Step[]): Promise<void> {
  for (const some of chunks(
    steps.filter(step => step.action !== 'unchanged'),
    250,
  )) {
    await tx.db
      .insertInto('students')
      .values(some.map(step => step.row))
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet(eb => ({
          firstName: eb.ref('excluded.firstName'),
          lastName: eb.ref('excluded.lastName'),
          className: eb.ref('excluded.className'),
          searchText: eb.ref('excluded.searchText'),
        })),
      )
      .execute();
    const funded = some.filter(
      step => step.action === 'create' && step.pupil.openingBalance > 0,
    );
    const accounts = await lockAccounts(
      tx,
      funded.map(step => step.row.id),
    );
    await post(
      tx,
      funded.map(({ row, pupil }) => ({
        account: present(accounts.get(row.id)),
        type: 'opening_balance',
        method: 'balance',
        amount: pupil.openingBalance,
        actorId: admin.userId,
      })),
    );
  }
}

export function importRoster(
  services: Services,
  admin: Actor,
  bytes: Buffer,
  { dryRun, confirmNames }: { dryRun: boolean; confirmNames: boolean },
): Promise<ImportResult> {
  const schoolId = schoolOf(admin);
  const read = readPupils(bytes, admin.language);
  return transact(services, async tx => {
    // A file sent twice at once waits here, and then finds its students known.
    await tx.db
      .selectFrom('schools')
      .select('id')
      .where('id', '=', schoolId)
      .forNoKeyUpdate()
      .execute();
    const students = await tx.db
      .selectFrom('students')
      .selectAll()
      .where('schoolId', '=', schoolId)
      .execute();
    const byId = new Map(
      students.map(student => [student.externalId, student]),
    );
    const clashOf = clashFinder(students, admin.language);
    const problems = [...read.problems];
    const steps = read.pupils.map(pupil => {
      const known = byId.get(pupil.externalId);
      const clash = clashOf(pupil, known);
      if (clash && !(confirmNames && clash.kind === 'name_changed'))
        problems.push({ line: pupil.line, ...clash });
      return stepFor(tx, schoolId, pupil, known);
    });

    const saves = !dryRun && problems.length === 0;
    if (saves) await save(tx, admin, steps);
    const countOf = (action: Step['action']): number =>
      saves || dryRun ? steps.filter(step => step.action === action).length : 0;
    return {
      students: steps.map(({ pupil, row, action }) => ({
        line: pupil.line,
        externalId: pupil.externalId,
        firstName: row.firstName,
        lastName: row.lastName,
        className: row.className,
        cardCode:
          saves || action !== 'create'
            ? row.cardCode
            : (pupil.cardCode ?? null),
        openingBalance: action === 'create' ? pupil.openingBalance : 0,
        action,
      })),
      problems: problems.sort((a, b) => a.line - b.line),
      created: countOf('create'),
      updated: countOf('update'),
    };
  }).catch(explainClash);
}
