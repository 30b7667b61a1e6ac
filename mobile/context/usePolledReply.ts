import { useCallback, useEffect, useRef, useState } from 'react';
import { ApiError } from '../models/ApiError';
import type { Query } from '../models/query';
import { useScreenVisible } from '../utils/useAppActive';
import { dropReply, readReply, storeReply, useCache } from './cache';
import { useOnline } from './connection';

const POLL_MS = 15_000;

export interface QueryOptions {
  /** False loads only when the screen appears, and after a save. */
  pollMs?: number | false;
  /** Keeps the last input's reply on screen while a new one loads, as in a search. */
  keepPrevious?: boolean;
}

/** `thorough` is set after a save and on a pull to refresh. */
type Load<Data> = (
  cached: Data | undefined,
  thorough: boolean,
) => Promise<Data>;

const queues = new Map<string, Promise<unknown>>();

/**
 * Replaces a cached reply. Updates of one address take turns, so a poll and a
 * next page never overwrite each other.
 */
export function updateReply<Data>(
  address: string,
  load: (cached: Data | undefined) => Promise<Data>,
): Promise<void> {
  const { revision } = useCache.getState();
  const isCurrent = (): boolean => useCache.getState().revision === revision;
  const queue = `${revision} ${address}`;
  const run = async (): Promise<void> => {
    if (!isCurrent()) return;
    const reply = await load(readReply(address));
    if (isCurrent()) storeReply(address, reply);
  };
  const turn = (queues.get(queue) ?? Promise.resolve())
    .then(run, run)
    .finally(() => {
      if (queues.get(queue) === turn) queues.delete(queue);
    });
  queues.set(queue, turn);
  return turn;
}

/** Shows the cached reply at `address`, and keeps it fresh while the screen is visible. */
export function usePolledReply<Data>(
  address: string | null,
  load: Load<Data>,
  { pollMs = POLL_MS, keepPrevious = false }: QueryOptions = {},
): Query<Data> {
  const entry = useCache(state =>
    address ? state.entries[address] : undefined,
  );
  const revision = useCache(state => state.revision);
  const visible = useScreenVisible();
  const online = useOnline();
  const [failure, setFailure] = useState<{
    address: string;
    error: ApiError;
  } | null>(null);
  const [previous, setPrevious] = useState(entry);
  if (keepPrevious && entry && entry !== previous) setPrevious(entry);

  const latestLoad = useRef(load);
  useEffect(() => {
    latestLoad.current = load;
  });

  const refresh = useCallback(
    async (thorough: boolean) => {
      if (!address) return;
      const loadAddress = latestLoad.current;
      try {
        await updateReply<Data>(address, cached =>
          loadAddress(cached, thorough),
        );
        setFailure(before => (before?.address === address ? null : before));
      } catch (cause) {
        const error = ApiError.from(cause);
        // What the user may no longer see must not stay readable.
        if (error.status === 403 || error.status === 404) dropReply(address);
        setFailure({ address, error });
      }
    },
    [address],
  );

  const loadedRevision = useRef(revision);
  useEffect(() => {
    if (!visible) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let stopped = false;
    const poll = async (): Promise<void> => {
      const thorough = loadedRevision.current !== revision;
      loadedRevision.current = revision;
      await refresh(thorough);
      if (!stopped && pollMs !== false) timer = setTimeout(poll, pollMs);
    };
    void poll();
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
    // A change of `online` starts over, so that a returning connection shows at once.
  }, [refresh, visible, online, revision, pollMs]);

  const error = failure?.address === address ? failure.error : null;
  const shown =
    entry ?? (keepPrevious && address && !error ? previous : undefined);
  return {
    data: shown?.data as Data | undefined,
    updatedAt: shown?.updatedAt,
    error,
    refetch: useCallback(() => refresh(true), [refresh]),
  };
}
