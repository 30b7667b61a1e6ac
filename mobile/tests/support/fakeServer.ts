import { errorStatus, errorText } from '@cafeteria/contract';
import { AxiosError } from 'axios';
import { http } from '../../clients/http';

const handlers = new Map();
const received = [];

class Refusal extends Error {}

/** For a handler to throw: the API's error with this code. */
export const refusal = (code, details = {}) =>
  Object.assign(new Refusal(code), {
    status: errorStatus(code),
    data: { code, message: errorText(code, 'en'), ...details },
  });
export const noConnection = () =>
  new AxiosError('Network Error', 'ERR_NETWORK');
export const timedOut = () => new AxiosError('timeout exceeded', 'ETIMEDOUT');

function paramsOf(route, config, path) {
  if (route.method !== config.method.toUpperCase()) return null;
  const match = new RegExp(
    `^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`,
  ).exec(path);
  return match && { ...match.groups };
}

async function adapter(config) {
  const [path, search] = config.url.split('?');
  const matches = [...handlers.keys()].filter(each =>
    paramsOf(each, config, path),
  );
  const route = matches.find(each => each.path === path) ?? matches[0];
  const request = {
    route,
    params: route && paramsOf(route, config, path),
    query: Object.fromEntries(new URLSearchParams(search)),
    body:
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    headers: config.headers,
    timeout: config.timeout,
  };
  received.push(request);
  try {
    if (!route) throw refusal('not_found');
    const handler = handlers.get(route);
    return {
      status: 200,
      config,
      headers: {},
      data: await (typeof handler === 'function' ? handler(request) : handler),
    };
  } catch (error) {
    throw error instanceof Refusal
      ? new AxiosError('Refused', 'ERR_BAD_REQUEST', config, null, error as any)
      : error;
  }
}

/** Stands in for HTTP, under axios. A route with no handler answers 404. */
export const server = {
  /** `reply` is the body, or a function of the request that gives it or throws. */
  on: (route, reply) => {
    handlers.set(route, reply);
  },
  requestsTo: route => received.filter(request => request.route === route),
  reset() {
    handlers.clear();
    received.length = 0;
    http.defaults.adapter = adapter as any;
  },
};

/** A handler whose reply the test gives when it chooses. */
export function later() {
  let give;
  let onAsked;
  const reply = new Promise(resolve => {
    give = resolve;
  });
  const asked = new Promise(resolve => {
    onAsked = resolve;
  });
  const handler = () => {
    onAsked();
    return reply;
  };
  return { handler, asked, give };
}
