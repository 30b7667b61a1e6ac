import { routes, type Topup } from '@cafeteria/contract';
import { useEffect, useState } from 'react';
import { rememberedPayment } from '../clients/payments';
import { requestOf, sameRequest } from '../data/payments';
import type { RememberedPayment, TopupRequest } from '../models/payment';
import type { Query } from '../models/query';
import { useScreenVisible } from '../utils/useAppActive';
import { useCache } from './cache';
import { useQuery } from './useQuery';

interface UnfinishedPayments {
  /** False until the device's record is read, and the server has been asked afresh. */
  ready: boolean;
  /** Those that are pending, and the last one if it ended out of the parent's sight. */
  topups: Topup[];
  /** A request that got no answer. Sending it again is safe. */
  unanswered: TopupRequest | undefined;
  query: Query<unknown>;
}

export function useUnfinishedPayments(): UnfinishedPayments {
  const visible = useScreenVisible();
  const revision = useCache(state => state.revision);
  const [last, setLast] = useState<RememberedPayment | null>();
  useEffect(() => {
    if (visible) void rememberedPayment.read().then(setLast);
  }, [visible, revision]);

  const query = useQuery(routes.listOpenTopups);
  const [mountedAt] = useState(Date.now);
  const asked = query.error !== null || (query.updatedAt ?? 0) >= mountedAt;
  const openedQuery = useQuery(
    routes.getTopup,
    last?.stage === 'opened' ? { params: { id: last.topupId } } : null,
  );
  const opened = openedQuery.data;
  const openedIsKnown =
    last?.stage !== 'opened' ||
    opened !== undefined ||
    openedQuery.error !== null;
  const request = last?.stage === 'unanswered' ? last.request : undefined;
  const pending = query.data?.items ?? [];
  // The server may have that request after all. It is shown once, as whichever can go on.
  const twin = pending.find(
    topup => request !== undefined && sameRequest(requestOf(topup), request),
  );
  const stalled = twin?.detail === 'starting' ? twin : undefined;
  const others = pending.filter(
    topup => topup.id !== opened?.id && topup !== stalled,
  );

  return {
    ready: last !== undefined && asked && openedIsKnown,
    topups: opened ? [opened, ...others] : others,
    unanswered: twin && !stalled ? undefined : request,
    query,
  };
}
