import { PostgresDialect, type Dialect, type PostgresPool } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { rowMakerFor, type RowMaker } from './rowMaker';

const POOL_SIZE = 10;
const PREPARED_MAX = 1000;
const PREPARED_TEXT_MAX = 16_000;

// Amounts and epoch milliseconds fit a double exactly.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

interface Statement {
  name?: string;
  makeRow?: RowMaker;
}

const statements = new Map<string, Statement>();

/** A named statement is parsed and planned once a connection, not once a call. */
function statementFor(text: string, values: unknown[]): Statement {
  const hasRoom =
    statements.size < PREPARED_MAX && text.length < PREPARED_TEXT_MAX;
  if (hasRoom && values.length > 0 && !statements.has(text))
    statements.set(text, { name: `s${statements.size}` });
  return statements.get(text) ?? {};
}

async function run(
  client: pg.PoolClient,
  text: string,
  values: unknown[],
): Promise<object> {
  const statement = statementFor(text, values);
  const { command, rowCount, fields, rows } = await client.query({
    text,
    values,
    name: statement.name,
    rowMode: 'array',
  });
  if (rows.length === 0) return { command, rowCount, rows };
  statement.makeRow ??= rowMakerFor(fields);
  return { command, rowCount, rows: rows.map(statement.makeRow) };
}

export function postgresDialect(url: string, log: Logger): Dialect {
  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    types,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    idle_in_transaction_session_timeout: 60_000,
  });
  // Unheard, a dropped connection would end the process. The pool makes a new one.
  const noteLoss = (err: Error): void =>
    log.warn({ err }, 'database connection lost');
  pool.on('error', noteLoss);
  pool.on('connect', client => client.on('error', noteLoss));

  const preparing = {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      return {
        release: () => client.release(),
        query: (text: string, values: unknown[]) => run(client, text, values),
      };
    },
  };
  return new PostgresDialect({ pool: preparing as unknown as PostgresPool });
}
