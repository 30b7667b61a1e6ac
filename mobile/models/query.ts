import type { Page } from '@cafeteria/contract';
import type { ApiError } from './ApiError';

export interface Query<Data> {
  /** The last reply, which outlives a failed poll and a restart. */
  data: Data | undefined;
  /** Why the last attempt failed, if it did. */
  error: ApiError | null;
  updatedAt: number | undefined;
  refetch: () => Promise<void>;
}

/** The pages of a list that were loaded so far, joined. */
export interface LoadedList<Item> extends Page<Item> {
  /** The end was cut off to fit storage, so `nextCursor` does not follow on. */
  truncated?: true;
}

export interface PagedQuery<Item> extends Query<LoadedList<Item>> {
  items: Item[];
  hasMore: boolean;
  loadMore: () => void;
  loadingMore: boolean;
  moreError: ApiError | null;
}

export interface CacheEntry {
  data: unknown;
  updatedAt: number;
}

/** Replies by the address that gave them. */
export type CacheEntries = Record<string, CacheEntry>;
