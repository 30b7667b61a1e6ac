import { DAY_MS, HOUR_MS, type TopupDetail } from '@cafeteria/contract';
import { nextTryAt } from '../db/dueWork';
import type { TopupRow } from '../db/schema';
import type { PaymentState } from './provider/provider';

/** A bank's own check can outlast the page, and cannot be cancelled. */
const AUTHENTICATION_GRACE_MS = HOUR_MS;
/** How long a failed payment that could still be paid is watched. */
const LATE_PAYMENT_WATCH_MS = 3 * DAY_MS;

export type Standing = Pick<
  TopupRow,
  'status' | 'detail' | 'dueAt' | 'expiresAt'
>;

const FAILURES: TopupDetail[] = [
  'declined',
  'not_completed',
  'closed_by_school',
];

export function isPaidInFull(topup: TopupRow, state: PaymentState): boolean {
  return (
    state.stage === 'paid' &&
    state.currency === topup.currency &&
    state.amount === topup.amount &&
    state.amountReceived === topup.amount
  );
}

/** Null means credit it. */
function detailOf(
  topup: TopupRow,
  state: PaymentState | undefined,
  hasWebhook: boolean,
  now: number,
): TopupDetail | null {
  if (topup.status === 'succeeded') return null;
  // The admin has made it good another way, so a credit now would pay twice.
  if (topup.detail === 'closed_by_school') return topup.detail;
  if (!state) {
    if (topup.detail === 'starting')
      return now < topup.expiresAt ? 'starting' : 'not_completed';
    // It once had a page, so the provider has forgotten it, or the school's keys have changed.
    return topup.status === 'failed' || now < topup.expiresAt
      ? topup.detail
      : 'being_checked';
  }
  if (isPaidInFull(topup, state)) return hasWebhook ? null : 'paid_unconfirmed';
  const waitingUntil = (deadline: number): TopupDetail =>
    now < deadline ? 'awaiting_payment' : 'not_completed';
  const details: Record<PaymentState['stage'], TopupDetail> = {
    awaiting: waitingUntil(topup.expiresAt),
    authenticating: waitingUntil(topup.expiresAt + AUTHENTICATION_GRACE_MS),
    processing: 'processing',
    declined: 'declined',
    closed: topup.detail === 'declined' ? 'declined' : 'not_completed',
    voided: 'not_completed',
    paid: 'being_checked',
    unclear: 'being_checked',
  };
  return details[state.stage];
}

/** What a top-up becomes, given the provider's present state. The whole state machine is here. */
export function standingOf(
  topup: TopupRow,
  state: PaymentState | undefined,
  hasWebhook: boolean,
  now: number,
): Standing {
  const detail = detailOf(topup, state, hasWebhook, now);
  const isShut = state?.stage === 'closed' || state?.stage === 'voided';
  const takesNoMoreCards =
    isShut || (state?.stage === 'declined' && !state.allowsRetry);
  const expiresAt = takesNoMoreCards
    ? Math.min(now, topup.expiresAt)
    : topup.expiresAt;
  if (detail === null)
    return { status: 'succeeded', detail, expiresAt, dueAt: null };

  const hasFailed = FAILURES.includes(detail);
  const isOver =
    hasFailed &&
    (isShut ||
      detail === 'closed_by_school' ||
      now > expiresAt + LATE_PAYMENT_WATCH_MS);
  const nextCheck = Math.min(
    nextTryAt(now, topup.createdAt),
    now < expiresAt ? expiresAt : Infinity,
  );
  return {
    status: hasFailed ? 'failed' : 'pending',
    detail,
    expiresAt,
    dueAt: isOver ? null : nextCheck,
  };
}
