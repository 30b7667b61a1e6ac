import type { IncomingHttpHeaders } from 'node:http';

export interface RefundState {
  id: string;
  amount: number;
  status: 'pending' | 'succeeded' | 'failed' | 'review';
}

export interface DisputeState {
  id: string;
  amount: number;
  status: 'open' | 'lost' | 'won' | 'expired';
}

/** A payment as the provider has it now. It holds nothing about the card. */
export interface PaymentState {
  stage:
    | 'awaiting'
    | 'authenticating'
    | 'processing'
    | 'paid'
    | 'declined'
    // Cancelled or expired: it can take no money any more.
    | 'closed'
    // Cancelled after the money was taken.
    | 'voided'
    | 'unclear';
  amount: number;
  amountReceived: number;
  currency: string;
  url?: string;
  /** Whether the page takes another card after a decline. */
  allowsRetry: boolean;
  declines: number;
  changedAt?: number;
  refunds: RefundState[];
  disputes: DisputeState[];
}

export interface PaymentOrder {
  paymentId: string;
  amount: number;
  currency: string;
  returnUrl: string;
  lifeMs: number;
}

export interface RefundOrder {
  paymentId: string;
  refundId: string;
  amount: number;
}

export interface WebhookEvent {
  id: string;
  type: string;
  paymentId: string;
  announcesSuccess: boolean;
  amount: number;
  currency: string;
}

/** The provider gave no clear answer. The call may or may not have taken effect. */
export class ProviderUnclear extends Error {}

/** Ids are ours, so every call is safe to repeat. */
export interface PaymentProvider {
  newId(kind: 'payment' | 'refund'): string;
  createPayment(order: PaymentOrder): Promise<PaymentState>;
  /** Undefined if the provider has never heard of it. */
  getPayment(paymentId: string): Promise<PaymentState | undefined>;
  cancelPayment(paymentId: string): Promise<void>;
  /** `failed` only when it is certain that no money moved. */
  refund(order: RefundOrder): Promise<RefundState['status']>;
  isAuthentic(body: Buffer, headers: IncomingHttpHeaders): boolean;
  /** Undefined for an event that is not about a payment, refund or dispute. */
  readEvent(body: Buffer): WebhookEvent | undefined;
}
