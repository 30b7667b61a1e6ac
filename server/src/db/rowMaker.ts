import { LRUCache } from 'lru-cache';

export type RowMaker = (values: unknown[]) => object;

export interface Column {
  name: string;
  /** For a driver that hands over every value as text. */
  parse?: (text: string) => unknown;
}

type Compiled = (values: unknown[], columns: Column[]) => object;

// Connections share the compiled code, so V8 optimises it once.
const compiled = new LRUCache<string, Compiled>({
  max: 500,
  memoMethod: members =>
    // eslint-disable-next-line @typescript-eslint/no-implied-eval -- the names come from our own SQL, and are quoted
    new Function('values', 'columns', `return { ${members} }`) as Compiled,
});

/**
 * Compiles a function that turns a row's values into an object. Both drivers
 * set one property at a time instead, which is a third of the cost of a page.
 */
export function rowMakerFor(columns: Column[]): RowMaker {
  const members = columns.map(({ name, parse }, index) => {
    const value = `values[${index}]`;
    const parsed = `${value} === null ? null : columns[${index}].parse(${value})`;
    return `${JSON.stringify(name)}: ${parse ? parsed : value}`;
  });
  const make = compiled.memo(members.join());
  return values => make(values, columns);
}
