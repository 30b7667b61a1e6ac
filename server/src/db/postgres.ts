import { PostgresDialect, type Dialect, type PostgresPool } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

const POOL_SIZE = 10;
const PREPARED_MAX = 1000;
const PREPARED_TEXT_MAX = 16_000;

// Amounts and epoch milliseconds fit a double exactly.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const statementNames = new Map<string, string>();

/** A named statement is parsed and planned once a connection, not once a call. */
function nameFor(text: string): string | undefined {
  const hasRoom =
    statementNames.size < PREPARED_MAX && text.length < PREPARED_TEXT_MAX;
  if (hasRoom && !statementNames.has(text))
    statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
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
        query: (text: string, values: unknown[]) =>
          client.query({
            text,
            values,
            name: values.length > 0 ? nameFor(text) : undefined,
          }),
      };
    },
  };
  return new PostgresDialect({ pool: preparing as unknown as PostgresPool });
}
