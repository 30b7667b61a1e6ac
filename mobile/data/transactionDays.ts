import {
  localDateAt,
  sumOf,
  type LocalDate,
  type Transaction,
} from '@cafeteria/contract';

export interface TransactionDay {
  key: string;
  /** Null for the pending rows, which stand above the days. */
  date: LocalDate | null;
  data: Transaction[];
  /** One sum a currency. Empty while more rows of the day may be unloaded. */
  totals: { currency: string; amount: number }[];
}

function totalsOf(rows: Transaction[]): TransactionDay['totals'] {
  const posted = rows.filter(row => row.seq !== null);
  return [...new Set(posted.map(row => row.currency))].map(currency => ({
    currency,
    amount: sumOf(posted.filter(row => row.currency === currency)),
  }));
}

/** A poll brings a new correction, but not its original from a later page. */
function withReversalsMarked(rows: Transaction[]): Transaction[] {
  const reversals = new Map(
    rows
      .filter(row => row.type === 'reversal')
      .map(row => [row.originalId, row.id]),
  );
  return rows.map(row => {
    const reversedById = reversals.get(row.id);
    return reversedById && row.status === 'succeeded'
      ? { ...row, status: 'reversed', reversedById }
      : row;
  });
}

export function groupByDay(
  rows: Transaction[],
  hasMore: boolean,
  dayOf: (row: Transaction) => LocalDate = row => row.listedOn,
): TransactionDay[] {
  const pending = rows.filter(row => row.status === 'pending');
  const settled = withReversalsMarked(rows).filter(
    row => row.status !== 'pending',
  );
  const days = new Map<LocalDate, Transaction[]>();
  for (const row of settled)
    days.set(dayOf(row), [...(days.get(dayOf(row)) ?? []), row]);

  // At a school in another zone, the rows to come may fall on a later day.
  const last = settled.at(-1);
  const openDays =
    last && hasMore
      ? [
          dayOf(last),
          ...[...new Set(settled.map(row => row.timezone))]
            .filter(zone => zone !== last.timezone)
            .map(zone => localDateAt(last.listedAt, zone)),
        ]
      : [];
  const isComplete = (date: LocalDate): boolean =>
    openDays.every(open => date > open);

  return [
    ...(pending.length > 0
      ? [{ key: 'pending', date: null, data: pending, totals: [] }]
      : []),
    ...[...days]
      .sort(([one], [other]) => (one < other ? 1 : -1))
      .map(([date, data]) => ({
        key: date,
        date,
        data,
        totals: isComplete(date) ? totalsOf(data) : [],
      })),
  ];
}
