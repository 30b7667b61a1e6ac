import { availableParallelism } from 'node:os';
import { field } from '@cafeteria/contract';
import * as z from 'zod';
import { secureUrl } from './addresses';

const KEY_HINT = 'make one with: openssl rand -base64 32';

const wholeNumber = (min: number, max: number): z.ZodType<number> =>
  z.coerce
    .number('must be a number')
    .refine(
      value => Number.isInteger(value) && value >= min && value <= max,
      `must be a whole number from ${min} to ${max}`,
    );

/** Enough for the demo, which makes up the rest. */
export const basicSettings = z.object({
  PORT: wholeNumber(0, 65_535).default(4000),
  DATA_DIR: z.string().default('data'),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).optional(),
  PUBLIC_URL: z.url('must be an address').optional(),
});

/** For any command that opens a real service's data. */
export const storageSettings = basicSettings.extend({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  SECRET_KEY: z
    .string()
    .refine(
      key =>
        key.length >= 32 && new Set(key).size >= 10 && !/^(.+)\1+$/s.test(key),
      `is weak: it needs 32 or more random characters; ${KEY_HINT}`,
    ),
});
export type StorageSettings = z.output<typeof storageSettings>;

/** For commands that also send links. */
export const officeSettings = storageSettings.extend({
  PUBLIC_URL: secureUrl.refine(
    url => new URL(url).pathname === '/',
    'must have no path: the service needs a host name of its own',
  ),
});

export const serviceSettings = officeSettings.extend({
  HOST: z.string().default('127.0.0.1'),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must start with smtp:// or smtps://',
  }),
  SUPPORT_EMAIL: z.email('must be an email address'),
  MAIL_FROM: field.line(200).optional(),
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(/\s*,\s*/))
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')],
          'must list your proxies’ addresses or ranges, joined by commas',
        ),
      ),
    )
    .optional(),
  // The spare core is for the database, or for Node's own background threads.
  WORKERS: wholeNumber(1, 64).default(
    Math.max(1, Math.min(availableParallelism() - 1, 4)),
  ),
});
export type ServiceSettings = z.output<typeof serviceSettings>;

/** Names every setting that is missing or wrong, not only the first. */
export function readSettings<T>(shape: z.ZodType<T>): T {
  const given = Object.fromEntries(
    Object.entries(process.env).filter(([, value]) => value !== ''),
  );
  const result = shape.safeParse(given);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    if (name in given) return `  ${name} ${message}`;
    return `  ${name} is missing${name === 'SECRET_KEY' ? `; ${KEY_HINT}` : ''}`;
  });
  throw new Error(['Fix these settings:', ...problems].join('\n'));
}
