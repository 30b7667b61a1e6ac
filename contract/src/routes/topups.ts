import * as z from 'zod';
import { oneTransaction, topupDetail, transaction } from '../entities';
import { failsWith } from '../errors';
import * as field from '../fields';
import { anyAmount, onlineAmount, sumOf, TOPUP_MAX } from '../money';
import type { Route } from '../route';

const share = z.object({ studentId: field.id, amount: onlineAmount });

const topupRequest = share
  .extend({ siblings: z.array(share).max(19).default([]) })
  .refine(first => sumOf([first, ...first.siblings]) <= TOPUP_MAX, {
    ...failsWith('topup_total'),
    path: ['amount'],
  })
  .refine(
    first =>
      new Set([first, ...first.siblings].map(each => each.studentId)).size >
      first.siblings.length,
    { ...failsWith('child_repeated'), path: ['siblings'] },
  );

const topup = z.object({
  id: field.id,
  status: z.enum(['pending', 'succeeded', 'failed']),
  detail: topupDetail.nullable(),
  amount: z.int(),
  currency: z.string(),
  paymentUrl: z.string().nullable(),
  /** Whether `paymentUrl` can take a payment now, after a decline too. */
  payable: z.boolean(),
  /** What a parent quotes to the school or the bank. */
  reference: z.string(),
  createdAt: field.instant,
  transactions: z.array(transaction),
});
export type Topup = z.output<typeof topup>;

const withdrawal = z.object({ studentId: field.id, amount: anyAmount });

const refund = z.object({
  id: field.id,
  topupId: field.id,
  studentId: field.id,
  amount: z.int(),
  status: z.enum(['pending', 'succeeded', 'failed']),
  transaction,
});
export type Refund = z.output<typeof refund>;

const attentionItem = z.object({
  id: z.string(),
  kind: z.enum([
    // The provider has the money; have its webhook resent.
    'paid_unconfirmed',
    // The provider's amount, currency or status is not what was asked for.
    'mismatch',
    // The provider reports a paid payment that is not in our books.
    'unknown_payment',
    'dispute_open',
    // A dispute expired, or was won after being lost.
    'dispute_review',
    // A refund that the provider has not confirmed, or holds for review.
    'refund_unconfirmed',
    'shortfall',
    'archived_balance',
  ]),
  amount: z.int(),
  currency: z.string(),
  students: z.array(z.object({ id: field.id, name: z.string() })),
  reference: z.string().nullable(),
  transactionId: field.id.nullable(),
  since: field.instant,
  /** Whether the admin closes it by hand. The others close by themselves. */
  resolvable: z.boolean(),
});
export type AttentionItem = z.output<typeof attentionItem>;

export const topupRoutes = {
  createTopup: {
    method: 'POST',
    path: '/topups',
    summary: 'Start an online payment for one child or several',
    audience: 'parent',
    idempotent: true,
    body: topupRequest,
    response: topup,
  },
  listOpenTopups: {
    method: 'GET',
    path: '/topups',
    summary: 'The caller’s pending payments, newest first',
    audience: 'parent',
    response: field.pageOf(topup),
  },
  getTopup: {
    method: 'GET',
    path: '/topups/:id',
    summary: 'The state of a payment',
    audience: 'parentOrAdmin',
    params: field.byId,
    response: topup,
  },
  checkTopup: {
    method: 'POST',
    path: '/topups/:id/check',
    summary:
      'Ask the provider how the payment stands, as when the sheet closes. It credits nothing',
    audience: 'parentOrAdmin',
    params: field.byId,
    response: topup,
  },
  refundTopup: {
    method: 'POST',
    path: '/topups/:id/refunds',
    summary: 'Refund to the original payment',
    audience: 'admin',
    idempotent: true,
    params: field.byId,
    body: withdrawal,
    response: refund,
  },
  payOut: {
    method: 'POST',
    path: '/payouts',
    summary: 'Record a refund in cash',
    audience: 'admin',
    idempotent: true,
    body: withdrawal,
    response: oneTransaction,
  },
  transfer: {
    method: 'POST',
    path: '/transfers',
    summary: 'Move money between two children of one school',
    audience: 'parentOrAdmin',
    idempotent: true,
    body: z
      .object({
        fromStudentId: field.id,
        toStudentId: field.id,
        amount: anyAmount,
      })
      .refine(body => body.fromStudentId !== body.toStudentId, {
        ...failsWith('child_repeated'),
        path: ['toStudentId'],
      }),
    response: z.object({ transactions: z.array(transaction) }),
  },
  listAttention: {
    method: 'GET',
    path: '/attention',
    summary: 'Money matters that wait for the admin',
    audience: 'admin',
    response: field.pageOf(attentionItem),
  },
  resolveAttention: {
    method: 'POST',
    path: '/attention/:id/resolve',
    summary: 'Mark a matter as settled',
    audience: 'admin',
    params: field.byId,
    response: field.done,
  },
  receiveWebhook: {
    method: 'POST',
    path: '/webhooks/payments/:schoolId',
    summary: 'The provider’s event, signed in X-Webhook-Signature-512',
    audience: 'anyone',
    params: z.object({ schoolId: field.id }),
    upload: { type: 'application/json', maxBytes: 256 * 1024 },
    response: field.done,
  },
} as const satisfies Record<string, Route>;
