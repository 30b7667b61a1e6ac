import { routes } from '@cafeteria/contract';
import { expect, test } from 'vitest';
import { furnishedSchool, pathOf, routeCalls } from '../support/routeCalls';
import { dump, sharedWorld } from '../support/world';

const world = sharedWorld();

test('the table below has an entry for every route that the server documents', async () => {
  const { paths } = await world.stranger.get('/openapi.json');
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      method => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    ),
  );
  const tabled = Object.keys(routeCalls(await furnishedSchool(world))).map(
    name => `${routes[name].method} ${routes[name].path}`,
  );
  expect(tabled.sort()).toEqual(served.sort());
});

test.each(Object.keys(routes))(
  '%s admits only those it should, and the rest change nothing',
  async name => {
    const route = routes[name];
    let scene = await furnishedSchool(world);
    const allowed = routeCalls(scene)[name].allowed.split(' ');
    const callAs = (caller: string) => {
      const call = routeCalls(scene)[name];
      return scene.callers[caller].send(
        route.method,
        pathOf(route, call),
        call.body,
      );
    };

    const before = await dump(world, ['counters']);
    for (const caller of Object.keys(scene.callers).filter(
      each => !allowed.includes(each),
    )) {
      const { status, body } = await callAs(caller);
      expect(`${caller} ${status} ${body.code}`).toMatch(
        caller === 'stranger'
          ? / 401 unauthorized$/
          : / (403 forbidden|404 \w+)$/,
      );
    }
    expect(await dump(world, ['counters'])).toBe(before);

    for (const caller of allowed) {
      const { status, body, bytes } = await callAs(caller);
      expect(`${caller} ${status} ${body.code ?? ''}`).toContain(
        `${caller} ${routeCalls(scene)[name].ends ?? 200}`,
      );
      if (caller.startsWith('other'))
        expect(bytes.toString()).not.toContain(scene.child.id);
      if (['linkChild', 'checkIn', 'undo'].includes(name))
        scene = await furnishedSchool(world);
    }
  },
);
