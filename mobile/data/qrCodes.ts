import type { RouteResponse, routes } from '@cafeteria/contract';

type QrCodes = RouteResponse<typeof routes.getQrCodes>;

/**
 * The code to show `elapsedMs` after the reply came, or null once all have
 * expired. It goes by the server's clock, since the phone's may be wrong.
 */
export function currentCode(
  codes: QrCodes,
  elapsedMs: number,
): { code: string; secondsLeft: number } | null {
  const now = Date.parse(codes.serverTime) + Math.max(elapsedMs, 0);
  const current = [codes, ...codes.upcoming].find(
    ({ expiresAt }) => Date.parse(expiresAt) > now,
  );
  return current
    ? {
        code: current.code,
        secondsLeft: Math.ceil((Date.parse(current.expiresAt) - now) / 1000),
      }
    : null;
}
