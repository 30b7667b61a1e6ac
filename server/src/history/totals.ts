import {
  sumOf,
  type Figures,
  type PaymentMethod,
  type Summary,
  type Totals,
} from '@cafeteria/contract';
import { present } from '../platform/errors';
import type { Services } from '../services';
import type { Selection } from './selection';
import { tally, type Tally } from './tallies';

type Countable = Pick<Tally, 'type' | 'category' | 'amount'> & {
  count?: number;
};

/** Takes tallies or single entries. */
export function figuresOf(parts: Countable[]): Figures {
  const figures = { toppedUp: 0, spent: 0, other: 0, meals: 0 };
  for (const { type, category, amount, count = 1 } of parts) {
    if (category === 'meal') {
      figures.spent -= amount;
      figures.meals += type === 'meal' ? count : -count;
    } else figures[category === 'topup' ? 'toppedUp' : 'other'] += amount;
  }
  return figures;
}

export function summaryOf(opening: number, parts: Countable[]): Summary {
  return { opening, ...figuresOf(parts), closing: opening + sumOf(parts) };
}

/** The balance at the start of the selection's first day, for its one student. */
export async function openingBalance(
  { db }: Services,
  { students, criteria }: Selection,
): Promise<number> {
  const last = await db
    .selectFrom('transactions')
    .select('balanceAfter')
    .where('studentId', '=', present(students?.[0]).id)
    .where('listedOn', '<', criteria.from ?? '')
    .where('seq', 'is not', null)
    .orderBy('listedOn', 'desc')
    .orderBy('listedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.balanceAfter ?? 0;
}

export function currenciesOf(items: { currency: string }[]): string[] {
  return [...new Set(items.map(item => item.currency))].sort();
}

export async function totalsOf(
  services: Services,
  selection: Selection,
): Promise<Totals[]> {
  const all = await tally(services, selection);
  return currenciesOf(all).map(currency => {
    const tallies = all.filter(each => each.currency === currency);
    const by = (method: PaymentMethod): number =>
      sumOf(tallies.filter(each => each.method === method));
    return {
      currency,
      ...figuresOf(tallies),
      count: tallies.reduce((sum, each) => sum + each.count, 0),
      byMethod: {
        cash: by('cash'),
        card_terminal: by('card_terminal'),
        card_online: by('card_online'),
        balance: by('balance'),
      },
    };
  });
}
