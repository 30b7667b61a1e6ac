import type { Flow } from '../../models/flow';
import { Account } from './Account';
import { ChangePassword } from './ChangePassword';
import { DeleteAccount } from './DeleteAccount';
import { EditName } from './EditName';
import { Support } from './Support';

export const accountFlow: Flow = {
  tabs: {
    Account: {
      component: Account,
      path: 'account',
      label: 'account.title',
      icon: 'circle-user',
    },
  },
  screens: {
    EditName: { component: EditName, path: 'account/name' },
    ChangePassword: { component: ChangePassword, path: 'account/password' },
    DeleteAccount: { component: DeleteAccount, path: 'account/deletion' },
    Support: { component: Support, path: 'support' },
  },
};
