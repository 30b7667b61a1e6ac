import type {
  Page,
  RouteRequest,
  routes,
  SupportMessage,
} from '@cafeteria/contract';
import type { Actor } from '../access/actor';
import { countOrRefuse } from '../access/limits';
import { studentInReach, studentsInReach } from '../access/reach';
import { loadUser } from '../accounts/users';
import type { SupportMessageRow } from '../db/schema';
import { transact } from '../db/transact';
import { mailAdmins } from '../notifications/admins';
import { queueMail } from '../notifications/outbox';
import { toInstant } from '../platform/clock';
import { found, Refusal } from '../platform/errors';
import { toPage } from '../platform/lists';
import { newId } from '../platform/random';
import type { Services } from '../services';
import { newMessageNotice, replyMessage } from './messages';

function viewMessage(
  { id, userId, subject, body, reply, status, createdAt }: SupportMessageRow,
  sender: { name: string; email: string },
): SupportMessage {
  const from = { senderName: sender.name, senderEmail: sender.email };
  return {
    id,
    userId,
    ...from,
    subject,
    body,
    reply,
    status,
    createdAt: toInstant(createdAt),
  };
}

async function schoolToAsk(
  { db }: Services,
  actor: Actor,
  studentId?: string,
): Promise<string | null> {
  if (studentId) return (await studentInReach(db, actor, studentId)).schoolId;
  return (
    actor.schoolId ?? (await studentsInReach(db, actor))[0]?.schoolId ?? null
  );
}

export function sendMessage(
  services: Services,
  actor: Actor,
  {
    subject,
    body,
    studentId,
  }: RouteRequest<typeof routes.contactSupport>['body'],
): Promise<SupportMessage> {
  return transact(services, async tx => {
    await countOrRefuse(tx, 'supportMessages', actor.userId);
    const schoolId = await schoolToAsk(tx, actor, studentId);
    const sender = await loadUser(tx, actor.userId);
    const message = await tx.db
      .insertInto('supportMessages')
      .values({
        id: newId(),
        userId: sender.id,
        schoolId,
        subject,
        body,
        status: 'open',
        createdAt: tx.clock.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    const adminsTold = schoolId
      ? await mailAdmins(tx, schoolId, newMessageNotice, {
          url: tx.site.publicUrl,
        })
      : 0;
    if (adminsTold === 0)
      await queueMail(tx, {
        to: tx.site.supportEmail,
        replyTo: sender.email,
        about: [sender.id],
        subject,
        text: `${body}\n\n${sender.name} (${sender.email})`,
      });
    return viewMessage(message, sender);
  });
}

export async function listMessages(
  { db }: Services,
  schoolId: string,
  {
    status,
    cursor,
    limit,
  }: RouteRequest<typeof routes.listSupportMessages>['query'],
): Promise<Page<SupportMessage>> {
  let query = db
    .selectFrom('supportMessages as message')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('message')
    .select(['name', 'email'])
    .where('message.schoolId', '=', schoolId);
  if (status) query = query.where('status', '=', status);
  if (cursor) query = query.where('message.id', '<', cursor);
  const rows = await query
    .orderBy('message.id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    row => viewMessage(row, row),
    row => row.id,
  );
}

export function answerMessage(
  services: Services,
  schoolId: string,
  id: string,
  reply: string,
): Promise<SupportMessage> {
  return transact(services, async tx => {
    const message = found(
      await tx.db
        .selectFrom('supportMessages')
        .selectAll()
        .where('id', '=', id)
        .where('schoolId', '=', schoolId)
        .forUpdate()
        .executeTakeFirst(),
    );
    if (message.status === 'answered') throw new Refusal('already_answered');
    const answer = { reply, status: 'answered' } as const;
    await tx.db
      .updateTable('supportMessages')
      .set(answer)
      .where('id', '=', id)
      .execute();
    const sender = await loadUser(tx, message.userId);
    await queueMail(tx, {
      to: sender.email,
      about: [sender.id],
      ...replyMessage[sender.language]({ ...message, reply }),
    });
    return viewMessage({ ...message, ...answer }, sender);
  });
}
