// School computers are shared, so the token goes when the tab closes.
const KEY = 'refreshToken';

export async function readRefreshToken(): Promise<string | null> {
  return sessionStorage.getItem(KEY);
}

export async function writeRefreshToken(token: string | null): Promise<void> {
  if (token === null) sessionStorage.removeItem(KEY);
  else sessionStorage.setItem(KEY, token);
}
