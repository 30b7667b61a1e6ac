import { routes } from '@cafeteria/contract';
import { sql } from 'kysely';
import { endpoint, type Endpoint } from '../access/endpoint';
import { countOrRefuse } from '../access/limits';
import { schoolOf } from '../access/reach';
import { lockAccount } from '../ledger/accounts';
import { postOnce } from '../ledger/postOnce';
import { wholeList } from '../platform/lists';
import type { Services } from '../services';
import { listAttention, resolveAttention } from './attention';
import { createTopup } from './create';
import { refuseIfDisputed } from './issues';
import { reconcile } from './reconcile';
import { loadTopup, topupInReach, viewTopup } from './records';
import { refundTopup } from './refunds';
import { transfer } from './transfers';
import { receiveWebhook } from './webhooks';

export function topupEndpoints(services: Services): Endpoint[] {
  return [
    endpoint(routes.createTopup, call => createTopup(services, call)),
    endpoint(routes.listOpenTopups, async ({ actor }) => {
      const topups = await services.db
        .selectFrom('topups')
        .selectAll()
        .where('payerId', '=', actor.userId)
        .where('status', '=', sql.lit('pending'))
        .orderBy('id', 'desc')
        .execute();
      return wholeList(
        await Promise.all(
          topups.map(topup => viewTopup(services, actor, topup)),
        ),
      );
    }),
    endpoint(routes.getTopup, async ({ actor, params }) =>
      viewTopup(
        services,
        actor,
        await topupInReach(services, actor, params.id),
      ),
    ),
    endpoint(routes.checkTopup, async ({ actor, params }) => {
      const topup = await topupInReach(services, actor, params.id);
      await countOrRefuse(services, 'paymentChecks', actor.userId);
      await reconcile(services, topup);
      return viewTopup(services, actor, await loadTopup(services, topup.id));
    }),
    endpoint(routes.receiveWebhook, ({ params, body, headers }) =>
      receiveWebhook(services, params.schoolId, body, headers),
    ),

    endpoint(routes.refundTopup, call => refundTopup(services, call)),
    endpoint(routes.payOut, call =>
      postOnce(services, call, async tx => {
        const account = await lockAccount(
          tx,
          schoolOf(call.actor),
          call.body.studentId,
        );
        await refuseIfDisputed(tx, account);
        return {
          account,
          type: 'refund',
          method: 'cash',
          amount: -call.body.amount,
        };
      }),
    ),
    endpoint(routes.transfer, async call => ({
      transactions: await transfer(services, call),
    })),
    endpoint(routes.listAttention, async ({ actor }) =>
      wholeList(await listAttention(services, schoolOf(actor))),
    ),
    endpoint(routes.resolveAttention, ({ actor, params }) =>
      resolveAttention(services, schoolOf(actor), params.id),
    ),
  ];
}
