import type { Flow } from '../../models/flow';
import { ChildDetail } from './child/ChildDetail';
import { MealCalendar } from './child/MealCalendar';
import { Activity } from './history/Activity';
import { Receipt } from './history/Receipt';
import { Spending } from './history/Spending';
import { Statement } from './history/Statement';
import { Home } from './home/Home';
import { LinkChild } from './home/LinkChild';
import { MoveMoney } from './topup/MoveMoney';
import { Payment } from './topup/Payment';
import { TopUp } from './topup/TopUp';

export const parentFlow: Flow = {
  tabs: {
    Home: {
      component: Home,
      path: 'home',
      label: 'parent.tabs.home',
      icon: 'house',
    },
    Activity: {
      component: Activity,
      path: 'activity',
      label: 'parent.tabs.activity',
      icon: 'receipt',
    },
    Spending: {
      component: Spending,
      path: 'spending',
      label: 'parent.tabs.spending',
      icon: 'chart-simple',
    },
  },
  screens: {
    LinkChild: { component: LinkChild, path: 'link' },
    ChildDetail: { component: ChildDetail, path: 'children/:studentId' },
    MealCalendar: {
      component: MealCalendar,
      path: 'children/:studentId/calendar',
    },
    Statement: { component: Statement, path: 'children/:studentId/statement' },
    MoveMoney: { component: MoveMoney, path: 'children/:studentId/move' },
    TopUp: { component: TopUp, path: 'children/:studentId/top-up' },
    Payment: { component: Payment, path: 'payments/:topupId' },
  },
};

/** Open to every role. */
export const receiptFlow: Flow = {
  screens: { Receipt: { component: Receipt, path: 'receipts/:transactionId' } },
};
