import { routes } from '@cafeteria/contract';
import { endpoint, type Endpoint } from '../access/endpoint';
import { schoolOf } from '../access/reach';
import type { Services } from '../services';
import { answerMessage, listMessages, sendMessage } from './inbox';

export function supportEndpoints(services: Services): Endpoint[] {
  return [
    endpoint(routes.contactSupport, ({ actor, body }) =>
      sendMessage(services, actor, body),
    ),
    endpoint(routes.listSupportMessages, ({ actor, query }) =>
      listMessages(services, schoolOf(actor), query),
    ),
    endpoint(routes.answerSupportMessage, ({ actor, params, body }) =>
      answerMessage(services, schoolOf(actor), params.id, body.reply),
    ),
  ];
}
