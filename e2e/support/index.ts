import { afterAll, beforeAll } from 'vitest';
import { SHIFTED_CLOCK } from './clock';
import { startServer, type Server } from './server';

export * from './api';
export * from './browser';
export * from './capture';
export * from './clock';
export * from './server';
export * from './signIn';

/** One demo for the tests of a file. Its fields are set once they begin. */
export function demoServer() {
  const server = {} as Server;
  beforeAll(async () => {
    Object.assign(server, await startServer({ env: SHIFTED_CLOCK }));
  });
  afterAll(() => server.stop?.());
  return server;
}
