import type { Compilable, CompiledQuery } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db } from './schema';

/** Stands in for one argument while a query is built. */
class Slot {
  constructor(readonly index: number) {}
}

const decidesShape = (value: unknown): boolean =>
  value === undefined || typeof value === 'boolean';

/** Collects the arguments' values, and returns a name for their shape. */
function flatten(argument: unknown, values: unknown[]): string {
  if (decidesShape(argument)) return `${String(argument)},`;
  if (typeof argument !== 'object' || argument === null) {
    values.push(argument);
    return '';
  }
  let shape = '{';
  for (const [key, member] of Object.entries(argument))
    shape += `${key}:${flatten(member, values)}`;
  return `${shape}}`;
}

function withSlots(argument: unknown, slots: Slot[]): unknown {
  if (decidesShape(argument)) return argument;
  if (Array.isArray(argument))
    return argument.map(member => withSlots(member, slots));
  if (typeof argument === 'object' && argument !== null)
    return Object.fromEntries(
      Object.entries(argument).map(([key, member]) => [
        key,
        withSlots(member, slots),
      ]),
    );
  slots.push(new Slot(slots.length));
  return slots.at(-1);
}

type Build<Args, Row> = (db: Db, args: Args) => Compilable<Row>;

function compilerOf<Args, Row>(
  build: Build<Args, Row>,
): (db: Db, args: Args) => CompiledQuery<Row> {
  const queries = new LRUCache<string, CompiledQuery<Row>>({ max: 100 });
  return (db, args) => {
    const values: unknown[] = [];
    const engine = db.getExecutor().adapter.constructor.name;
    const shape = engine + flatten(args, values);
    let query = queries.get(shape);
    if (!query) {
      query = build(db, withSlots(args, []) as Args).compile();
      queries.set(shape, query);
    }
    const parameters = query.parameters.map(parameter =>
      parameter instanceof Slot ? values[parameter.index] : parameter,
    );
    return { ...query, parameters };
  };
}

/**
 * Builds a query once for each shape of arguments, since on a hot path building
 * costs more than running. `build` sees stand-ins: it may branch on booleans,
 * on what is undefined and on the length of arrays, and must pass every other
 * value to the query untouched.
 */
export function precompiled<Args, Row>(
  build: Build<Args, Row>,
): (db: Db, args: Args) => Promise<Row[]> {
  const compile = compilerOf(build);
  return async (db, args) => (await db.executeQuery(compile(db, args))).rows;
}

export type Write = CompiledQuery & { canWait: true };

/**
 * The same, for a statement whose answer nobody reads. In a transaction it may
 * wait to be sent with the next one, which then fails in its place.
 */
export function precompiledWrite<Args>(
  build: Build<Args, unknown>,
): (db: Db, args: Args) => Promise<void> {
  const compile = compilerOf(build);
  return async (db, args) => {
    const write: Write = { ...compile(db, args), canWait: true };
    await db.executeQuery(write);
  };
}
