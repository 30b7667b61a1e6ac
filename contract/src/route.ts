import type * as z from 'zod';

/**
 * Who may call a route. `admin` is staff with the flag; `family` is a parent
 * or a student. Whether a given record is in reach is the server's next check.
 */
export type Audience =
  | 'anyone'
  | 'user'
  | 'parent'
  | 'student'
  | 'family'
  | 'staff'
  | 'admin'
  | 'parentOrAdmin';

export interface Route {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  audience: Audience;
  /** Needs an `Idempotency-Key` header. */
  idempotent?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The media type of a body that is a file's bytes. */
  upload?: { type: string; maxBytes: number };
  response?: z.ZodType;
  /** The media type of a reply that is a file. */
  file?: string;
}

type Part = 'params' | 'query' | 'body';

/** What a client sends. */
export type RouteInput<R extends Route> = {
  [P in Part & keyof R]: z.input<R[P]>;
};

/** What a handler receives, once checked. */
export type RouteRequest<R extends Route> = {
  [P in Part & keyof R]: z.output<R[P]>;
};

export type RouteResponse<R extends Route> = R extends { response: infer S }
  ? z.output<S>
  : never;

export interface ErrorBody {
  code: string;
  message: string;
  /** The input at fault, as a dotted path. */
  field?: string;
  /** Lets a client word the message in another language. */
  params?: Record<string, string | number>;
}

export function fillPath(
  path: string,
  params: Record<string, string> = {},
): string {
  return path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
}
