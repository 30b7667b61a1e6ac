import { routes, type Topup } from '@cafeteria/contract';
import { useEffect, useState } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { call } from '../clients/api';
import { forgetOpened } from '../clients/payments';
import { paymentSheet } from '../clients/paymentSheet';
import { addressOf } from '../data/cacheRules';
import type { Query } from '../models/query';
import { useScreenVisible } from '../utils/useAppActive';
import { invalidate, readReply, useCache } from './cache';
import { useOnline } from './connection';
import { useQuery } from './useQuery';

/** Polls read our own server. Checks make it ask the provider, and are limited. */
const PACES = {
  eager: { pollMs: 400, checkMs: 5000 },
  patient: { pollMs: 3000, checkMs: 60_000 },
};
const EAGER_FOR_MS = 5 * 60_000;
const CHECK_GAP_MS = 2000;

/** Follows a payment until it succeeds, which a failed one still can. */
export function useWatchedPayment(id: string): Query<Topup> {
  const visible = useScreenVisible();
  const online = useOnline();
  const [returns, setReturns] = useState(0);
  const [tiredAfter, setTiredAfter] = useState<number>();
  const known = useCache(() =>
    readReply<Topup>(addressOf(routes.getTopup, { params: { id } })),
  );
  const paid = known?.status === 'succeeded';
  const ended = known !== undefined && known.status !== 'pending';
  const expectsNews = known?.status === 'pending' || known?.payable;
  const eager = online && expectsNews && tiredAfter !== returns;
  const { pollMs, checkMs } = PACES[eager ? 'eager' : 'patient'];

  const query = useQuery(
    routes.getTopup,
    { params: { id } },
    { pollMs: paid ? false : pollMs },
  );
  const { refetch } = query;

  useEffect(
    () => paymentSheet.onReturn(() => setReturns(count => count + 1)),
    [],
  );
  useEffect(() => {
    const timer = setTimeout(() => setTiredAfter(returns), EAGER_FOR_MS);
    return () => clearTimeout(timer);
  }, [returns, visible]);

  // The poll shows the outcome, and shows the failure when there is no connection.
  const check = useThrottledCallback(() => {
    call(routes.checkTopup, { params: { id } }).then(refetch, () => {});
  }, CHECK_GAP_MS);
  useEffect(() => check.cancel, [check]);
  const checking = visible && online && known !== undefined && !paid;
  useEffect(() => {
    if (!checking) return undefined;
    check();
    const timer = setInterval(check, checkMs);
    return () => clearInterval(timer);
  }, [checking, returns, check, checkMs]);

  useEffect(() => {
    if (!paid) return;
    paymentSheet.close();
    invalidate();
  }, [paid]);
  useEffect(() => {
    if (visible && ended) void forgetOpened(id);
  }, [visible, ended, paid, id]);

  return query;
}
