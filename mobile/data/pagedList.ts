import type { Page } from '@cafeteria/contract';
import type { LoadedList } from '../models/query';
import { sameJson } from '../utils/sameJson';

export interface Row {
  id: string;
}

/** How far a refresh reads on before it gives up joining the loaded rows. */
export const REFRESH_ROWS_MAX = 1000;

export function appendPage<Item extends Row>(
  list: Page<Item>,
  page: Page<Item>,
): LoadedList<Item> {
  const known = new Set(list.items.map(item => item.id));
  return {
    items: [...list.items, ...page.items.filter(item => !known.has(item.id))],
    nextCursor: page.nextCursor,
  };
}

/**
 * Puts fresh rows in place of the loaded ones that they cover, or gives null if
 * rows may be missing between the two. They meet only at an unchanged row: one
 * that changed, like a top-up that cleared, may have moved.
 */
function join<Item extends Row>(
  fresh: Page<Item>,
  loaded: LoadedList<Item>,
): LoadedList<Item> | null {
  const last = fresh.items.at(-1);
  const index = loaded.items.findIndex(item => item.id === last?.id);
  if (index < 0 || !sameJson(loaded.items[index], last)) return null;
  return appendPage(fresh, { ...loaded, items: loaded.items.slice(index + 1) });
}

/** Unchanged rows keep their identity, so that they are not drawn again. */
function reuseRows<Item extends Row>(
  list: LoadedList<Item>,
  loaded: Item[],
): LoadedList<Item> {
  const before = new Map(loaded.map(item => [item.id, item]));
  const items = list.items.map(item => {
    const old = before.get(item.id);
    return old && sameJson(old, item) ? old : item;
  });
  return { ...list, items };
}

/**
 * Reads a list from its head until it meets the loaded rows. With `thorough`
 * it reads those again too, since a save may have changed any of them.
 */
export async function refreshList<Item extends Row>(
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
  loaded: LoadedList<Item> | undefined,
  thorough: boolean,
): Promise<LoadedList<Item>> {
  let fresh = await fetchPage();
  if (!loaded?.items.length) return fresh;

  const rowsToReread =
    thorough || loaded.truncated
      ? Math.min(loaded.items.length, REFRESH_ROWS_MAX)
      : 0;
  while (fresh.nextCursor !== null) {
    if (fresh.items.length >= rowsToReread) {
      const joined = loaded.truncated ? fresh : join(fresh, loaded);
      if (joined) return reuseRows(joined, loaded.items);
    }
    if (fresh.items.length >= REFRESH_ROWS_MAX) break;
    fresh = appendPage(fresh, await fetchPage(fresh.nextCursor));
  }
  return reuseRows(fresh, loaded.items);
}
