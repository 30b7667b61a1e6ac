import { fillPath, type Route } from '@cafeteria/contract';
import type { RequestParts } from '../models/api';
import type { CacheEntries, CacheEntry, LoadedList } from '../models/query';

export const ENTRIES_MAX = 80;
export const STORED_ROWS_MAX = 300;
/** Android cannot read back a stored value of over 2 MB. */
export const STORED_CHARACTERS_MAX = 900_000;

/** The address of a request, the same whatever the order of its query. */
export function addressOf(
  route: Route,
  { params, query = {} }: RequestParts,
): string {
  const search = Object.entries(query)
    .flatMap(([name, value]) =>
      value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
    )
    .sort()
    .join('&');
  return fillPath(route.path, params) + (search && `?${search}`);
}

const newestFirst = (entries: CacheEntries): [string, CacheEntry][] =>
  Object.entries(entries).sort(([, a], [, b]) => b.updatedAt - a.updatedAt);

export function withinBound(entries: CacheEntries): CacheEntries {
  return Object.fromEntries(newestFirst(entries).slice(0, ENTRIES_MAX));
}

function shortened(entry: CacheEntry): CacheEntry {
  const list = entry.data as Partial<LoadedList<unknown>>;
  if (!list.items || list.items.length <= STORED_ROWS_MAX) return entry;
  const items = list.items.slice(0, STORED_ROWS_MAX);
  return { ...entry, data: { ...list, items, truncated: true } };
}

/** The part that is kept for a restart: the newest replies that fit. */
export function storedPart(entries: CacheEntries): CacheEntries {
  const stored: CacheEntries = {};
  let room = STORED_CHARACTERS_MAX;
  for (const [address, whole] of newestFirst(entries)) {
    const entry = shortened(whole);
    const size = address.length + JSON.stringify(entry).length;
    if (size <= room) {
      stored[address] = entry;
      room -= size;
    }
  }
  return stored;
}

/**
 * Totals and charts include a student without naming them, so only replies
 * that are about one other student can stay.
 */
export function withoutStudent(
  entries: CacheEntries,
  studentId: string,
): CacheEntries {
  return Object.fromEntries(
    Object.entries(entries).filter(
      ([address]) =>
        address.startsWith('/students/') && !address.includes(studentId),
    ),
  );
}
