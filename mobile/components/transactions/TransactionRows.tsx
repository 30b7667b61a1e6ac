import type { Transaction } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { TransactionRow } from './TransactionRow';

/** A few rows inside a card, each with its date. */
export function TransactionRows({
  entries,
  showStudent,
}: {
  entries: Transaction[];
  showStudent?: boolean;
}): ReactNode {
  return entries.map(entry => (
    <TransactionRow
      key={entry.id}
      transaction={entry}
      showStudent={showStudent}
      showDate
    />
  ));
}
