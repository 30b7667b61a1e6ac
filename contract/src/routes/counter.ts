import * as z from 'zod';
import { oneTransaction, student } from '../entities';
import * as field from '../fields';
import { counterAmount } from '../money';
import type { Route } from '../route';

export const LATE_MEAL_DAYS = 14;

const code = field.line(300).optional();
const studentId = field.id.optional();

const exactlyOne = (...names: string[]): z.core.$ZodCheck<object> =>
  z.refine<object>(
    body => names.filter(name => name in body).length === 1,
    `give exactly one of ${names.join(', ')}`,
  );

const scan = z.object({ student, mealPrice: z.int(), ticket: z.string() });
export type Scan = z.output<typeof scan>;

const dashboard = z.object({
  localDate: field.localDate,
  /** Students who stand checked in for today. */
  checkIns: z.int(),
  /** Meals posted today, late ones included, less those undone today. */
  mealsServed: z.int(),
  topups: z.object({ cash: z.int(), cardTerminal: z.int(), online: z.int() }),
  /** Cash handed back. */
  paidOut: z.int(),
  revenue: z.int(),
});
export type Dashboard = z.output<typeof dashboard>;

export const counterRoutes = {
  scan: {
    method: 'POST',
    path: '/scan',
    summary:
      'Find the student behind a QR code, card or id. The ticket lasts 5 minutes',
    audience: 'staff',
    body: z.object({ code, studentId }).check(exactlyOne('code', 'studentId')),
    response: scan,
  },
  checkIn: {
    method: 'POST',
    path: '/checkins',
    summary: 'Debit a meal: today’s, or with `localDate` an earlier day’s',
    audience: 'staff',
    idempotent: true,
    body: z
      .object({
        ticket: field.token.optional(),
        code,
        studentId,
        localDate: field.localDate.optional(),
      })
      .check(exactlyOne('ticket', 'code', 'studentId')),
    response: oneTransaction,
  },
  recordCounterTopup: {
    method: 'POST',
    path: '/topups/counter',
    summary: 'Record cash or a card-terminal payment',
    audience: 'staff',
    idempotent: true,
    body: z.object({
      studentId: field.id,
      amount: counterAmount,
      method: z.enum(['cash', 'card_terminal']),
    }),
    response: oneTransaction,
  },
  undo: {
    method: 'POST',
    path: '/transactions/:id/reverse',
    summary: 'Undo a meal or a counter top-up',
    audience: 'staff',
    idempotent: true,
    params: field.byId,
    body: z.object({ reason: field.line(200) }),
    response: oneTransaction,
  },
  getDashboard: {
    method: 'GET',
    path: '/staff/dashboard',
    summary: 'Today’s figures',
    audience: 'staff',
    response: dashboard,
  },
} as const satisfies Record<string, Route>;
