import * as z from 'zod';

export function isLoopback(hostname: string): boolean {
  return /^(localhost|127(\.\d{1,3}){3}|\[?::1\]?)$/.test(hostname);
}

/** An https address, or http on this machine alone. It has no final slash. */
export const secureUrl = z
  .url({
    protocol: /^https?$/,
    error: 'must be an https:// address',
    abort: true,
  })
  .refine(
    url => url.startsWith('https:') || isLoopback(new URL(url).hostname),
    'must use https, unless it is a loopback address',
  )
  .transform(url => url.replace(/\/+$/, ''));
