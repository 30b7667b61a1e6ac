import {
  createNavigationContainerRef,
  getActionFromState,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import type { User } from '@cafeteria/contract';
import { useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { useSession } from '../context/session';
import type { StackParams } from '../models/navigation';
import { flowFor } from './flows';

type Linking = LinkingOptions<StackParams>;

export const navigationRef = createNavigationContainerRef<StackParams>();

/** The page that waits behind Sign in. With `userId`, it is for that user alone. */
let waiting: { path: string; userId?: string } | undefined;

const pathsOf = (
  entries: Record<string, { path: string }>,
): Record<string, string> =>
  Object.fromEntries(
    Object.entries(entries).map(([name, { path }]) => [name, path]),
  );

function configFor(user: User | null): Linking['config'] {
  const { tabs, screens } = flowFor(user);
  return {
    path: 'app',
    // A screen opened by its address still has somewhere to go back to.
    initialRouteName: user ? 'Tabs' : 'SignIn',
    screens: {
      ...(user && { Tabs: { screens: pathsOf(tabs) } }),
      ...pathsOf(screens),
    },
  };
}

const readWhileSignedOut: Linking['getStateFromPath'] = (path, config) => {
  const state = getStateFromPath(path, config);
  // In a page that is already open, it is Back, to where the last user was.
  const isLink = Platform.OS !== 'web' || !navigationRef.isReady();
  if (!state && isLink) waiting = { path };
  return state;
};

useSession.subscribe(({ user, signOutReason }, { user: before }) => {
  if (user || !before || signOutReason !== 'expired') return;
  const state = navigationRef.current?.getRootState();
  if (state)
    waiting = {
      path: getPathFromState(state, configFor(before)),
      userId: before.id,
    };
});

function openWaitingPage(user: User): void {
  const page = waiting;
  waiting = undefined;
  if (!page || (page.userId ?? user.id) !== user.id) return;
  const config = configFor(user);
  const state = getStateFromPath(page.path, config);
  const action = state && getActionFromState(state, config);
  if (action) navigationRef.dispatch(action);
}

/** This user's addresses. Signing in leads on to the page that was asked for. */
export function useLinking(user: User | null): Linking {
  useEffect(() => {
    if (!user) return undefined;
    // Home must enter the browser's history first, so that Back leads there.
    const timer = setTimeout(() => openWaitingPage(user));
    return () => clearTimeout(timer);
  }, [user]);

  return useMemo(
    () => ({
      prefixes: ['cafeteria://'],
      config: configFor(user),
      getStateFromPath: user ? getStateFromPath : readWhileSignedOut,
    }),
    [user],
  );
}
