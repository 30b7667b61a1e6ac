import type { Page } from '@cafeteria/contract';
import type * as z from 'zod';
import { Refusal } from './errors';

export function chunks<T>(items: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

export function wholeList<T>(items: T[]): Page<T> {
  return { items, nextCursor: null };
}

/** Takes up to `limit + 1` rows: the extra one shows that more follow. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  view: (row: Row) => Item,
  cursorOf: (row: Row) => string,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(view),
    nextCursor: last === undefined ? null : cursorOf(last),
  };
}

export function writeCursor(position: (string | number)[]): string {
  return Buffer.from(position.join('\n')).toString('base64url');
}

export function readCursor<T>(
  cursor: string | undefined,
  shape: z.ZodType<T>,
): T | undefined {
  if (!cursor) return undefined;
  const parts = Buffer.from(cursor, 'base64url').toString().split('\n');
  const { data } = shape.safeParse(parts);
  if (data === undefined) throw new Refusal('cursor_invalid');
  return data;
}
