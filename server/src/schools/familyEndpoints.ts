import { routes } from '@cafeteria/contract';
import { endpoint, type Endpoint } from '../access/endpoint';
import { inReach, reachOf } from '../access/reach';
import { wholeList } from '../platform/lists';
import type { Services } from '../services';
import { childOf, childrenOf } from './children';
import { redeemLinkCode, removeGuardian } from './guardians';

export function familyEndpoints(services: Services): Endpoint[] {
  return [
    endpoint(routes.listChildren, async ({ actor }) =>
      wholeList(await childrenOf(services, actor)),
    ),
    endpoint(routes.getOwnStudent, ({ actor }) =>
      childOf(services, actor, actor.studentId),
    ),
    endpoint(routes.linkChild, async ({ actor, body }) =>
      childOf(
        services,
        actor,
        await redeemLinkCode(services, actor.userId, body.code),
      ),
    ),
    endpoint(routes.updateChild, async ({ actor, params, body }) => {
      await services.db
        .updateTable('students')
        .set(body)
        .where('id', '=', params.id)
        .where(inReach(reachOf(actor)))
        .execute();
      return childOf(services, actor, params.id);
    }),
    endpoint(routes.unlinkChild, ({ actor, params }) =>
      removeGuardian(services, actor.userId, params.id),
    ),
  ];
}
