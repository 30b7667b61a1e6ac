/** Any of these can come from a typed address, so screens check them. */
export interface ActivityParams {
  studentId?: string;
  kind?: string;
  /** A named period. Without one, `from` and `to` give the range. */
  period?: string;
  from?: string;
  to?: string;
  paidBy?: 'me';
  q?: string;
}

export interface ParentTabParams {
  Home: undefined;
  Activity: ActivityParams | undefined;
  Spending: { studentId?: string; period?: string } | undefined;
}

export interface ParentStackParams {
  LinkChild: undefined;
  ChildDetail: { studentId: string; tab?: 'meals' | 'transactions' };
  MealCalendar: { studentId: string; month?: string; day?: string };
  Statement: { studentId: string; from?: string; to?: string };
  MoveMoney: { studentId: string };
  TopUp: { studentId: string };
  Payment: { topupId: string };
  Receipt: { transactionId: string };
}
