import { Readable } from 'node:stream';
import {
  formatDecimal,
  labels,
  localTimeAt,
  transactionTitle,
  type Language,
} from '@cafeteria/contract';
import { stringify, type Options } from 'csv-stringify/sync';
import type { FileReply } from '../access/endpoint';
import type { Services } from '../services';
import { postedEntries, type FileLine } from './pages';
import type { Selection } from './selection';
import { noteOn, words } from './words';

type Cell = string | number | null;

const columns = {
  date: ({ transaction }) => transaction.listedOn,
  time: ({ transaction }) =>
    localTimeAt(transaction.listedAt, transaction.timezone),
  student: ({ transaction }) => transaction.studentName,
  className: ({ student }) => student.className,
  type: ({ transaction }, language) => transactionTitle(transaction, language),
  method: ({ transaction }, language) =>
    labels[language].method[transaction.method],
  status: ({ transaction }, language) =>
    labels[language].status[transaction.status],
  amount: ({ transaction }) => transaction.amount,
  balanceAfter: ({ transaction }) => transaction.balanceAfter,
  currency: ({ transaction }) => transaction.currency,
  receiptNumber: ({ transaction }) => transaction.receiptNumber,
  reference: ({ transaction }) => transaction.pspReference,
  note: ({ transaction }, language) => noteOn(transaction, language),
} satisfies Record<string, (line: FileLine, language: Language) => Cell>;

/** The separators that a spreadsheet set to that language expects. */
function dialectOf(language: Language): Options {
  return {
    delimiter: language === 'fr' ? ';' : ',',
    record_delimiter: 'windows',
    escape_formulas: true,
    // Every number here is an amount, whose minus sign is no formula.
    cast: {
      number: amount => ({
        value: formatDecimal(amount, language),
        escape_formulas: false,
      }),
    },
  };
}

export function csvOf(
  services: Services,
  selection: Selection,
  language: Language,
): FileReply {
  const dialect = dialectOf(language);
  const names = Object.keys(columns) as (keyof typeof columns)[];
  const cells = Object.values(columns);
  async function* text(): AsyncGenerator<string> {
    yield stringify([names.map(name => words[language][name])], {
      ...dialect,
      bom: true,
    });
    for await (const lines of postedEntries(services, selection))
      yield stringify(
        lines.map(line => cells.map(cell => cell(line, language))),
        dialect,
      );
  }
  const { from, to } = selection.criteria;
  return {
    filename: `${['transactions', from, to].filter(Boolean).join('_')}.csv`,
    content: Readable.from(text(), { objectMode: false }),
  };
}
