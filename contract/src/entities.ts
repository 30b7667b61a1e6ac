import * as z from 'zod';
import { id, instant, language, localDate } from './fields';

export const school = z.object({
  id,
  name: z.string(),
  currency: z.string(),
  timezone: z.string(),
  mealPrice: z.int(),
  /** The month, 1 to 12, in which the school year begins. */
  yearStartMonth: z.int(),
  onlineTopups: z.boolean(),
});
export type School = z.output<typeof school>;

export const role = z.enum(['parent', 'student', 'staff']);
export type Role = z.output<typeof role>;

export const user = z.object({
  id,
  email: z.string(),
  name: z.string(),
  role,
  isAdmin: z.boolean(),
  schoolId: id.nullable(),
  studentId: id.nullable(),
  language,
  notificationsEnabled: z.boolean(),
  createdAt: instant,
  deletionRequestedAt: instant.nullable(),
});
export type User = z.output<typeof user>;

export const studentStatus = z.enum(['active', 'archived']);
export type StudentStatus = z.output<typeof studentStatus>;

const studentBasics = z.object({
  id,
  schoolId: id,
  firstName: z.string(),
  lastName: z.string(),
  className: z.string(),
  status: studentStatus,
  balance: z.int(),
  lowThreshold: z.int(),
});

/** A student as the school's staff see one. */
export const student = studentBasics.extend({
  cardCode: z.string(),
  externalId: z.string().nullable(),
  hasAccount: z.boolean(),
  erased: z.boolean(),
});
export type Student = z.output<typeof student>;

/** A student as the family sees one. */
export const child = studentBasics.extend({
  ...school.omit({ id: true, name: true }).shape,
  schoolName: z.string(),
  /** Today at the child's school. */
  today: localDate,
  lastMeal: z
    .object({ servedAt: instant, localDate, amount: z.int() })
    .nullable(),
  /** The first day that the balance will not cover, at the recent pace. */
  runsOutOn: localDate.nullable(),
});
export type Child = z.output<typeof child>;

export const transactionType = z.enum([
  'topup_online',
  'topup_counter',
  'meal',
  'refund',
  'reversal',
  'chargeback',
  'transfer',
  'opening_balance',
]);
export type TransactionType = z.output<typeof transactionType>;

export const paymentMethod = z.enum([
  'card_online',
  'cash',
  'card_terminal',
  'balance',
]);
export type PaymentMethod = z.output<typeof paymentMethod>;

export const transactionStatus = z.enum([
  'pending',
  'succeeded',
  'failed',
  'reversed',
]);
export type TransactionStatus = z.output<typeof transactionStatus>;

/** The total that an entry counts in. A reversal counts where its original did. */
export const category = z.enum(['topup', 'meal', 'other']);
export type Category = z.output<typeof category>;

/** Why an online top-up is pending or failed. */
export const topupDetail = z.enum([
  // Pending: the provider has not yet given a payment page.
  'starting',
  // Pending: the page is open or can be reopened.
  'awaiting_payment',
  // Pending: the bank has not decided.
  'processing',
  // Pending: the provider has the money, and its webhook has not come.
  'paid_unconfirmed',
  // Pending: the provider's figures differ from ours; the admin has it.
  'being_checked',
  // Failed.
  'declined',
  'not_completed',
  // Failed: it was being checked, and the admin settled it outside the app.
  'closed_by_school',
]);
export type TopupDetail = z.output<typeof topupDetail>;

export const transaction = z.object({
  id,
  studentId: id,
  studentName: z.string(),
  type: transactionType,
  category,
  amount: z.int(),
  currency: z.string(),
  timezone: z.string(),
  method: paymentMethod,
  status: transactionStatus,
  detail: topupDetail.nullable(),
  actorId: id.nullable(),
  pspReference: z.string().nullable(),
  topupId: id.nullable(),
  paidByMe: z.boolean(),
  balanceAfter: z.int().nullable(),
  createdAt: instant,
  seq: z.int().nullable(),
  postedAt: instant.nullable(),
  localDate: localDate.nullable(),
  /** Where the row stands in a list: its posting, or else its last change. */
  listedAt: instant,
  listedOn: localDate,
  /** Null when there is no receipt, or the caller may not see it. */
  receiptNumber: z.string().nullable(),
  /** For a meal, the day it was eaten: before `localDate` if recorded late. */
  mealDate: localDate.nullable(),
  /** The entry that this one corrects. */
  originalId: id.nullable(),
  /** The entry that reversed this one. */
  reversedById: id.nullable(),
  reason: z.string().nullable(),
  /** What was owed back on this entry but already spent, until settled. */
  shortfall: z.int(),
});
export type Transaction = z.output<typeof transaction>;

export const oneTransaction = z.object({ transaction });

export const meal = z.object({
  id,
  studentId: id,
  transactionId: id,
  servedBy: id.nullable(),
  servedAt: instant,
  localDate,
  recordedLate: z.boolean(),
  transaction,
});
export type Meal = z.output<typeof meal>;
