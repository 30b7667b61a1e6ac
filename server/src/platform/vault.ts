import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';
import { LRUCache } from 'lru-cache';

const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Everything that depends on SECRET_KEY. Each use has its own derived key. */
export interface Vault {
  /** The key of the SQLite file, in hex. */
  fileKey: string;
  /** AES-256-GCM. */
  seal(value: unknown): string;
  open<T>(sealed: string): T;
  /** A keyed hash, so that short codes cannot be guessed from a stolen table. */
  digest(purpose: string, text: string): string;
  /** A readable token that cannot be forged or used for another purpose. */
  sign(purpose: string, claims: object): string;
  verify<T>(purpose: string, token: string): Readonly<T> | undefined;
}

export function sameSecret(a: string, b: string): boolean {
  const [left, right] = [Buffer.from(a), Buffer.from(b)];
  return left.length === right.length && timingSafeEqual(left, right);
}

export function createVault(secretKey: string): Vault {
  const derive = (use: string): Buffer =>
    Buffer.from(hkdfSync('sha256', secretKey, 'cafeteria', use, 32));
  const sealKey = createSecretKey(derive('seal'));
  const digestKey = createSecretKey(derive('digest'));

  const digest = (purpose: string, text: string): string =>
    createHmac('sha256', digestKey)
      .update(`${purpose}\n${text}`)
      .digest('base64url');

  // An access token comes back with every poll. Only true ones are kept.
  const verified = new LRUCache<string, object>({ max: 10_000 });

  return {
    fileKey: derive('file').toString('hex'),
    digest,
    seal(value) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv('aes-256-gcm', sealKey, iv);
      const body = [cipher.update(JSON.stringify(value)), cipher.final()];
      return Buffer.concat([iv, cipher.getAuthTag(), ...body]).toString(
        'base64',
      );
    },
    open<T>(sealed: string) {
      const bytes = Buffer.from(sealed, 'base64');
      const decipher = createDecipheriv(
        'aes-256-gcm',
        sealKey,
        bytes.subarray(0, IV_BYTES),
        { authTagLength: TAG_BYTES },
      ).setAuthTag(bytes.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
      const body = decipher.update(bytes.subarray(IV_BYTES + TAG_BYTES));
      return JSON.parse(
        Buffer.concat([body, decipher.final()]).toString(),
      ) as T;
    },
    sign(purpose, claims) {
      const body = Buffer.from(JSON.stringify(claims)).toString('base64url');
      return `${body}.${digest(purpose, body)}`;
    },
    verify<T>(purpose: string, token: string) {
      const key = `${purpose}\n${token}`;
      if (!verified.has(key)) {
        const [body = ''] = token.split('.');
        if (!sameSecret(token, `${body}.${digest(purpose, body)}`))
          return undefined;
        const claims = Buffer.from(body, 'base64url').toString();
        verified.set(key, JSON.parse(claims) as object);
      }
      return verified.get(key) as T;
    },
  };
}
