import {
  CompiledQuery,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Write } from './precompiled';
import { roundTripsOn, type Outcome, type Statement } from './roundTrip';

const POOL_SIZE = 10;

const [BEGIN, COMMIT, ROLLBACK] = [
  CompiledQuery.raw('begin'),
  CompiledQuery.raw('commit'),
  CompiledQuery.raw('rollback'),
];

/** In a transaction, BEGIN and plain writes travel with the next statement that needs an answer. */
class Connection implements DatabaseConnection {
  isInTransaction = false;

  private held: Statement[] = [];

  private readonly roundTrip: ReturnType<typeof roundTripsOn>;

  constructor(readonly client: pg.PoolClient) {
    this.roundTrip = roundTripsOn(client);
  }

  private async send(statement: Statement): Promise<Outcome> {
    try {
      return await this.roundTrip([...this.held.splice(0), statement]);
    } catch (error) {
      // Its own stack shows only the socket.
      Error.captureStackTrace(error as Error);
      throw error;
    }
  }

  async executeQuery<Row>(
    query: CompiledQuery | Write,
  ): Promise<QueryResult<Row>> {
    if (this.isInTransaction && 'canWait' in query) {
      this.held.push(query);
      return { rows: [] };
    }
    const { tag, rows } = await this.send(query);
    const [count] = /\d+$/.exec(tag) ?? [];
    return { rows: rows as Row[], numAffectedRows: BigInt(count ?? 0) };
  }

  // eslint-disable-next-line class-methods-use-this -- Kysely asks for it
  streamQuery(): never {
    throw new Error('Long results are read a page at a time, not streamed.');
  }

  async begin(): Promise<void> {
    this.isInTransaction = true;
    this.held = [BEGIN];
  }

  async commit(): Promise<void> {
    // After a failed statement, PostgreSQL answers COMMIT by rolling back.
    if ((await this.send(COMMIT)).tag !== 'COMMIT')
      throw new Error('The transaction had failed, and was rolled back.');
    this.isInTransaction = false;
  }

  async rollback(): Promise<void> {
    const hasBegun = this.held.splice(0)[0] !== BEGIN;
    if (hasBegun) await this.send(ROLLBACK);
    this.isInTransaction = false;
  }
}

function driverOf(pool: pg.Pool): Driver {
  const connections = new WeakMap<pg.PoolClient, Connection>();
  return {
    init: async () => undefined,
    destroy: () => pool.end(),
    async acquireConnection() {
      const client = await pool.connect();
      const connection = connections.get(client) ?? new Connection(client);
      connections.set(client, connection);
      return connection;
    },
    // One whose transaction could not be ended is closed, never used again.
    releaseConnection: async ({ client, isInTransaction }: Connection) =>
      client.release(isInTransaction),
    beginTransaction: (connection: Connection) => connection.begin(),
    commitTransaction: (connection: Connection) => connection.commit(),
    rollbackTransaction: (connection: Connection) => connection.rollback(),
  };
}

export function postgresDialect(url: string, log: Logger): Dialect {
  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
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

  return {
    createDriver: () => driverOf(pool),
    createAdapter: () => new PostgresAdapter(),
    createQueryCompiler: () => new PostgresQueryCompiler(),
    createIntrospector: db => new PostgresIntrospector(db),
  };
}
