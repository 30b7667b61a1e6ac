import { routes } from '@cafeteria/contract';
import { endpoint, type Endpoint } from '../access/endpoint';
import { inReach, reachOf } from '../access/reach';
import { coalesce } from '../platform/coalesce';
import { wholeList } from '../platform/lists';
import type { Services } from '../services';
import { childOf, childrenOfEach } from './children';
import { redeemLinkCode, removeGuardian } from './guardians';

export function familyEndpoints(services: Services): Endpoint[] {
  const poll = coalesce((userIds: string[]) =>
    childrenOfEach(services, userIds),
  );
  return [
    endpoint(routes.listChildren, async ({ actor }) =>
      wholeList(await poll(actor.userId)),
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
