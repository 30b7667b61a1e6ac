import { counterAmount, field, type School } from '@cafeteria/contract';
import * as z from 'zod';
import { precompiled } from '../db/precompiled';
import type { SchoolRow } from '../db/schema';
import { found } from '../platform/errors';
import { newId } from '../platform/random';
import type { Services } from '../services';

function hasTwoDecimals(currency: string): boolean {
  return (
    Intl.supportedValuesOf('currency').includes(currency) &&
    new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
    }).resolvedOptions().maximumFractionDigits === 2
  );
}

const timezone = z.string().transform((timeZone, context) => {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions()
      .timeZone;
  } catch {
    context.addIssue('must be a time zone name, like Europe/Paris');
    return z.NEVER;
  }
});

export const newSchool = z.object({
  name: field.line(100),
  currency: z
    .string()
    .toUpperCase()
    .refine(
      hasTwoDecimals,
      'must be an ISO currency with two decimals, like EUR',
    ),
  timezone,
  mealPrice: counterAmount,
  language: field.language,
  yearStartMonth: z.coerce.number().int().min(1).max(12),
});

export function createSchool(
  { db, clock }: Services,
  school: z.output<typeof newSchool>,
): Promise<SchoolRow> {
  return db
    .insertInto('schools')
    .values({ id: newId(), createdAt: clock.now(), ...school })
    .returningAll()
    .executeTakeFirstOrThrow();
}

const selectSchool = precompiled((db, id: string) =>
  db.selectFrom('schools').selectAll().where('id', '=', id),
);

export async function loadSchool(
  { db }: Services,
  id: string,
): Promise<SchoolRow> {
  return found((await selectSchool(db, id))[0]);
}

export function viewSchool(school: SchoolRow): School {
  return {
    id: school.id,
    name: school.name,
    currency: school.currency,
    timezone: school.timezone,
    mealPrice: school.mealPrice,
    yearStartMonth: school.yearStartMonth,
    onlineTopups: school.sealedProvider !== null,
  };
}
