import type { Route, RouteInput } from '@cafeteria/contract';

type Part<
  R extends Route,
  Name extends string,
> = Name extends keyof RouteInput<R>
  ? object extends RouteInput<R>[Name]
    ? Partial<Record<Name, RouteInput<R>[Name]>>
    : Record<Name, RouteInput<R>[Name]>
  : unknown;

/** What a route takes. A part whose fields are all optional may be left out. */
export type CallInput<R extends Route> = Part<R, 'params'> &
  Part<R, 'query'> &
  Part<R, 'body'> &
  (R extends { idempotent: true } ? { idempotencyKey: string } : unknown) &
  (R extends { upload: object } ? { upload: ArrayBuffer } : unknown);

export type CallArguments<R extends Route> =
  object extends CallInput<R> ? [input?: CallInput<R>] : [input: CallInput<R>];

/** Any route's input, as the code that sends it sees it. */
export interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  upload?: ArrayBuffer;
  idempotencyKey?: string;
}
