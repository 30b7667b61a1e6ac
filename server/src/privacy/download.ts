import type { Transaction } from '@cafeteria/contract';
import type { Actor } from '../access/actor';
import type { FileReply } from '../access/endpoint';
import { loadUser, viewUser } from '../accounts/users';
import { postedEntries } from '../history/pages';
import { select } from '../history/selection';
import { toInstant } from '../platform/clock';
import { childrenOf } from '../schools/children';
import type { Services } from '../services';

async function familyRecords(
  services: Services,
  actor: Actor,
): Promise<object> {
  const transactions: Transaction[] = [];
  for await (const lines of postedEntries(
    services,
    await select(services, actor, {}),
  ))
    transactions.push(...lines.map(line => line.transaction));
  const onlinePayments = await services.db
    .selectFrom('topups')
    .select([
      'paymentId as reference',
      'amount',
      'currency',
      'status',
      'detail',
      'createdAt',
    ])
    .where('payerId', '=', actor.userId)
    .orderBy('id')
    .execute();
  return {
    students: await childrenOf(services, actor),
    transactions,
    onlinePayments,
  };
}

const withInstants = (key: string, value: unknown): unknown =>
  key.endsWith('At') && typeof value === 'number' ? toInstant(value) : value;

export async function downloadOwnData(
  services: Services,
  actor: Actor,
): Promise<FileReply> {
  const { db } = services;
  const user = await loadUser(services, actor.userId);
  const own = ['userId', '=', user.id] as const;
  const data = {
    account: viewUser(user),
    consent: { noticeVersion: user.consentVersion, givenAt: user.consentAt },
    sessions: await db
      .selectFrom('sessions')
      .select(['createdAt', 'expiresAt'])
      .where(...own)
      .execute(),
    devices: await db
      .selectFrom('devices')
      .select(['platform', 'updatedAt'])
      .where(...own)
      .execute(),
    notifications: await db
      .selectFrom('notifications')
      .select(['title', 'body', 'createdAt'])
      .where(...own)
      .execute(),
    supportMessages: await db
      .selectFrom('supportMessages')
      .select(['subject', 'body', 'reply', 'createdAt'])
      .where(...own)
      .execute(),
    ...(actor.role === 'staff' ? {} : await familyRecords(services, actor)),
  };
  return {
    filename: 'my-data.json',
    content: Buffer.from(JSON.stringify(data, withInstants, 2)),
  };
}
