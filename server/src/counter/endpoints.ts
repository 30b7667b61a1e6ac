import { routes, type RouteRequest } from '@cafeteria/contract';
import type { Actor } from '../access/actor';
import { endpoint, type Endpoint } from '../access/endpoint';
import { schoolOf } from '../access/reach';
import { lockAccount } from '../ledger/accounts';
import { postOnce } from '../ledger/postOnce';
import { present, Refusal } from '../platform/errors';
import { loadStudent, refuseIfArchived } from '../schools/students';
import type { Services } from '../services';
import { mealServer, type MealOrder } from './checkIns';
import { dashboardOf } from './dashboard';
import { qrCodesOf } from './qrCodes';
import { identifier, readTicket, scan } from './scan';
import { draftUndo } from './undo';

export function counterEndpoints(services: Services): Endpoint[] {
  const identify = identifier(services);
  const serveMeal = mealServer(services);

  async function dinerOf(
    actor: Actor,
    { ticket, code, studentId }: RouteRequest<typeof routes.checkIn>['body'],
  ): Promise<MealOrder['diner']> {
    if (ticket) return readTicket(services, actor, ticket);
    try {
      return { studentId: studentId ?? (await identify(actor, present(code))) };
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
  }

  return [
    endpoint(routes.getQrCodes, async ({ actor, params }) => {
      if (params.id !== actor.studentId) throw new Refusal('not_found');
      return qrCodesOf(
        services,
        await loadStudent(services, schoolOf(actor), params.id),
      );
    }),
    endpoint(routes.scan, async ({ actor, body }) =>
      scan(
        services,
        actor,
        body.studentId ?? (await identify(actor, present(body.code))),
      ),
    ),
    endpoint(routes.checkIn, async ({ actor, body, requestKey }) => ({
      transaction: await serveMeal({
        actor,
        requestKey,
        diner: await dinerOf(actor, body),
        localDate: body.localDate,
      }),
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
