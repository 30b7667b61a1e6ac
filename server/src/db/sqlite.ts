import Sqlite from 'better-sqlite3-multiple-ciphers';
import {
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  SqliteQueryCompiler,
  type Dialect,
  type SelectModifierNode,
  type SqliteStatement,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { codeOf } from '../platform/errors';
import { rowMakerFor } from './rowMaker';

/** `file` may be `:memory:`. The key is 32 bytes in hex. */
export function openSqliteFile(
  file: string,
  key: string,
  options: Sqlite.Options = {},
): Sqlite.Database {
  const connection = new Sqlite(file, { timeout: 10_000, ...options });
  try {
    if (!connection.memory) connection.pragma(`key = 'raw:${key}'`);
    connection.pragma('schema_version');
    return connection;
  } catch (error) {
    connection.close();
    if (codeOf(error) !== 'SQLITE_NOTADB') throw error;
    throw new Error(
      `SECRET_KEY does not open ${file}: it is the wrong key, or the file is not a cafeteria database.`,
    );
  }
}

class OneWriterCompiler extends SqliteQueryCompiler {
  protected override visitSelectModifier(node: SelectModifierNode): void {
    // A transaction here holds the whole file, so row locks have nothing to add.
    if (node.modifier === 'Distinct') super.visitSelectModifier(node);
  }
}

function prepare(connection: Sqlite.Database, text: string): SqliteStatement {
  const statement = connection.prepare<[readonly unknown[]], unknown[]>(text);
  if (!statement.reader) return statement;
  const makeRow = rowMakerFor(statement.raw().columns());
  return {
    reader: true,
    run: values => statement.run(values),
    all: values => statement.all(values).map(makeRow),
    iterate: values => statement.all(values).map(makeRow).values(),
  };
}

export function sqliteDialect(file: string, key: string): Dialect {
  const connection = openSqliteFile(file, key);
  connection.pragma('journal_mode = WAL');
  // Without this a reopened file may lose its last commits in a power cut.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  connection.pragma('secure_delete = ON');
  connection.pragma('cache_size = -32000');

  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    memoMethod: text => prepare(connection, text),
  });
  const config = {
    database: {
      prepare: (text: string) => statements.memo(text),
      close: () => connection.close(),
    },
  };
  return Object.assign(new SqliteDialect(config), {
    createQueryCompiler: () => new OneWriterCompiler(),
    createAdapter: () =>
      Object.defineProperty(new SqliteAdapter(), 'supportsTransactionalDdl', {
        value: true,
      }),
    createDriver: () =>
      Object.assign(new SqliteDriver(config), {
        // A deferred BEGIN fails at once if another process writes first.
        async beginTransaction() {
          statements.memo('begin immediate').run([]);
        },
        // SQLite has already rolled back after some errors, such as a full disk.
        async rollbackTransaction() {
          if (connection.inTransaction) statements.memo('rollback').run([]);
        },
      }),
  });
}
