import type { Flow } from '../../models/flow';
import { Account } from './Account';

export const accountFlow: Flow = {
  tabs: {
    Account: {
      component: Account,
      path: 'account',
      label: 'account.title',
      icon: 'circle-user',
    },
  },
};
