import { MINUTE_MS } from '@cafeteria/contract';
import { sql } from 'kysely';
import type { Actor } from '../access/actor';
import { schoolOf } from '../access/reach';
import { precompiled } from '../db/precompiled';
import { present, Refusal } from '../platform/errors';
import { cardKeyOf } from '../schools/spelling';
import type { Services } from '../services';
import { faultOfQrCode, studentIdInQr } from './qrCodes';

const TICKET_LIFE_MS = 5 * MINUTE_MS;

/** Lets Confirm succeed after the QR code has changed, at the price that was shown. */
interface Ticket {
  operatorId: string;
  studentId: string;
  mealPrice: number;
  expiresAt: number;
}

export function issueTicket(
  { vault, clock }: Services,
  facts: Omit<Ticket, 'expiresAt'>,
): string {
  return vault.sign('ticket', {
    ...facts,
    expiresAt: clock.now() + TICKET_LIFE_MS,
  });
}

function readTicket(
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

/** What a till shows to say who is eating. One of the members is set. */
export interface Presentation {
  actor: Actor;
  ticket?: string;
  /** A QR code or a card. */
  code?: string;
  studentId?: string;
}

export type Diner = { studentId: string; mealPrice?: number } | Refusal;

function lookupOf(actor: Actor, code: string): Lookup {
  const id = studentIdInQr(code) ?? null;
  return {
    schoolId: schoolOf(actor),
    id,
    cardKey: id === null ? cardKeyOf(code) : null,
  };
}

export async function identify(
  services: Services,
  presentations: Presentation[],
): Promise<Diner[]> {
  const lookups = presentations.map(({ actor, code }) =>
    code ? lookupOf(actor, code) : undefined,
  );
  const wanted = lookups.filter(lookup => lookup !== undefined);
  const holders =
    wanted.length > 0 ? await selectHolders(services.db, wanted) : [];
  return presentations.map(({ actor, ticket, code, studentId }, index) => {
    if (ticket) return readTicket(services, actor, ticket);
    if (!code) return { studentId: present(studentId) };
    const { schoolId, id, cardKey } = present(lookups[index]);
    const holder = holders.find(
      each =>
        each.schoolId === schoolId &&
        (each.id === id || each.cardKey === cardKey),
    );
    if (!holder) return new Refusal('student_unknown');
    return (
      (id === null ? undefined : faultOfQrCode(services, holder, code)) ?? {
        studentId: holder.id,
      }
    );
  });
}
