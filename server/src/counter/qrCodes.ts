import { createHmac } from 'node:crypto';
import {
  MINUTE_MS,
  type RouteResponse,
  type routes,
} from '@cafeteria/contract';
import type { StudentRow } from '../db/schema';
import { toInstant } from '../platform/clock';
import { Refusal } from '../platform/errors';
import { sameSecret } from '../platform/vault';
import type { Services } from '../services';

const SLOT_MS = MINUTE_MS;
const UPCOMING = 30;
/** 132 bits: ample, and the shorter the code, the larger its modules. */
const SIGNATURE_LENGTH = 22;

function codeFor(studentId: string, secret: string, slot: number): string {
  const signed = `${studentId}.${slot}`;
  const hmac = createHmac('sha256', secret).update(signed).digest('base64url');
  return `${signed}.${hmac.slice(0, SIGNATURE_LENGTH)}`;
}

export function qrCodesOf(
  { vault, clock }: Services,
  student: StudentRow,
): RouteResponse<typeof routes.getQrCodes> {
  const now = clock.now();
  const secret = vault.open<string>(student.sealedQrSecret);
  const ahead = (slots: number): { code: string; expiresAt: string } => {
    const slot = Math.floor(now / SLOT_MS) + slots;
    return {
      code: codeFor(student.id, secret, slot),
      expiresAt: toInstant((slot + 1) * SLOT_MS),
    };
  };
  return {
    ...ahead(0),
    upcoming: Array.from({ length: UPCOMING }, (_, index) => ahead(index + 1)),
    serverTime: toInstant(now),
  };
}

/** Undefined for a card code, which has no dot. */
export function studentIdInQr(code: string): string | undefined {
  return code.includes('.') ? code.split('.')[0] : undefined;
}

/** Accepts the current slot and the one before. */
export function faultOfQrCode(
  { vault, clock }: Services,
  student: Pick<StudentRow, 'id' | 'sealedQrSecret'>,
  code: string,
): Refusal | undefined {
  const slot = Number(code.split('.')[1]);
  const secret = vault.open<string>(student.sealedQrSecret);
  if (!sameSecret(code, codeFor(student.id, secret, slot)))
    return new Refusal('student_unknown');
  const age = Math.floor(clock.now() / SLOT_MS) - slot;
  return age === 0 || age === 1 ? undefined : new Refusal('code_expired');
}
