import type { Language, Notification, Page } from '@cafeteria/contract';
import { toInstant } from '../platform/clock';
import { toPage } from '../platform/lists';
import { newId } from '../platform/random';
import type { Services } from '../services';
import { queueMail, type Wording } from './outbox';

export interface Recipient {
  id: string;
  email: string;
  language: Language;
}

export interface Alert extends Wording {
  recipient: Recipient;
  kind: Notification['kind'];
  studentId: string;
}

/** For the app to fetch, and by email too, since a closed app may not poll. */
export async function queueAlerts(
  tx: Services,
  alerts: Alert[],
): Promise<void> {
  if (alerts.length === 0) return;
  await tx.db
    .insertInto('notifications')
    .values(
      alerts.map(alert => ({
        id: newId(),
        userId: alert.recipient.id,
        kind: alert.kind,
        studentId: alert.studentId,
        title: alert.subject,
        body: alert.text,
        createdAt: tx.clock.now(),
      })),
    )
    .execute();
  await queueMail(
    tx,
    ...alerts.map(({ recipient, studentId, subject, text }) => ({
      to: recipient.email,
      subject,
      text: `${text}\n\n${tx.site.publicUrl}`,
      about: [recipient.id, studentId],
    })),
  );
}

export async function listAlerts(
  { db }: Services,
  userId: string,
  { cursor = '', limit }: { cursor?: string; limit: number },
): Promise<Page<Notification>> {
  const rows = await db
    .selectFrom('notifications')
    .select(['id', 'kind', 'studentId', 'title', 'body', 'createdAt'])
    .where('userId', '=', userId)
    .where('id', '>', cursor)
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    row => ({ ...row, createdAt: toInstant(row.createdAt) }),
    row => row.id,
  );
}
