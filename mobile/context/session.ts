import { routes, type Session, type User } from '@cafeteria/contract';
import { create } from 'zustand';
import { call } from '../clients/api';
import { listenToSession, setTokens } from '../clients/tokens';
import { i18n } from '../locales';
import { deviceStorage } from '../storage/deviceStorage';
import { deleteSavedFiles } from '../storage/files';
import { readRefreshToken } from '../storage/refreshToken';
import { storedValue } from '../storage/storedValue';
import { closeCache, openCache } from './cache';
import { useQuestion } from './confirmation';

/** Why the user is at Sign in without having chosen to sign out. */
export type SignOutReason = 'expired' | 'deleted' | 'passwordReset';

interface SessionState {
  restored: boolean;
  user: User | null;
  signOutReason: SignOutReason | null;
}

export const useSession = create<SessionState>(() => ({
  restored: false,
  user: null,
  signOutReason: null,
}));

// Kept so that the app opens on the right screens while offline.
const storedUser = storedValue<User>('user');

export function setUser(user: User): void {
  useSession.setState({ user, signOutReason: null });
  void i18n.changeLanguage(user.language);
  void storedUser.write(user);
}

/** Removes everything about the user from this device. */
export async function forgetSession(
  signOutReason: SignOutReason | null = null,
): Promise<void> {
  useSession.setState({ user: null, signOutReason });
  closeCache();
  useQuestion.getState().question?.answer(false);
  await Promise.all([setTokens(null), deviceStorage.clear()]);
  deleteSavedFiles();
}

export async function signOut(reason?: SignOutReason): Promise<void> {
  const refreshToken = await readRefreshToken();
  // Signing out must work offline too; the server's session then expires unused.
  if (refreshToken)
    call(routes.logout, { body: { refreshToken } }).catch(() => {});
  await forgetSession(reason);
}

export async function startSession(session: Session): Promise<void> {
  if (useSession.getState().user) await signOut();
  await setTokens(session);
  await openCache(session.user.id);
  setUser(session.user);
}

listenToSession({
  onRenewed: setUser,
  onEnded: () => {
    if (useSession.getState().user) void forgetSession('expired');
  },
});

export async function restoreSession(): Promise<void> {
  try {
    const [user, refreshToken] = await Promise.all([
      storedUser.read(),
      readRefreshToken(),
    ]);
    if (user && refreshToken) {
      await openCache(user.id);
      setUser(user);
    } else {
      // The iOS keychain outlives the app, so a reinstall can find a token alone.
      await forgetSession();
    }
  } catch {
    // Storage that cannot be read leaves the user at Sign in.
  }
  useSession.setState({ restored: true });
}
