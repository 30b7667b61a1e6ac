import type { IncomingHttpHeaders } from 'node:http';
import type { Readable } from 'node:stream';
import type { Route, RouteRequest, RouteResponse } from '@cafeteria/contract';
import type { Actor } from './actor';

export interface FileReply {
  filename: string;
  content: Buffer | Readable;
}

/** Digests that name a request's key (with its user and route) and its content. */
export interface RequestKey {
  key: string;
  requestHash: string;
}

type Call<R extends Route> = RouteRequest<R> & {
  headers: IncomingHttpHeaders;
} & (R extends { audience: 'anyone' } ? unknown : { actor: Actor }) &
  (R extends { idempotent: true } ? { requestKey: RequestKey } : unknown) &
  (R extends { upload: object } ? { body: Buffer } : unknown);

type Reply<R extends Route> = R extends { file: string }
  ? FileReply
  : RouteResponse<R>;

export interface Endpoint {
  route: Route;
  handle(call: object): Promise<unknown>;
}

/**
 * Pairs a route of the contract with its handler, which runs only once the
 * caller's role and input have been checked. Returning nothing answers `{ok: true}`.
 */
export function endpoint<R extends Route>(
  route: R,
  handle: (
    call: Call<R>,
  ) => Promise<{ ok: true } extends Reply<R> ? void : Reply<R>>,
): Endpoint {
  return { route, handle };
}
