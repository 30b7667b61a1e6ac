import { sql } from 'kysely';
import type { Db } from '../db/schema';

export interface Verdict {
  students: number;
  entries: number;
  problems: string[];
}

const PROBLEMS_MAX = 100;

// Each check is one statement, and so sees one moment of a running service.
const checks = {
  'the balance is not the sum of the entries': sql<{ id: string }>`
    select students.id from students
    left join (
      select "studentId", sum(amount) as total, count(*) as entries
      from transactions where seq is not null group by "studentId"
    ) posted on posted."studentId" = students.id
    where balance <> coalesce(total, 0) or "lastSeq" <> coalesce(entries, 0)`,
  'the running balance or numbering of the entries is broken': sql<{
    id: string;
  }>`
    select distinct "studentId" as id from (
      select "studentId", seq, "balanceAfter",
        sum(amount) over history as running, row_number() over history as place
      from transactions where seq is not null
      window history as (partition by "studentId" order by seq)
    ) entries
    where "balanceAfter" <> running or seq <> place`,
  'an online top-up and its credit disagree': sql<{ id: string }>`
    select distinct "studentId" as id from transactions
    join topups on topups.id = transactions."topupId"
    where type = 'topup_online' and (seq is not null) <> (topups.status = 'succeeded')`,
};

export async function verifyLedger(db: Db): Promise<Verdict> {
  const problems: string[] = [];
  for (const [problem, check] of Object.entries(checks)) {
    const { rows } = await sql<{
      id: string;
    }>`${check} limit ${PROBLEMS_MAX}`.execute(db);
    problems.push(...rows.map(({ id }) => `Student ${id}: ${problem}`));
  }
  const counts = await db
    .selectFrom('students')
    .select(eb => [
      eb.fn.countAll<number>().as('students'),
      eb.fn.coalesce(eb.fn.sum<number>('lastSeq'), eb.lit(0)).as('entries'),
    ])
    .executeTakeFirstOrThrow();
  return { ...counts, problems };
}
