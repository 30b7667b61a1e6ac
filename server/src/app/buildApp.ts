import { routes } from '@cafeteria/contract';
import swagger from '@fastify/swagger';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
} from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import { version } from '../../package.json';
import { endpoint, type Endpoint } from '../access/endpoint';
import { accountEndpoints } from '../accounts/endpoints';
import { counterEndpoints } from '../counter/endpoints';
import { historyEndpoints } from '../history/endpoints';
import { Refusal } from '../platform/errors';
import { privacyEndpoints } from '../privacy/endpoints';
import { familyEndpoints } from '../schools/familyEndpoints';
import { officeEndpoints } from '../schools/officeEndpoints';
import type { Services } from '../services';
import { supportEndpoints } from '../support/endpoints';
import { topupEndpoints } from '../topups/endpoints';
import { answerFailure } from './failures';
import { mountEndpoints } from './mount';
import { addSecurityHeaders } from './securityHeaders';
import { serveWebApp } from './webApp';

const BODY_MAX_BYTES = 64 * 1024;

export interface AppOptions {
  /** The folder of the built web app. */
  webRoot?: string;
  /** Only these addresses are believed when they name another client. */
  trustProxy?: string[];
  isDemo?: boolean;
}

function allEndpoints(services: Services, isDemo: boolean): Endpoint[] {
  return [
    endpoint(routes.health, async () => {
      await services.db.selectFrom('keyCheck').select('id').execute();
      return { ok: true as const, demo: isDemo };
    }),
    ...accountEndpoints(services),
    ...familyEndpoints(services),
    ...officeEndpoints(services),
    ...historyEndpoints(services),
    ...counterEndpoints(services),
    ...topupEndpoints(services),
    ...supportEndpoints(services),
    ...privacyEndpoints(services),
  ];
}

function speakJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  // Many clients label every request as JSON, even one with no body.
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, body: string, done) => {
      if (body === '') done(null, undefined);
      else void parseJson(request, body, done);
    },
  );
  app.setValidatorCompiler<ZodType>(({ schema }) => input => {
    const { data, error } = schema.safeParse(input ?? {});
    return error ? { error } : { value: data };
  });
  // Replies are typed by the contract, and the tests check them against it.
  app.setSerializerCompiler(
    () => reply => Buffer.from(JSON.stringify(reply)) as unknown as string,
  );
}

export async function buildApp(
  services: Services,
  options: AppOptions = {},
): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = services.log;
  const app = Fastify({
    loggerInstance,
    // Fastify's own lines hold the address and the query string.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_MAX_BYTES,
    trustProxy: options.trustProxy ?? false,
    requestTimeout: 60_000,
    return503OnClosing: false,
    frameworkErrors: answerFailure,
  });
  speakJson(app);
  app.setErrorHandler(answerFailure);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    request.log.info(
      {
        method,
        route: routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
      },
      'request',
    );
    done();
  });

  addSecurityHeaders(app);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'School Cafeteria Payment', version },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());

  mountEndpoints(
    app,
    services,
    allEndpoints(services, options.isDemo ?? false),
  );
  await serveWebApp(app, options.webRoot);
  return app;
}
