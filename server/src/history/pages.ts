import { setImmediate } from 'node:timers/promises';
import { field, type Page, type Transaction } from '@cafeteria/contract';
import { sql, type RawBuilder } from 'kysely';
import * as z from 'zod';
import { studentLabels, type StudentLabel } from '../access/reach';
import { precompiled } from '../db/precompiled';
import { topupDetail, viewEntry, type Entry } from '../ledger/entries';
import { present } from '../platform/errors';
import { readCursor, toPage, writeCursor } from '../platform/lists';
import type { Services } from '../services';
import { allOf, matching, type Criteria, type Selection } from './selection';

const FILE_BATCH = 250;

type Position = [listedOn: string, listedAt: number, id: string];

/** One run of an index, already in list order. A page merges a few of them. */
interface Run {
  studentId?: string;
  schoolId?: string;
  /** Any type but a meal; those have an index of their own. */
  rareType?: string;
  pending?: boolean;
  after?: Position;
  criteria: Criteria;
}

interface Scan {
  runs: Run[];
  limit: number;
  /** Files hold posted entries only, oldest first. */
  forFile: boolean;
  pendingOnTop: boolean;
}

const selectEntries = precompiled(
  (db, { runs, limit, forFile, pendingOnTop }: Scan) => {
    const [direction, past] = forFile
      ? [sql`asc`, sql`>`]
      : [sql`desc`, sql`<`];
    const order = sql`"listedOn" ${direction}, "listedAt" ${direction}, id ${direction}`;
    const scanOf = (run: Run): RawBuilder<unknown> => sql`select * from (
    select * from transactions where ${allOf([
      run.studentId && sql`"studentId" = ${run.studentId}`,
      run.schoolId && sql`"schoolId" = ${run.schoolId}`,
      run.rareType && sql`type = ${run.rareType} and type <> 'meal'`,
      run.pending === true && sql`status = 'pending'`,
      run.pending === false && sql`status <> 'pending'`,
      forFile && sql`seq is not null`,
      run.after &&
        sql`("listedOn", "listedAt", id) ${past} (${sql.join(run.after)})`,
      matching(run.criteria),
    ])} order by ${order} limit ${limit}) run`;
    const merged = sql<Entry>`
    select *, ${topupDetail} from (${sql.join(runs.map(scanOf), sql` union all `)}) transactions
    order by ${pendingOnTop ? sql`status = 'pending' desc,` : sql``} ${order} limit ${limit}`;
    return { compile: () => merged.compile(db) };
  },
);

/** Given two bounds on one side, a planner may seek to the looser and scan from there. */
function withoutPassedBound(
  criteria: Criteria,
  [listedOn]: Position,
  forFile: boolean,
): Criteria {
  const { from = listedOn, to = listedOn } = criteria;
  if (listedOn < from || listedOn > to) return criteria;
  return { ...criteria, [forFile ? 'from' : 'to']: undefined };
}

function runsOf(
  selection: Selection,
  after: Position | undefined,
  forFile: boolean,
): Run[] {
  const criteria = after
    ? withoutPassedBound(selection.criteria, after, forFile)
    : selection.criteria;
  const { students, schoolId } = selection;
  if (students)
    return students.map(({ id }) => ({ studentId: id, after, criteria }));
  const rareTypes = criteria.reference
    ? ['topup_online', 'refund', 'chargeback', 'reversal']
    : criteria.types;
  return rareTypes && !rareTypes.includes('meal')
    ? rareTypes.map(rareType => ({ schoolId, rareType, after, criteria }))
    : [{ schoolId, after, criteria }];
}

async function labelsFor(
  { db }: Services,
  { students }: Selection,
  entries: Entry[],
): Promise<(entry: Entry) => StudentLabel> {
  const labels = students
    ? new Map(students.map(student => [student.id, student]))
    : await studentLabels(
        db,
        entries.map(entry => entry.studentId),
      );
  return entry => present(labels.get(entry.studentId));
}

const positionOf = (entry: Entry): Position => [
  entry.listedOn,
  entry.listedAt,
  entry.id,
];

const cursorShape = z.tuple([
  z.enum(['pending', 'rest']),
  field.localDate,
  z.coerce.number().int(),
  field.id,
]);

/** A row that changes state moves ahead of every cursor, so paging never repeats one. */
export async function pageOfEntries(
  services: Services,
  selection: Selection,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<Transaction>> {
  const read = readCursor(cursor, cursorShape);
  const after = read?.slice(1) as Position | undefined;
  const isPastPending = read?.[0] === 'rest';
  const pendingOnTop = selection.students !== undefined;
  const runs = pendingOnTop
    ? [
        ...(isPastPending ? [] : runsOf(selection, after, false)).map(run => ({
          ...run,
          pending: true,
        })),
        ...runsOf(selection, isPastPending ? after : undefined, false).map(
          run => ({ ...run, pending: false }),
        ),
      ]
    : runsOf(selection, after, false);
  const entries =
    runs.length > 0
      ? await selectEntries(services.db, {
          runs,
          pendingOnTop,
          limit: limit + 1,
          forFile: false,
        })
      : [];
  const labelOf = await labelsFor(services, selection, entries);
  return toPage(
    entries,
    limit,
    entry => viewEntry(selection.viewer, labelOf(entry), entry),
    entry =>
      writeCursor([
        entry.status === 'pending' ? 'pending' : 'rest',
        ...positionOf(entry),
      ]),
  );
}

export interface FileLine {
  transaction: Transaction;
  student: StudentLabel;
}

/** Every posted entry, oldest first, holding one batch in memory at a time. */
export async function* postedEntries(
  services: Services,
  selection: Selection,
): AsyncGenerator<FileLine[]> {
  let after: Position | undefined;
  while (selection.students?.length !== 0) {
    const entries = await selectEntries(services.db, {
      runs: runsOf(selection, after, true),
      limit: FILE_BATCH,
      forFile: true,
      pendingOnTop: false,
    });
    const labelOf = await labelsFor(services, selection, entries);
    yield entries.map(entry => ({
      student: labelOf(entry),
      transaction: viewEntry(selection.viewer, labelOf(entry), entry),
    }));
    if (entries.length < FILE_BATCH) return;
    after = positionOf(present(entries.at(-1)));
    // SQLite never waits, so without this a long file would hold up the tills.
    await setImmediate();
  }
}
