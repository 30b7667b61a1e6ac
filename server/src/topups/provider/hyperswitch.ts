import { createHmac } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { field } from '@cafeteria/contract';
import { Agent, request } from 'undici';
import * as z from 'zod';
import { secureUrl } from '../../platform/addresses';
import { codeOf, Refusal } from '../../platform/errors';
import { randomText } from '../../platform/random';
import { sameSecret } from '../../platform/vault';
import {
  errorReply,
  eventBody,
  paymentReply,
  refundReply,
} from './hyperswitchShapes';
import {
  ProviderUnclear,
  type PaymentProvider,
  type PaymentState,
} from './provider';

export const hyperswitchSettings = z.object({
  baseUrl: secureUrl,
  apiKey: field.token,
  profileId: field.id,
  webhookKey: field.token,
});
export type HyperswitchSettings = z.output<typeof hyperswitchSettings>;

/** Two calls must fit within the app's 15 s. */
const TIMEOUT_MS = 6000;
const BUSY_TRIES = 3;
const BUSY_WAIT_MS = 200;
const DUPLICATE = 'HE_01';
const UNKNOWN = 'HE_02';

const dispatcher = new Agent({
  connectTimeout: TIMEOUT_MS,
  headersTimeout: TIMEOUT_MS,
  bodyTimeout: TIMEOUT_MS,
  maxResponseSize: 1024 * 1024,
});

/** A clear no from the provider, by its error code. */
type Answer<T> =
  { value: T; refusal?: undefined } | { value?: undefined; refusal: string };

/** Exactly 30 characters, as the switch demands, and legible: parents quote them. */
export function newProviderId(kind: 'payment' | 'refund'): string {
  return `${kind.slice(0, 3)}_${randomText(26)}`;
}

export function hyperswitch(settings: HyperswitchSettings): PaymentProvider {
  async function send(
    path: string,
    body?: object,
  ): Promise<{ status: number; json: unknown }> {
    try {
      const reply = await request(settings.baseUrl + path, {
        dispatcher,
        method: body ? 'POST' : 'GET',
        headers: {
          'api-key': settings.apiKey,
          'content-type': 'application/json',
        },
        body: body && JSON.stringify(body),
      });
      return { status: reply.statusCode, json: await reply.body.json() };
    } catch (error) {
      throw new ProviderUnclear(
        `No usable reply (${codeOf(error) || 'not JSON'})`,
      );
    }
  }

  async function call<T>(
    shape: z.ZodType<T>,
    path: string,
    body?: object,
    triesLeft = BUSY_TRIES,
  ): Promise<Answer<T>> {
    const { status, json } = await send(path, body);
    const value = status === 200 ? shape.safeParse(json).data : undefined;
    if (value !== undefined) return { value };
    const code = errorReply.safeParse(json).data?.error.code;
    const isBusy = status === 422 && code === 'HE_00';
    if (isBusy && triesLeft > 1) {
      await setTimeout(BUSY_WAIT_MS);
      return call(shape, path, body, triesLeft - 1);
    }
    if (code && !isBusy && [400, 404, 422].includes(status))
      return { refusal: code };
    throw new ProviderUnclear(`Status ${status}, code ${code ?? 'none'}`);
  }

  async function retrieve<T>(
    shape: z.ZodType<T>,
    path: string,
  ): Promise<T | undefined> {
    const { value, refusal } = await call(shape, `${path}?force_sync=true`);
    if (refusal && refusal !== UNKNOWN)
      throw new ProviderUnclear(`Refused with ${refusal}`);
    return value;
  }

  const getPayment = (id: string): Promise<PaymentState | undefined> =>
    retrieve(paymentReply, `/payments/${id}`);

  return {
    getPayment,
    newId: newProviderId,

    async createPayment(order) {
      const { value, refusal } = await call(paymentReply, '/payments', {
        payment_id: order.paymentId,
        amount: order.amount,
        currency: order.currency,
        profile_id: settings.profileId,
        payment_link: true,
        confirm: false,
        capture_method: 'automatic',
        authentication_type: 'three_ds',
        session_expiry: order.lifeMs / 1000,
        return_url: order.returnUrl,
      });
      const payment =
        refusal === DUPLICATE ? await getPayment(order.paymentId) : value;
      if (!payment) throw new ProviderUnclear(`Refused with ${refusal}`);
      return payment;
    },

    async cancelPayment(id) {
      await call(paymentReply, `/payments/${id}/cancel`, {
        cancellation_reason: 'abandoned',
      });
    },

    async refund({ paymentId, refundId, amount }) {
      const { value } = await call(refundReply, '/refunds', {
        payment_id: paymentId,
        refund_id: refundId,
        amount,
        reason: 'requested_by_customer',
      });
      // A repeat of a refund that went through is refused too, so look before believing a no.
      const refund =
        value ?? (await retrieve(refundReply, `/refunds/${refundId}`));
      return refund?.status ?? 'failed';
    },

    isAuthentic: (body, headers) =>
      sameSecret(
        String(headers['x-webhook-signature-512']),
        createHmac('sha512', settings.webhookKey).update(body).digest('hex'),
      ),

    readEvent(body) {
      let json: unknown;
      try {
        json = JSON.parse(body.toString());
      } catch {
        throw new Refusal('invalid_request', { cause: 'the body is not JSON' });
      }
      const { data } = eventBody.safeParse(json);
      if (!data) return undefined;
      const { payment_id: paymentId, amount, currency } = data.content.object;
      return {
        id: data.event_id,
        type: data.event_type,
        announcesSuccess: data.event_type === 'payment_succeeded',
        paymentId,
        amount,
        currency,
      };
    },
  };
}
