import { routes, type Session, type User } from '@cafeteria/contract';
import { ApiError } from '../models/ApiError';
import { readRefreshToken, writeRefreshToken } from '../storage/refreshToken';
import { send } from './http';

interface SessionListener {
  onRenewed: (user: User) => void;
  /** The server no longer accepts this session. */
  onEnded: () => void;
}

let accessToken: string | undefined;
let renewal: Promise<string> | undefined;
let listener: SessionListener | undefined;
/** Changes at sign-in and sign-out, so that late replies can be told apart. */
let sessionNumber = 0;

export function listenToSession(newListener: SessionListener): void {
  listener = newListener;
}

export async function setTokens(session: Session | null): Promise<void> {
  sessionNumber += 1;
  renewal = undefined;
  accessToken = session?.accessToken;
  await writeRefreshToken(session?.refreshToken ?? null);
}

const signedOut = (): ApiError => new ApiError('unauthorized', { status: 401 });

async function renew(): Promise<string> {
  const startedIn = sessionNumber;
  try {
    const refreshToken = await readRefreshToken();
    if (!refreshToken) throw signedOut();
    const session = await send<Session>(routes.refresh, {
      body: { refreshToken },
    });
    if (startedIn !== sessionNumber) throw signedOut();
    accessToken = session.accessToken;
    await writeRefreshToken(session.refreshToken);
    if (startedIn === sessionNumber) listener?.onRenewed(session.user);
    return session.accessToken;
  } catch (cause) {
    const error = ApiError.from(cause);
    // Only a refusal signs out: a lost connection or a busy server does not.
    if (error.status === 401 && startedIn === sessionNumber)
      listener?.onEnded();
    throw error;
  } finally {
    if (startedIn === sessionNumber) renewal = undefined;
  }
}

/** A refresh token works once, so calls that need a new token share one renewal. */
function usableToken(refused?: string): Promise<string> {
  if (accessToken && accessToken !== refused)
    return Promise.resolve(accessToken);
  renewal ??= renew();
  return renewal;
}

/** Makes an attempt with the access token, and after a 401 one more with a new one. */
export async function withAccessToken<Reply>(
  attempt: (token: string) => Promise<Reply>,
): Promise<Reply> {
  const startedIn = sessionNumber;
  const token = await usableToken();
  try {
    return await attempt(token);
  } catch (error) {
    if (ApiError.from(error).status !== 401 || startedIn !== sessionNumber)
      throw error;
    return attempt(await usableToken(token));
  }
}
