import {
  sumOf,
  type Child,
  type Topup,
  type TopupDetail,
  type Transaction,
} from '@cafeteria/contract';
import type { TopupRequest } from '../models/payment';

export type PaymentState = TopupDetail | 'succeeded';

export const USUAL_AMOUNTS = [1000, 2000, 5000];

export function stateOf({ detail, payable }: Topup): PaymentState {
  // The page has expired, but the bank's own check may still be running.
  if (detail === 'awaiting_payment' && !payable) return 'processing';
  return detail ?? 'succeeded';
}

/** The request that would make this payment again. */
export function requestOf({ transactions }: Topup): TopupRequest {
  const [first, ...siblings] = transactions.map(({ studentId, amount }) => ({
    studentId,
    amount,
  }));
  if (!first) throw new Error('A top-up has at least one child');
  return { ...first, siblings };
}

const fingerprint = (request: TopupRequest): string =>
  [request, ...request.siblings]
    .map(({ studentId, amount }) => `${studentId} ${amount}`)
    .join();

export function sameRequest(one: TopupRequest, other: TopupRequest): boolean {
  return fingerprint(one) === fingerprint(other);
}

export function totalOf(request: TopupRequest): number {
  return sumOf([request, ...request.siblings]);
}

/** An unanswered request, if it starts with this child and all its children are still linked. */
export function resumableFor(
  child: Child,
  family: Child[],
  request: TopupRequest | undefined,
): TopupRequest | undefined {
  const isWhole = request?.siblings.every(share =>
    family.some(other => other.id === share.studentId),
  );
  return isWhole && request?.studentId === child.id ? request : undefined;
}

/** Whenever the money may have left the bank, paying again is not offered. */
export function nextStep(topup: Topup): 'reopen' | 'restart' | null {
  if (topup.payable) return 'reopen';
  const tookNothing: PaymentState[] = ['starting', 'declined', 'not_completed'];
  return tookNothing.includes(stateOf(topup)) ? 'restart' : null;
}

/** The parent's last paid amount, unless one of the usual chips already offers it. */
export function lastAmountIn(ownTopups: Transaction[]): number | undefined {
  const amount = ownTopups.find(entry => entry.seq !== null)?.amount;
  return amount && !USUAL_AMOUNTS.includes(amount) ? amount : undefined;
}
