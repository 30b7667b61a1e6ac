import { formatMoney } from '@cafeteria/contract';
import { toBit } from '../db/schema';
import { queueAlerts } from '../notifications/alerts';
import type { Template } from '../notifications/outbox';
import type { Services } from '../services';
import type { Account } from './accounts';

const lowBalance: Template<Account> = {
  en: ({ firstName, balance, currency }) => ({
    subject: `Low balance for ${firstName}`,
    text: `${firstName} has ${formatMoney(balance, currency, 'en')} left on the cafeteria account. Top up to keep meals coming.`,
  }),
  fr: ({ firstName, balance, currency }) => ({
    subject: `Solde faible pour ${firstName}`,
    text: `Il reste ${formatMoney(balance, currency, 'fr')} sur le compte de cantine de ${firstName}. Pensez à le recharger.`,
  }),
};

/** Notes a move from `before` to the present balance, and says if it earns an alert. */
export function trackThreshold(account: Account, before: number): boolean {
  const { balance, lowThreshold } = account;
  const wasAlerted =
    account.isAlerted === 1 && Math.max(before, balance) <= lowThreshold;
  const alerts =
    !wasAlerted &&
    account.status === 'active' &&
    before >= lowThreshold &&
    balance < lowThreshold;
  Object.assign(account, { isAlerted: toBit(wasAlerted || alerts) });
  return alerts;
}

export async function queueLowBalanceAlerts(
  tx: Services,
  accounts: Account[],
): Promise<void> {
  if (accounts.length === 0) return;
  const guardians = await tx.db
    .selectFrom('guardianLinks')
    .innerJoin('users', 'users.id', 'parentId')
    .select(['users.id', 'email', 'language', 'guardianLinks.studentId'])
    .where(
      'guardianLinks.studentId',
      'in',
      accounts.map(account => account.id),
    )
    .where('disabledAt', 'is', null)
    .where('notificationsEnabled', '=', 1)
    .execute();
  await queueAlerts(
    tx,
    accounts.flatMap(account =>
      guardians
        .filter(guardian => guardian.studentId === account.id)
        .map(recipient => ({
          recipient,
          kind: 'low_balance' as const,
          studentId: account.id,
          ...lowBalance[recipient.language](account),
        })),
    ),
  );
}
