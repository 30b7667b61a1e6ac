import type { Route, RouteResponse } from '@cafeteria/contract';
import { request } from '../clients/api';
import { addressOf } from '../data/cacheRules';
import type { CallInput, RequestParts } from '../models/api';
import type { Query } from '../models/query';
import { usePolledReply, type QueryOptions } from './usePolledReply';

/** A null input holds the query back until its input is known. */
export type QueryArguments<R extends Route> =
  object extends CallInput<R>
    ? [input?: CallInput<R> | null, options?: QueryOptions]
    : [input: CallInput<R> | null, options?: QueryOptions];

/** A route's reply: cached, kept for offline use, and polled. */
export function useQuery<R extends Route & { method: 'GET' }>(
  route: R,
  ...[input, options]: QueryArguments<R>
): Query<RouteResponse<R>> {
  const parts = (input ?? {}) as RequestParts;
  return usePolledReply(
    input === null ? null : addressOf(route, parts),
    () => request<RouteResponse<R>>(route, parts),
    options,
  );
}
