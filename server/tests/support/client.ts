import { routes } from '@cafeteria/contract';

const patterns = Object.values(routes)
  .map(route => ({
    route: route as any,
    pattern: new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`),
  }))
  .sort(
    (a, b) =>
      Number(a.route.path.includes(':')) - Number(b.route.path.includes(':')),
  );

export interface Reply {
  status: number;
  body: any;
  bytes: Buffer;
  headers: Headers;
}

/** Speaks real HTTP, and holds every reply to the contract. */
export function client(
  urlOf: () => string,
  tokenOf: () => string | undefined = () => undefined,
) {
  async function send(
    method: string,
    path: string,
    body?: any,
    options: { key?: string; headers?: object } = {},
  ): Promise<Reply> {
    const token = tokenOf();
    const isRaw = Buffer.isBuffer(body) || typeof body === 'string';
    const response = await fetch(urlOf() + path, {
      method,
      body: isRaw ? body : body && JSON.stringify(body),
      headers: {
        'content-type': 'application/json',
        'idempotency-key': options.key ?? crypto.randomUUID(),
        ...(token && { authorization: `Bearer ${token}` }),
        ...options.headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    const reply = {
      status: response.status,
      bytes,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes.toString(),
    };
    const shape = patterns.find(
      ({ route, pattern }) =>
        route.method === method && pattern.test(path.split('?')[0]),
    )?.route.response;
    if (response.ok) shape?.parse(reply.body);
    else if (!reply.body.code || !reply.body.message)
      throw new Error(`${method} ${path} failed without a code: ${bytes}`);
    return reply;
  }

  const succeeding =
    (method: string) => async (path: string, body?: any, options?: any) => {
      const reply = await send(method, path, body, options);
      if (reply.status !== 200)
        throw new Error(`${method} ${path}: ${reply.status} ${reply.bytes}`);
      return reply.body;
    };

  return {
    send,
    get: succeeding('GET'),
    post: succeeding('POST'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
    /** The status and code of a reply, such as "409 already_served". */
    async outcome(method: string, path: string, body?: any, options?: any) {
      const reply = await send(method, path, body, options);
      return reply.status === 200
        ? '200'
        : `${reply.status} ${reply.body.code}`;
    },
  };
}
