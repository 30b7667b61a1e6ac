import { IMPORT_MAX_BYTES, IMPORT_MAX_ROWS } from '@cafeteria/contract';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { Refusal } from '../../platform/errors';
import { layoutOf, type Column, type Layout } from './columns';

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 30;
/** Spreadsheets save formatted rows that are empty, so there is room for many. */
const LINES_MAX = 20 * IMPORT_MAX_ROWS;

export interface TableRow {
  line: number;
  /** Only the columns that we need: the others are dropped unread. */
  cells: Record<Column, string>;
  fault?: 'quotes' | 'extraCells';
}

function decode(bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ['utf-8', 'utf-16', 'cp1252'],
    // A list's only accent may be on its last line.
    maxBytes: IMPORT_MAX_BYTES,
  });
  const text = iconv.decode(bytes, encoding ?? 'UTF-8');
  if (text.includes('\0')) throw new Refusal('import_not_text');
  return text.replace(/\r\n?/g, '\n');
}

interface Header {
  delimiter: string;
  index: number;
  cells: string[];
  layout: Layout;
}

/** A title above the header misleads any guess at the separator, so the header decides. */
function findHeader(text: string): Header {
  const candidates = SEPARATORS.flatMap(delimiter =>
    Papa.parse<string[]>(text.slice(0, 100_000), {
      delimiter,
      preview: HEADER_WITHIN_ROWS,
    }).data.flatMap((cells, index) => {
      const layout = layoutOf(cells);
      return layout ? { delimiter, index, cells, layout } : [];
    }),
  );
  const header = candidates.find(({ layout }) => layout.externalId.length > 0);
  if (header) return header;
  throw new Refusal(
    candidates.length > 0 ? 'import_no_id_column' : 'import_no_header',
  );
}

function pick(cells: string[], layout: Layout): TableRow['cells'] {
  return Object.fromEntries(
    Object.entries(layout).map(([column, places]) => [
      column,
      (places.map(place => cells[place]).find(cell => cell?.trim()) ?? '')
        .replace(/\s+/g, ' ')
        .trim()
        .normalize('NFC'),
    ]),
  ) as TableRow['cells'];
}

export function readTable(bytes: Buffer): TableRow[] {
  const text = decode(bytes);
  const header = findHeader(text);
  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    preview: LINES_MAX,
  });
  const misquoted = new Set(errors.map(error => error.row));
  const headerText = header.cells.join();
  const rows: TableRow[] = [];
  let line = 1;
  data.forEach((cells, index) => {
    const rowText = cells.join();
    if (
      index > header.index &&
      rowText !== headerText &&
      /[^\s,]/.test(rowText)
    ) {
      const row: TableRow = { line, cells: pick(cells, header.layout) };
      if (cells.slice(header.cells.length).some(cell => cell.trim()))
        row.fault = 'extraCells';
      if (misquoted.has(index)) row.fault = 'quotes';
      if (rows.push(row) > IMPORT_MAX_ROWS)
        throw new Refusal('import_too_many_rows');
    }
    line += rowText.split('\n').length;
  });
  if (meta.truncated) throw new Refusal('import_too_many_rows');
  return rows;
}
