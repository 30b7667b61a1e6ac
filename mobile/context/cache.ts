import {
  routes,
  type Child,
  type Page,
  type Route,
  type RouteResponse,
} from '@cafeteria/contract';
import { create } from 'zustand';
import {
  addressOf,
  storedPart,
  withinBound,
  withoutStudent,
} from '../data/cacheRules';
import type { CallInput, RequestParts } from '../models/api';
import type { CacheEntries } from '../models/query';
import { deleteSavedFiles } from '../storage/files';
import { storedValue } from '../storage/storedValue';
import { sameJson } from '../utils/sameJson';

interface Cache {
  ownerId: string | null;
  entries: CacheEntries;
  /** Rises after a save. Visible screens then load again. */
  revision: number;
}

export const useCache = create<Cache>(() => ({
  ownerId: null,
  entries: {},
  revision: 0,
}));

const stored = storedValue<Pick<Cache, 'ownerId' | 'entries'>>('cache');

/** A poll that changed nothing but the time is written no more often than this. */
const RESTAMP_MS = 10_000;
let writtenAt = 0;

function setEntries(entries: CacheEntries, changed = true): void {
  useCache.setState({ entries });
  if (!changed && Date.now() - writtenAt < RESTAMP_MS) return;
  writtenAt = Date.now();
  const { ownerId } = useCache.getState();
  // A full disk costs only the offline copy.
  if (ownerId)
    stored.write({ ownerId, entries: storedPart(entries) }).catch(() => {});
}

/** Marks everything as out of date, and disowns replies still on their way. */
export function invalidate(): void {
  useCache.setState(({ revision }) => ({ revision: revision + 1 }));
}

export async function openCache(ownerId: string): Promise<void> {
  const saved = await stored.read();
  useCache.setState({
    ownerId,
    entries: saved?.ownerId === ownerId ? saved.entries : {},
  });
}

export function clearCache(): void {
  setEntries({});
  invalidate();
}

export function closeCache(): void {
  useCache.setState({ ownerId: null });
  clearCache();
}

export function forgetStudent(studentId: string): void {
  setEntries(withoutStudent(useCache.getState().entries, studentId));
  invalidate();
  deleteSavedFiles();
}

export function readReply<Data>(address: string): Data | undefined {
  return useCache.getState().entries[address]?.data as Data | undefined;
}

export function dropReply(address: string): void {
  const { [address]: dropped, ...others } = useCache.getState().entries;
  if (dropped) setEntries(others);
}

/** The school, or this parent on another phone, may have unlinked a child. */
function forgetMissingChildren({ items }: Page<Child>): void {
  readReply<Page<Child>>(routes.listChildren.path)
    ?.items.filter(before => !items.some(child => child.id === before.id))
    .forEach(child => forgetStudent(child.id));
}

export function storeReply(address: string, reply: unknown): void {
  if (address === routes.listChildren.path)
    forgetMissingChildren(reply as Page<Child>);
  const before = readReply(address);
  const changed = !sameJson(before, reply);
  const entry = { data: changed ? reply : before, updatedAt: Date.now() };
  setEntries(
    withinBound({ ...useCache.getState().entries, [address]: entry }),
    changed,
  );
}

/** Shows what a save answered at once, without waiting for the next load. */
export function setCached<R extends Route>(
  route: R,
  input: CallInput<R>,
  reply: RouteResponse<R>,
): void {
  storeReply(addressOf(route, input as RequestParts), reply);
}
