import pg from 'pg';
import { rowMakerFor, type Column, type RowMaker } from './rowMaker';

const PREPARED_MAX = 1000;
const PREPARED_TEXT_MAX = 16_000;

export interface Statement {
  sql: string;
  parameters: readonly unknown[];
}

export interface Outcome {
  /** PostgreSQL's own summary, such as `DELETE 2`. */
  tag: string;
  rows: object[];
}

interface Prepared {
  name: string;
  isParsed: boolean;
  makeRow?: RowMaker;
}

const { INT8, NUMERIC, TEXT }: Record<string, number> = pg.types.builtins;

function columnOf({ name, dataTypeID: type }: pg.FieldDef): Column {
  if (type === TEXT) return { name };
  // Amounts and epoch milliseconds fit a double exactly.
  const isLarge = type === INT8 || type === NUMERIC;
  return { name, parse: isLarge ? Number : pg.types.getTypeParser(type) };
}

const asText = (value: unknown): string | null =>
  value === null || value === undefined ? null : String(value);

/**
 * Returns a function that runs statements in order, in one round trip, and
 * gives the last one's outcome. The first to fail ends the run. It is a custom
 * query class of `pg`, whose own takes a round trip a statement and asks for
 * the columns anew each time.
 */
export function roundTripsOn(
  client: pg.ClientBase,
): (statements: Statement[]) => Promise<Outcome> {
  const known = new Map<string, Prepared>();

  /** A named statement is parsed and planned once a connection, not once a call. */
  function preparedFor({ sql }: Statement): Prepared {
    if (known.has(sql)) return known.get(sql) as Prepared;
    if (known.size >= PREPARED_MAX || sql.length >= PREPARED_TEXT_MAX)
      return { name: '', isParsed: false };
    const prepared = { name: `s${known.size}`, isParsed: false };
    known.set(sql, prepared);
    return prepared;
  }

  return statements =>
    new Promise((resolve, reject) => {
      const sent = statements.map(preparedFor);
      const outcome: Outcome = { tag: '', rows: [] };
      let answering = 0;
      const current = (): Prepared => sent[answering] as Prepared;

      client.query({
        submit(connection: pg.Connection): void {
          connection.stream.cork();
          statements.forEach(({ sql, parameters }, index) => {
            const { name, isParsed } = sent[index] as Prepared;
            if (!isParsed) {
              // A run that failed may have left it parsed.
              connection.close({ type: 'S', name }, true);
              connection.parse({ name, text: sql, types: [] }, true);
              connection.describe({ type: 'S', name }, true);
            }
            const values = parameters.map(asText);
            connection.bind({ statement: name, values }, true);
            connection.execute({}, true);
          });
          connection.sync();
          connection.stream.uncork();
        },
        handleRowDescription({ fields }: { fields: pg.FieldDef[] }): void {
          current().makeRow = rowMakerFor(fields.map(columnOf));
        },
        handleDataRow({ fields }: { fields: unknown[] }): void {
          if (answering === sent.length - 1)
            outcome.rows.push((current().makeRow as RowMaker)(fields));
        },
        handleCommandComplete({ text }: { text: string }): void {
          outcome.tag = text;
          answering += 1;
        },
        handleError(error: Error): void {
          // The cause may be a table that a newer release has just changed.
          for (const prepared of sent) prepared.isParsed = false;
          reject(error);
        },
        handleReadyForQuery(): void {
          for (const prepared of sent) prepared.isParsed = true;
          resolve(outcome);
        },
      });
    });
}
