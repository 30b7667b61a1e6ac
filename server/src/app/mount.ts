import { hash } from 'node:crypto';
import { failsWith, type Route } from '@cafeteria/contract';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import * as z from 'zod';
import { authenticator, type Actor } from '../access/actor';
import type { Endpoint, FileReply, RequestKey } from '../access/endpoint';
import { countOrRefuse } from '../access/limits';
import type { Services } from '../services';

const badKey = failsWith('idempotency_key_missing');
const idempotencyKey = z.string(badKey).min(1, badKey).max(200, badKey);

const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
});

function schemaOf(route: Route): FastifySchema {
  const file = route.file && {
    content: { [route.file]: { schema: z.string() } },
  };
  return {
    summary: route.summary,
    description: `For: ${route.audience}.`,
    security: route.audience === 'anyone' ? [] : [{ bearer: [] }],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(route.upload && { consumes: [route.upload.type], body: z.unknown() }),
    ...(route.idempotent && {
      headers: z.looseObject({ 'idempotency-key': idempotencyKey }),
    }),
    response: { 200: file ?? route.response, default: errorBody },
  };
}

function requestKeyOf(
  route: Route,
  actor: Actor,
  request: FastifyRequest,
): RequestKey {
  const digest = (...parts: unknown[]): string =>
    hash('sha256', JSON.stringify(parts), 'base64url');
  return {
    key: digest(actor.userId, route.path, request.headers['idempotency-key']),
    requestHash: digest(request.params, request.body),
  };
}

/** Serves the endpoints. Who is calling is settled before a body is read. */
export function mountEndpoints(
  app: FastifyInstance,
  services: Services,
  endpoints: Endpoint[],
): void {
  const authenticate = authenticator(services);
  const actors = new WeakMap<FastifyRequest, Actor>();

  async function admit(route: Route, request: FastifyRequest): Promise<void> {
    if (route.path.startsWith('/auth/'))
      await countOrRefuse(services, 'signInCallsOfAddress', request.ip);
    if (route.audience === 'anyone') return;
    const actor = await authenticate(
      request.headers.authorization,
      route.audience,
    );
    if (route.file) await countOrRefuse(services, 'files', actor.userId);
    actors.set(request, actor);
  }

  for (const { route, handle } of endpoints)
    app.register(async scope => {
      if (route.upload) {
        // Browsers and spreadsheets label a file in many ways; its bytes decide.
        scope.removeAllContentTypeParsers();
        scope.addContentTypeParser(
          '*',
          { parseAs: 'buffer' },
          (_, body, done) => done(null, body),
        );
      }
      scope.route({
        method: route.method,
        url: route.path,
        schema: schemaOf(route),
        bodyLimit: route.upload?.maxBytes,
        onRequest: request => admit(route, request),
        async handler(request, reply) {
          const actor = actors.get(request);
          const result = await handle({
            actor,
            headers: request.headers,
            params: request.params,
            query: request.query,
            body:
              route.upload && !Buffer.isBuffer(request.body)
                ? Buffer.alloc(0)
                : request.body,
            requestKey:
              route.idempotent && actor && requestKeyOf(route, actor, request),
          });
          reply.header('cache-control', 'no-store');
          if (!route.file) return result ?? { ok: true };
          const { filename, content } = result as FileReply;
          reply
            .type(
              route.file === 'text/csv'
                ? 'text/csv; charset=utf-8'
                : route.file,
            )
            .header(
              'content-disposition',
              `attachment; filename="${filename}"`,
            );
          return content;
        },
      });
    });
}
