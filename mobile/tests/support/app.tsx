import { routes } from '@cafeteria/contract';
import { act, render } from '@testing-library/react-native';
import { ConfirmHost } from '../../components/ConfirmHost';
import { useConnection } from '../../context/connection';
import { forgetSession, startSession } from '../../context/session';
import { i18n } from '../../locales';
import { notificationPermission } from './device';
import { server } from './fakeServer';
import { aSession, aUser, page } from './samples';

export async function resetApp() {
  server.reset();
  server.on(routes.health, { ok: true, demo: false });
  server.on(routes.listNotifications, page([]));
  Object.assign(notificationPermission, {
    status: 'granted',
    canAskAgain: true,
  });
  useConnection.setState({ online: true });
  await forgetSession();
  await i18n.changeLanguage('en');
}

export const setOnline = online =>
  act(async () => useConnection.setState({ online }));

/** Lets pending replies arrive and be drawn. */
export const settle = () => act(async () => {});

/**
 * Draws the app's real navigation for a user, or for null the signed-out
 * screens, and opens the screen or tab with this name.
 */
export async function renderApp({
  user = aUser(),
  screen = undefined,
  params = undefined,
} = {}) {
  // Loaded late, so that a test's own mocks reach the screens.
  const { Navigation } = jest.requireActual('../../screens/Navigation');
  const { navigationRef } = jest.requireActual('../../screens/linking');
  const { flowFor } = jest.requireActual('../../screens/flows');
  if (user) await startSession(aSession(user));
  render(
    <>
      <Navigation />
      <ConfirmHost />
    </>,
  );
  await settle();
  if (screen)
    await act(async () =>
      screen in flowFor(user).tabs
        ? navigationRef.navigate('Tabs', { screen, params })
        : navigationRef.navigate(screen, params),
    );
  return navigationRef;
}
