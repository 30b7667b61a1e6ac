import Fastify from 'fastify';
import { mountSandbox } from '../../src/demo/sandbox/mount';
import { Sandbox } from '../../src/demo/sandbox/sandbox';

type Fault =
  'down' | 'busy' | 'error-as-200' | 'lose-reply' | (() => Promise<unknown>);

const failure = (code: string) => ({
  error: { type: 'api', message: 'Failed', code },
});

/** The sandbox on a port of its own, behind a network that can be made to fail. */
export async function startProvider(clock) {
  const sandbox = new Sandbox(clock);
  sandbox.webhookDelayMs = null;
  const faults: { call: string; fault: Fault }[] = [];
  const calls: { call: string; body: any }[] = [];
  const app = Fastify({ forceCloseConnections: true });

  app.addHook('preHandler', async (request: any, reply) => {
    const call = `${request.method} ${request.routeOptions.url}`;
    calls.push({ call, body: request.body });
    const index = faults.findIndex(each => each.call === call);
    const fault = index >= 0 ? faults.splice(index, 1)[0].fault : undefined;
    Object.assign(request, { fault });
    if (fault === 'down') return reply.status(502).send('Bad gateway');
    if (fault === 'busy') return reply.status(422).send(failure('HE_00'));
    if (fault === 'error-as-200') return reply.send(failure('CE_00'));
    return undefined;
  });
  app.addHook('onSend', async (request: any) => {
    if (request.fault === 'lose-reply') request.socket.destroy();
    if (typeof request.fault === 'function') await request.fault();
  });
  await mountSandbox(app, sandbox);
  sandbox.pageUrl = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    sandbox,
    calls,
    /** Spoils the next such call. A function runs after the work and before the reply. */
    fail: (call: string, ...next: Fault[]) =>
      faults.push(...next.map(fault => ({ call, fault }))),
    mend: () => faults.splice(0),
    stop: () => app.close(),
  };
}
