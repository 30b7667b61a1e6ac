import type { Page, Route, RouteResponse } from '@cafeteria/contract';
import { useState } from 'react';
import { request } from '../clients/api';
import { addressOf } from '../data/cacheRules';
import { appendPage, refreshList, type Row } from '../data/pagedList';
import type { RequestParts } from '../models/api';
import { ApiError } from '../models/ApiError';
import type { LoadedList, PagedQuery } from '../models/query';
import { updateReply, usePolledReply } from './usePolledReply';
import type { QueryArguments } from './useQuery';

type ItemOf<R extends Route> =
  RouteResponse<R> extends Page<infer Item extends Row> ? Item : never;

const NO_ITEMS: never[] = [];

/** A list that loads page by page. A poll adds to its head and keeps the rest. */
export function usePagedQuery<R extends Route & { method: 'GET' }>(
  route: R,
  ...[input, options]: QueryArguments<R>
): PagedQuery<ItemOf<R>> {
  type List = LoadedList<ItemOf<R>>;
  const parts = (input ?? {}) as RequestParts;
  // The mark keeps joined pages apart from a plain query of the same route.
  const address = input === null ? null : `${addressOf(route, parts)}#pages`;
  const fetchPage = (cursor?: string): Promise<List> =>
    request(route, { ...parts, query: { ...parts.query, cursor } });

  const query = usePolledReply<List>(
    address,
    (loaded, thorough) => refreshList(fetchPage, loaded, thorough),
    options,
  );
  const [attempt, setAttempt] = useState<{
    address: string;
    error: ApiError | null;
  } | null>(null);
  const more = attempt?.address === address ? attempt : null;
  const loadingMore = more !== null && more.error === null;
  const hasMore = Boolean(query.data?.nextCursor ?? query.data?.truncated);

  async function withNextPage(loaded: List | undefined): Promise<List> {
    const list =
      !loaded || loaded.truncated
        ? await refreshList(fetchPage, loaded, true)
        : loaded;
    return list.nextCursor === null
      ? list
      : appendPage(list, await fetchPage(list.nextCursor));
  }

  function loadMore(): void {
    if (!address || !hasMore || loadingMore) return;
    setAttempt({ address, error: null });
    updateReply(address, withNextPage).then(
      () => setAttempt(null),
      cause => setAttempt({ address, error: ApiError.from(cause) }),
    );
  }

  return {
    ...query,
    items: query.data?.items ?? NO_ITEMS,
    hasMore,
    loadMore,
    loadingMore,
    moreError: more?.error ?? null,
  };
}
