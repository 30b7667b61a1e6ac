import { routes } from '@cafeteria/contract';
import { endpoint, type Endpoint } from '../access/endpoint';
import { schoolOf } from '../access/reach';
import { lockAccount } from '../ledger/accounts';
import { postOnce } from '../ledger/postOnce';
import { Refusal } from '../platform/errors';
import { loadStudent, refuseIfArchived } from '../schools/students';
import type { Services } from '../services';
import { mealServer } from './checkIns';
import { dashboardOf } from './dashboard';
import { qrCodesOf } from './qrCodes';
import { scan } from './scan';
import { draftUndo } from './undo';

export function counterEndpoints(services: Services): Endpoint[] {
  const serveMeal = mealServer(services);

  return [
    endpoint(routes.getQrCodes, async ({ actor, params }) => {
      if (params.id !== actor.studentId) throw new Refusal('not_found');
      return qrCodesOf(
        services,
        await loadStudent(services, schoolOf(actor), params.id),
      );
    }),
    endpoint(routes.scan, ({ actor, body }) =>
      scan(services, { actor, ...body }),
    ),
    endpoint(routes.checkIn, async ({ actor, body, requestKey }) => ({
      transaction: await serveMeal({ actor, requestKey, ...body }),
    })),
    endpoint(routes.recordCounterTopup, call =>
      postOnce(services, call, async tx => {
        const { studentId, amount, method } = call.body;
        const account = await lockAccount(tx, schoolOf(call.actor), studentId);
        refuseIfArchived(account);
        return { account, type: 'topup_counter', amount, method };
      }),
    ),
    endpoint(routes.undo, call =>
      postOnce(services, call, tx =>
        draftUndo(tx, call.actor, call.params.id, call.body.reason),
      ),
    ),
    endpoint(routes.getDashboard, ({ actor }) =>
      dashboardOf(services, schoolOf(actor)),
    ),
  ];
}
