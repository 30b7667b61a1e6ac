import {
  DAY_MS,
  type RouteRequest,
  type routes,
  type Session,
} from '@cafeteria/contract';
import { countOrRefuse } from '../access/limits';
import { toBit, type SchoolRow } from '../db/schema';
import { transact } from '../db/transact';
import { queueMail } from '../notifications/outbox';
import { Refusal } from '../platform/errors';
import type { Services } from '../services';
import { createEmailLink, redeemEmailLink } from './emailLinks';
import { invitationMessage } from './messages';
import { hashPassword } from './passwords';
import { startSession } from './sessions';
import { createUser, userWithEmail } from './users';

const INVITATION_LIFE_MS = 14 * DAY_MS;

interface Invitee {
  email: string;
  isAdmin?: boolean;
  /** Without it, the invitation is to the staff. */
  studentId?: string;
}

/** Ends the invitations to an address, and those for a student whatever their address. */
export async function withdrawInvitations(
  { db }: Services,
  schoolId: string,
  { email = '', studentId = '' }: Partial<Invitee>,
): Promise<void> {
  await db
    .deleteFrom('emailLinks')
    .where('schoolId', '=', schoolId)
    .where(eb => eb('email', '=', email).or('studentId', '=', studentId))
    .execute();
}

/** Emails a link that replaces any earlier one, and returns it. */
export async function invite(
  tx: Services,
  school: SchoolRow,
  { email, isAdmin = false, studentId }: Invitee,
): Promise<string> {
  await countOrRefuse(tx, 'invitations', school.id);
  if (await userWithEmail(tx, email))
    throw new Refusal('email_taken', undefined, 'email');
  await withdrawInvitations(tx, school.id, { email, studentId });
  const url = await createEmailLink(
    tx,
    {
      purpose: 'invitation',
      email,
      schoolId: school.id,
      studentId,
      isAdmin: toBit(isAdmin),
    },
    INVITATION_LIFE_MS,
  );
  await queueMail(tx, {
    to: email,
    about: studentId ? [studentId] : [],
    ...invitationMessage[school.language]({ url, school: school.name }),
  });
  return url;
}

/** The link came by email, which is the verification step. */
export async function acceptInvitation(
  services: Services,
  { body }: RouteRequest<typeof routes.acceptInvitation>,
): Promise<Session> {
  const passwordHash = await hashPassword(body.password);
  return transact(services, async tx => {
    const { email, schoolId, studentId, isAdmin } = await redeemEmailLink(
      tx,
      'invitation',
      body.token,
    );
    const user = await createUser(tx, {
      email,
      schoolId,
      studentId,
      isAdmin,
      passwordHash,
      name: body.name,
      language: body.language ?? 'en',
      role: studentId ? 'student' : 'staff',
    });
    return startSession(tx, user);
  });
}
