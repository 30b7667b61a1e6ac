import { routes } from '@cafeteria/contract';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { serverAddress } from '../clients/serverAddress';
import { aSession, keychain, page, server, settle } from './support';

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

async function start() {
  render(<App />);
  await settle();
}

test('a parent signs in with a password and a code that the keyboard fills in', async () => {
  server.on(routes.login, { challengeId: 'challenge-1' });
  server.on(routes.verifyCode, aSession());
  server.on(routes.listChildren, page([]));
  await start();

  fireEvent.changeText(screen.getByLabelText('Email'), 'Pat@Example.test');
  fireEvent.changeText(screen.getByLabelText('Password'), 'lunch-time-42');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await settle();
  fireEvent.changeText(screen.getByLabelText('6-digit code'), '123456');
  await settle();

  expect(server.requestsTo(routes.verifyCode).map(({ body }) => body)).toEqual([
    { challengeId: 'challenge-1', code: '123456' },
  ]);
  expect(keychain.get('refreshToken')).toBe('refresh-1');
  expect(screen.getAllByText('Link your first child')[0]).toBeVisible();
});

test('the connection is judged by our own server alone', async () => {
  await start();
  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({
      reachabilityUrl: `${serverAddress}/health`,
      useNativeReachability: false,
    }),
  );

  const report = state =>
    act(async () =>
      NetInfo.addEventListener.mock.lastCall[0]({
        isConnected: true,
        ...state,
      }),
    );
  await report({ isInternetReachable: false });
  await report({ isInternetReachable: null });
  expect(screen.getByText(/^Offline/)).toBeVisible();
  await report({ isInternetReachable: true });
  expect(screen.queryByText(/^Offline/)).toBeNull();
});
