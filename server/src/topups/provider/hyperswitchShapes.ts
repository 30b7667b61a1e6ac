import { field } from '@cafeteria/contract';
import * as z from 'zod';
import type { DisputeState, PaymentState, RefundState } from './provider';

const stages = new Map<string, PaymentState['stage']>([
  ['requires_payment_method', 'awaiting'],
  ['requires_confirmation', 'awaiting'],
  ['requires_customer_action', 'authenticating'],
  ['processing', 'processing'],
  ['succeeded', 'paid'],
  ['failed', 'declined'],
  ['cancelled', 'closed'],
  ['expired', 'closed'],
  ['cancelled_post_capture', 'voided'],
]);

const disputeEnds = new Map<string, DisputeState['status']>([
  ['dispute_accepted', 'lost'],
  ['dispute_lost', 'lost'],
  ['dispute_won', 'won'],
  ['dispute_cancelled', 'won'],
  ['dispute_expired', 'expired'],
]);

export const refundReply = z
  .object({
    refund_id: field.id,
    amount: z.int().positive(),
    status: z
      .enum(['pending', 'succeeded', 'failed', 'review'])
      .catch('review'),
  })
  .transform(({ refund_id: id, ...rest }): RefundState => ({ id, ...rest }));

const dispute = z
  .object({
    dispute_id: field.id,
    // Sent as a string, in minor units.
    amount: z.coerce.number().int().positive(),
    dispute_status: z.string(),
  })
  .transform((sent): DisputeState => ({
    id: sent.dispute_id,
    amount: sent.amount,
    status: disputeEnds.get(sent.dispute_status) ?? 'open',
  }));

export const paymentReply = z
  .object({
    status: z.string(),
    amount: z.int(),
    amount_received: z.int().nullish(),
    currency: z.string(),
    attempt_count: z.int(),
    manual_retry_allowed: z.boolean().nullish(),
    modified_at: z.iso.datetime({ offset: true }).nullish().catch(null),
    payment_link: z.object({ link: z.url({ protocol: /^https?$/ }) }).nullish(),
    refunds: z.array(refundReply).nullish(),
    disputes: z.array(dispute).nullish(),
  })
  .transform((sent): PaymentState => ({
    stage: stages.get(sent.status) ?? 'unclear',
    amount: sent.amount,
    amountReceived: sent.amount_received ?? 0,
    currency: sent.currency,
    url: sent.payment_link?.link,
    allowsRetry: sent.manual_retry_allowed === true,
    // Every attempt but the last was declined.
    declines: Math.max(
      0,
      sent.attempt_count - (sent.status === 'failed' ? 0 : 1),
    ),
    changedAt: sent.modified_at ? Date.parse(sent.modified_at) : undefined,
    refunds: sent.refunds ?? [],
    disputes: sent.disputes ?? [],
  }));

export const errorReply = z.object({ error: z.object({ code: field.id }) });

/** Events carry card fragments and secrets. Only these fields are ever read. */
export const eventBody = z.object({
  event_id: field.line(200),
  event_type: z.enum([
    'payment_succeeded',
    'payment_failed',
    'payment_processing',
    'payment_cancelled',
    'payment_cancelled_post_capture',
    'payment_authorized',
    'payment_partially_authorized',
    'payment_captured',
    'payment_expired',
    'action_required',
    'refund_succeeded',
    'refund_failed',
    'dispute_opened',
    'dispute_challenged',
    ...disputeEnds.keys(),
  ]),
  content: z.object({
    object: z.object({
      payment_id: field.id,
      amount: z.coerce.number().int().catch(0),
      currency: z
        .string()
        .regex(/^[A-Z]{3}$/)
        .catch('XXX'),
    }),
  }),
});
