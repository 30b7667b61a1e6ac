import { routes } from '@cafeteria/contract';
import { endpoint, type Endpoint } from '../access/endpoint';
import { schoolOf } from '../access/reach';
import { confirmPassword } from '../accounts/passwords';
import { transact } from '../db/transact';
import type { Services } from '../services';
import { downloadOwnData } from './download';
import { eraseStudent, requestDeletion } from './erasure';

export function privacyEndpoints(services: Services): Endpoint[] {
  return [
    endpoint(routes.exportAccount, ({ actor }) =>
      downloadOwnData(services, actor),
    ),
    endpoint(routes.deleteAccount, async ({ actor, body }) => {
      await confirmPassword(services, actor, body.password, 'password');
      await transact(services, tx => requestDeletion(tx, actor.userId));
    }),
    endpoint(routes.eraseStudent, ({ actor, params }) =>
      eraseStudent(services, schoolOf(actor), params.id),
    ),
  ];
}
