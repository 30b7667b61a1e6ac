import {
  localDateAt,
  localTimeAt,
  MINUTE_MS,
  type Scan,
} from '@cafeteria/contract';
import { sql } from 'kysely';
import type { Actor } from '../access/actor';
import { schoolOf } from '../access/reach';
import { precompiled } from '../db/precompiled';
import { isStandingMeal } from '../ledger/entries';
import { coalesce } from '../platform/coalesce';
import { Refusal } from '../platform/errors';
import type { Services } from '../services';
import { loadSchool } from '../schools/schools';
import { cardKeyOf } from '../schools/spelling';
import {
  loadStudent,
  refuseIfArchived,
  viewStudent,
} from '../schools/students';
import { checkQrCode, studentIdInQr } from './qrCodes';

const TICKET_LIFE_MS = 5 * MINUTE_MS;

/** Lets Confirm succeed after the QR code has changed, at the price that was shown. */
interface Ticket {
  operatorId: string;
  studentId: string;
  mealPrice: number;
  expiresAt: number;
}

export function readTicket(
  { vault, clock }: Services,
  actor: Actor,
  text: string,
): Ticket | Refusal {
  const ticket = vault.verify<Ticket>('ticket', text);
  if (ticket?.operatorId !== actor.userId) return new Refusal('not_found');
  return ticket.expiresAt > clock.now() ? ticket : new Refusal('code_expired');
}

interface Lookup {
  schoolId: string;
  id: string | null;
  cardKey: string | null;
}

const selectHolders = precompiled((db, lookups: Lookup[]) => {
  const rows = lookups.map(
    ({ schoolId, id, cardKey }) => sql`(${schoolId}, ${id}, ${cardKey})`,
  );
  const holders = sql<Lookup & { id: string; sealedQrSecret: string }>`
    with wanted (school, student, card) as (values ${sql.join(rows)})
    select id, "schoolId", "cardKey", "sealedQrSecret" from wanted
    join students on id = coalesce(student,
      (select id from students where "schoolId" = school and "cardKey" = card))`;
  return { compile: () => holders.compile(db) };
});

export type Identify = (actor: Actor, code: string) => Promise<string>;

/** Finds the id of the student behind a QR code or a card. */
export function identifier(services: Services): Identify {
  const holderOf = coalesce(async (lookups: Lookup[]) => {
    const holders = await selectHolders(services.db, lookups);
    return lookups.map(
      ({ schoolId, id, cardKey }) =>
        holders.find(
          holder =>
            holder.schoolId === schoolId &&
            (holder.id === id || holder.cardKey === cardKey),
        ) ?? new Refusal('student_unknown'),
    );
  });
  return async (actor, code) => {
    const id = studentIdInQr(code) ?? null;
    const cardKey = id === null ? cardKeyOf(code) : null;
    const holder = await holderOf({ schoolId: schoolOf(actor), id, cardKey });
    if (id !== null) checkQrCode(services, holder, code);
    return holder.id;
  };
}

export interface MealDay {
  studentId: string;
  mealDate: string;
}

export const selectMealsOn = precompiled((db, days: MealDay[]) => {
  const rows = days.map(day => sql`(${day.studentId}, ${day.mealDate})`);
  const meals = sql<MealDay & { listedAt: number | null }>`
    with days ("studentId", "mealDate") as (values ${sql.join(rows)})
    select *, (select "listedAt" from transactions
      where transactions."studentId" = days."studentId"
        and transactions."mealDate" = days."mealDate" and ${isStandingMeal}) as "listedAt"
    from days`;
  return { compile: () => meals.compile(db) };
});

export function alreadyServed(servedAt: number, timezone: string): Refusal {
  return new Refusal('already_served', {
    time: localTimeAt(servedAt, timezone),
  });
}

/** Too little money is no refusal here: Confirm shows it, and offers a top-up. */
export async function scan(
  services: Services,
  actor: Actor,
  studentId: string,
): Promise<Scan> {
  const now = services.clock.now();
  const [student, { mealPrice, timezone }] = await Promise.all([
    loadStudent(services, schoolOf(actor), studentId),
    loadSchool(services, schoolOf(actor)),
  ]);
  refuseIfArchived(student);
  const [meal] = await selectMealsOn(services.db, [
    { studentId, mealDate: localDateAt(now, timezone) },
  ]);
  if (meal?.listedAt) throw alreadyServed(meal.listedAt, timezone);
  const ticket = services.vault.sign('ticket', {
    operatorId: actor.userId,
    studentId,
    mealPrice,
    expiresAt: now + TICKET_LIFE_MS,
  } satisfies Ticket);
  return { student: viewStudent(student), mealPrice, ticket };
}
