import * as z from 'zod';
import {
  category,
  meal,
  paymentMethod,
  transaction,
  transactionType,
} from '../entities';
import * as field from '../fields';
import type { Route } from '../route';

const typeList = z
  .string()
  .transform(text => text.split(','))
  .pipe(z.array(transactionType).max(20))
  .meta({ description: 'One type, or several joined by commas' });

const filter = z
  .object({
    ...field.period,
    type: typeList.optional(),
    category: category.optional().meta({
      description: 'Like `type`, with the entries that undo them',
    }),
    paidByMe: field.flag.optional(),
    q: field
      .optionalLine(60)
      .optional()
      .meta({ description: 'An amount, or a receipt number' }),
  })
  .check(field.periodInOrder);
const groupFilter = filter.safeExtend({ studentId: field.id.optional() });
export type HistoryFilter = z.output<typeof groupFilter>;

const range = z.object(field.period).check(field.periodInOrder);

/** Files are in the account's language unless this says otherwise. */
const inLanguage = { language: field.language.optional() };

/** Sums of posted entries. Undone meals and top-ups are netted out. */
const figures = z.object({
  toppedUp: z.int(),
  spent: z.int(),
  other: z.int(),
  meals: z.int(),
});
export type Figures = z.output<typeof figures>;

const summary = figures.extend({ opening: z.int(), closing: z.int() });
export type Summary = z.output<typeof summary>;

const totals = figures.extend({
  currency: z.string(),
  count: z.int(),
  byMethod: z.record(paymentMethod, z.int()),
});
export type Totals = z.output<typeof totals>;

const span = figures.extend({ from: field.localDate, to: field.localDate });
const spending = z.object({
  currency: z.string(),
  total: span,
  /** The same stretch of the period before. */
  previous: span,
  /** Every bucket of the range in order, empty ones too. */
  buckets: z.array(span),
});
export type Spending = z.output<typeof spending>;

const transactionDetail = z.object({
  transaction,
  schoolName: z.string(),
  className: z.string(),
  /** Who paid online, where the caller may see it. */
  paidBy: z.string().nullable(),
});
export type TransactionDetail = z.output<typeof transactionDetail>;

export const historyRoutes = {
  listStudentTransactions: {
    method: 'GET',
    path: '/students/:id/transactions',
    summary: 'One student’s entries: pending top-ups, then the newest first',
    audience: 'user',
    params: field.byId,
    query: filter.safeExtend(field.paging),
    response: field.pageOf(transaction),
  },
  listMeals: {
    method: 'GET',
    path: '/students/:id/meals',
    summary: 'One student’s meals by the day eaten, undone ones left out',
    audience: 'user',
    params: field.byId,
    query: range.safeExtend(field.paging),
    response: field.pageOf(meal),
  },
  getSummary: {
    method: 'GET',
    path: '/students/:id/summary',
    summary: 'opening + toppedUp - spent + other = closing',
    audience: 'user',
    params: field.byId,
    query: range,
    response: summary,
  },
  getStatementPdf: {
    method: 'GET',
    path: '/students/:id/statement.pdf',
    summary: 'One student’s statement',
    audience: 'user',
    params: field.byId,
    query: range.safeExtend(inLanguage),
    file: 'application/pdf',
  },
  getStudentCsv: {
    method: 'GET',
    path: '/students/:id/transactions.csv',
    summary: 'One student’s posted entries as a spreadsheet',
    audience: 'user',
    params: field.byId,
    query: filter.safeExtend(inLanguage),
    file: 'text/csv',
  },
  getTransaction: {
    method: 'GET',
    path: '/transactions/:id',
    summary: 'One entry, with what its receipt shows',
    audience: 'user',
    params: field.byId,
    response: transactionDetail,
  },
  getReceiptPdf: {
    method: 'GET',
    path: '/transactions/:id/receipt.pdf',
    summary: 'The receipt of a posted entry',
    audience: 'user',
    params: field.byId,
    query: z.object(inLanguage),
    file: 'application/pdf',
  },
  listActivity: {
    method: 'GET',
    path: '/activity',
    summary: 'All of a family’s entries in one list',
    audience: 'family',
    query: groupFilter.safeExtend(field.paging),
    response: field.pageOf(transaction),
  },
  getActivityTotals: {
    method: 'GET',
    path: '/activity/totals',
    summary: 'Totals of what matches, one item a currency',
    audience: 'family',
    query: groupFilter,
    response: field.pageOf(totals),
  },
  getActivityCsv: {
    method: 'GET',
    path: '/activity.csv',
    summary: 'The posted entries that match, as a spreadsheet',
    audience: 'family',
    query: groupFilter.safeExtend(inLanguage),
    file: 'text/csv',
  },
  getSpending: {
    method: 'GET',
    path: '/spending',
    summary: 'Figures by day, week or month, one item a currency',
    audience: 'family',
    query: z
      .object({
        from: field.localDate,
        to: field.localDate,
        bucket: z.enum(['day', 'week', 'month']),
        studentId: field.id.optional(),
        monthsBack: z.coerce
          .number<number>()
          .int()
          .min(1)
          .max(12)
          .optional()
          .meta({
            description:
              'How far before the range `previous` lies; by default it ends the day before `from`',
          }),
      })
      .check(field.periodInOrder),
    response: field.pageOf(spending),
  },
  listSchoolTransactions: {
    method: 'GET',
    path: '/transactions',
    summary: 'The school’s entries, newest first',
    audience: 'staff',
    query: groupFilter.safeExtend(field.paging),
    response: field.pageOf(transaction),
  },
  getSchoolTotals: {
    method: 'GET',
    path: '/transactions/totals',
    summary: 'Totals of what matches; no item when nothing does',
    audience: 'staff',
    query: groupFilter,
    response: field.pageOf(totals),
  },
  getSchoolCsv: {
    method: 'GET',
    path: '/transactions.csv',
    summary: 'The school’s posted entries as a spreadsheet',
    audience: 'staff',
    query: groupFilter.safeExtend(inLanguage),
    file: 'text/csv',
  },
} as const satisfies Record<string, Route>;
