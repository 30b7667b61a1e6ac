import { routes } from '@cafeteria/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  closeCache,
  openCache,
  readReply,
  storeReply,
  useCache,
} from '../context/cache';
import { signOut, startSession } from '../context/session';
import { updateReply } from '../context/usePolledReply';
import {
  ENTRIES_MAX,
  STORED_CHARACTERS_MAX,
  STORED_ROWS_MAX,
} from '../data/cacheRules';
import { deviceStorage } from '../storage/deviceStorage';
import {
  aChild,
  aSession,
  aTransaction,
  aUser,
  later,
  noConnection,
  page,
  refusal,
  renderApp,
  server,
  settle,
} from './support';

const addresses = () => Object.keys(useCache.getState().entries);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('what is kept', () => {
  beforeEach(() => startSession(aSession()));

  test('it outlives a restart, for its owner only', async () => {
    storeReply('/a', { balance: 1 });
    closeCache();
    await openCache('user-1');
    expect(readReply('/a')).toEqual({ balance: 1 });
    await openCache('user-2');
    expect(addresses()).toEqual([]);
  });

  test('a fast poll is written only when its reply changes', async () => {
    const write = jest.spyOn(deviceStorage, 'setItem');
    ['pending', 'pending', 'pending', 'succeeded'].forEach(status =>
      storeReply('/a', { status }),
    );
    expect(write).toHaveBeenCalledTimes(2);
    write.mockRestore();
  });

  test('it is bounded in memory and in storage, and the newest stays', async () => {
    const rows = Array.from({ length: 400 }, (_, index) =>
      aTransaction({ id: `entry-${index}` }),
    );
    for (let index = 0; index <= ENTRIES_MAX; index += 1) {
      jest.advanceTimersByTime(1);
      storeReply(`/list-${index}`, page(index > ENTRIES_MAX - 8 ? rows : []));
    }
    expect(addresses()).toHaveLength(ENTRIES_MAX);
    expect(addresses()).not.toContain('/list-0');
    expect((await deviceStorage.getItem('cache')).length).toBeLessThan(
      STORED_CHARACTERS_MAX + 1000,
    );
    await openCache('user-1');
    expect(readReply(`/list-${ENTRIES_MAX}`)).toMatchObject({
      items: rows.slice(0, STORED_ROWS_MAX),
      truncated: true,
    });
  });

  test('a child who is no longer linked leaves no trace, not even in totals', async () => {
    const [gone, kept] = [aChild({ id: 'gone' }), aChild({ id: 'kept' })];
    storeReply('/children', page([gone, kept]));
    [
      '/students/gone/meals',
      '/students/kept/meals',
      '/activity/totals',
    ].forEach(address => storeReply(address, page([])));
    storeReply('/children', page([kept]));
    expect(addresses().sort()).toEqual(['/children', '/students/kept/meals']);
    expect(await deviceStorage.getItem('cache')).not.toContain('gone');
  });

  test('sign-out wipes it, and a reply that comes later is not kept for the next user', async () => {
    storeReply('/a', {});
    const reply = later();
    const loading = updateReply('/b', reply.handler);
    await reply.asked;
    await signOut();
    expect(await deviceStorage.getItem('cache')).toBeNull();
    await startSession(aSession(aUser({ id: 'user-2' })));
    reply.give({ secret: true });
    await loading;
    expect(addresses()).toEqual([]);
  });
});

describe('a screen', () => {
  const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));
  const openStudentHome = async () => {
    server.on(routes.getOwnStudent, aChild({ balance: 2400 }));
    server.on(routes.listMeals, page([]));
    return renderApp({
      user: aUser({ role: 'student', studentId: 'student-1' }),
    });
  };

  test('polls every 15 seconds, and only while it is in front', async () => {
    const navigation = await openStudentHome();
    server.on(routes.getOwnStudent, aChild({ balance: 2050 }));
    await wait(14_000);
    expect(screen.getByText('€24.00')).toBeVisible();
    await wait(1000);
    expect(screen.getByText('€20.50')).toBeVisible();

    await act(async () => navigation.navigate('Support'));
    await wait(60_000);
    expect(server.requestsTo(routes.getOwnStudent)).toHaveLength(2);
    await act(async () => navigation.goBack());
    expect(server.requestsTo(routes.getOwnStudent)).toHaveLength(3);
  });

  test('keeps its data under the offline bar when a poll gets no answer', async () => {
    await openStudentHome();
    server.on(routes.getOwnStudent, () => Promise.reject(noConnection()));
    await wait(15_000);
    expect(screen.getByText('€24.00')).toBeVisible();
    expect(
      screen.getByText(/^Offline – last updated \d\d:\d\d$/),
    ).toBeVisible();
  });

  test('drops what the server now refuses, and offers Retry only where it can help', async () => {
    await openStudentHome();
    server.on(routes.getOwnStudent, () => Promise.reject(refusal('not_found')));
    await wait(15_000);
    expect(screen.queryByText('€24.00')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();

    server.on(routes.getOwnStudent, () => Promise.reject(noConnection()));
    await wait(15_000);
    server.on(routes.getOwnStudent, aChild());
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    await settle();
    expect(screen.getByText('€24.00')).toBeVisible();
  });
});
