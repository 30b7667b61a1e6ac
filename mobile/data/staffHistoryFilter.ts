import {
  labels,
  monthRange,
  type Category,
  type DateRange,
  type LocalDate,
  type TransactionType,
} from '@cafeteria/contract';
import type { StaffHistoryParams } from '../models/staffParams';
import { validRange } from './periods';

export const TRANSACTION_TYPES = Object.keys(
  labels.en.type,
) as TransactionType[];

export type StaffPeriod = 'today' | 'month' | 'all' | 'dates';

export interface StaffHistoryFilter extends Partial<DateRange> {
  type?: string;
  category?: Category;
  studentId?: string;
}

/** What can be undone comes with its corrections, so that the totals match the till. */
const WITH_CORRECTIONS: Partial<Record<TransactionType, StaffHistoryFilter>> = {
  meal: { type: 'meal,reversal', category: 'meal' },
  topup_counter: { type: 'topup_counter,reversal', category: 'topup' },
};

/** They can come from a typed address, so what makes no sense is dropped. */
export function checkedParams(
  params: StaffHistoryParams = {},
): StaffHistoryParams {
  return {
    ...validRange(params),
    period: (['month', 'all'] as const).find(each => each === params.period),
    type: TRANSACTION_TYPES.find(each => each === params.type),
    studentId: params.studentId,
  };
}

export function periodOf({
  period,
  from,
  to,
}: StaffHistoryParams): StaffPeriod {
  return from && to ? 'dates' : (period ?? 'today');
}

/** What the server is asked for, given the screen's parameters. */
export function filterOf(
  params: StaffHistoryParams,
  today: LocalDate,
): StaffHistoryFilter {
  const ranges = {
    today: { from: today, to: today },
    month: monthRange(today),
    all: {},
    dates: { from: params.from, to: params.to },
  };
  return {
    ...ranges[periodOf(params)],
    type: params.type,
    ...(params.type && WITH_CORRECTIONS[params.type]),
    studentId: params.studentId,
  };
}
