import type { User } from '@cafeteria/contract';
import type { Flow } from '../models/flow';
import { accountFlow } from './account/flow';
import { linkedFlow, signedOutFlow } from './auth/flow';
import { officeFlow } from './office/flow';
import { parentFlow, receiptFlow } from './parent/flow';
import { staffFlow } from './staff/flow';
import { studentFlow } from './student/flow';

const ROLE_FLOWS = {
  parent: parentFlow,
  student: studentFlow,
  staff: staffFlow,
};

/** Every screen that this user can reach, with the tabs in order. */
export function flowFor(
  user: Pick<User, 'role' | 'isAdmin'> | null,
): Required<Flow> {
  const flows = user
    ? [
        ROLE_FLOWS[user.role],
        user.isAdmin ? officeFlow : {},
        receiptFlow,
        accountFlow,
        linkedFlow,
      ]
    : [signedOutFlow, linkedFlow];
  return {
    tabs: Object.assign({}, ...flows.map(flow => flow.tabs)),
    screens: Object.assign({}, ...flows.map(flow => flow.screens)),
  };
}
