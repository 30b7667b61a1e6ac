import { routes } from '@cafeteria/contract';
import { shareAsync } from 'expo-sharing';
import { call, downloadAndShare } from '../clients/api';
import {
  restoreSession,
  signOut,
  startSession,
  useSession,
} from '../context/session';
import { i18n } from '../locales';
import { deviceStorage } from '../storage/deviceStorage';
import {
  aSession,
  aUser,
  keychain,
  later,
  noConnection,
  page,
  refusal,
  savedFiles,
  server,
  timedOut,
} from './support';

const acceptOnly = token =>
  server.on(routes.listChildren, ({ headers }) => {
    if (headers.Authorization !== `Bearer ${token}`)
      throw refusal('unauthorized');
    return page([]);
  });
const failWith = (route, error) =>
  server.on(route, () => Promise.reject(error));

beforeEach(() => startSession(aSession()));

test('the refresh token is in secure storage, and no token is anywhere else', async () => {
  expect([...keychain.values()]).toEqual(['refresh-1']);
  expect(await deviceStorage.getItem('user')).not.toMatch(/access-|refresh-/);
});

test('calls that meet a 401 together share one refresh', async () => {
  acceptOnly('access-2');
  server.on(routes.refresh, aSession(aUser(), 2));
  await Promise.all([1, 2, 3].map(() => call(routes.listChildren)));
  expect(server.requestsTo(routes.refresh).map(({ body }) => body)).toEqual([
    { refreshToken: 'refresh-1' },
  ]);
  expect(keychain.get('refreshToken')).toBe('refresh-2');
});

test('a second 401 is not refreshed again', async () => {
  acceptOnly('none');
  server.on(routes.refresh, aSession(aUser(), 2));
  await expect(call(routes.listChildren)).rejects.toMatchObject({
    status: 401,
  });
  expect(server.requestsTo(routes.refresh)).toHaveLength(1);
});

test('a refused refresh signs out', async () => {
  acceptOnly('none');
  failWith(routes.refresh, refusal('unauthorized'));
  await expect(call(routes.listChildren)).rejects.toMatchObject({
    status: 401,
  });
  expect(useSession.getState()).toMatchObject({
    user: null,
    signOutReason: 'expired',
  });
  expect(keychain.size).toBe(0);
});

test.each([
  ['network', noConnection()],
  ['timeout', timedOut()],
  ['unavailable', refusal('unavailable')],
])('a refresh that fails as "%s" keeps the session', async (code, error) => {
  acceptOnly('access-2');
  failWith(routes.refresh, error);
  await expect(call(routes.listChildren)).rejects.toMatchObject({
    code,
    retryable: true,
  });
  expect(useSession.getState().user).not.toBeNull();

  server.on(routes.refresh, aSession(aUser(), 2));
  await expect(call(routes.listChildren)).resolves.toEqual(page([]));
});

test('a refresh that ends after sign-out does not sign back in', async () => {
  acceptOnly('access-2');
  const reply = later();
  server.on(routes.refresh, reply.handler);
  const calling = call(routes.listChildren);
  await reply.asked;
  await signOut();
  reply.give(aSession(aUser(), 2));
  await expect(calling).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState().user).toBeNull();
  expect(keychain.size).toBe(0);
});

test('a call gives up after 15 seconds, with words for it', async () => {
  failWith(routes.listChildren, timedOut());
  const error = await call(routes.listChildren).catch(failure => failure);
  expect(server.requestsTo(routes.listChildren)[0].timeout).toBe(15_000);
  expect(error.text).toBe('The server took too long to answer. Try again');
});

test('a 423 gives the lock message in the user’s language', async () => {
  failWith(routes.login, refusal('locked'));
  const error = await call(routes.login, {
    body: { email: 'a@b.test', password: 'x' },
  }).catch(failure => failure);
  expect(error.text).toContain('locked for 15 minutes');
  await i18n.changeLanguage('fr');
  expect(error.text).toContain('15 minutes');
  expect(error.text).toContain('bloquée');
});

test('a Wi-Fi sign-in page is not taken for a reply', async () => {
  server.on(routes.listChildren, '<html>Welcome</html>');
  await expect(call(routes.listChildren)).rejects.toMatchObject({
    code: 'network',
  });
});

test('a file is shared from app storage under a safe name, and wiped at sign-out', async () => {
  server.on(routes.printCards, new ArrayBuffer(3));
  await downloadAndShare(routes.printCards, {}, 'cards CM1/CM2.pdf');
  const uri = 'file:///app/cache/saved/cards-CM1-CM2.pdf';
  expect(shareAsync).toHaveBeenCalledWith(
    uri,
    expect.objectContaining({
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    }),
  );
  expect(savedFiles.get(uri)).toHaveLength(3);
  await signOut();
  expect(savedFiles.size).toBe(0);
});

test('a restart needs no network, but a keychain that outlived the app signs nobody in', async () => {
  useSession.setState({ user: null });
  await restoreSession();
  expect(useSession.getState().user).toEqual(aUser());

  await deviceStorage.clear();
  await restoreSession();
  expect(useSession.getState().user).toBeNull();
  expect(keychain.size).toBe(0);
});
