import { fullName } from '@cafeteria/contract';
import { loadUser } from '../accounts/users';
import type { TopupRow, TransactionRow } from '../db/schema';
import { receiptNumber } from '../ledger/entries';
import { post, type Draft } from '../ledger/post';
import { queueMail, type Template } from '../notifications/outbox';
import { present } from '../platform/errors';
import type { Services } from '../services';
import type { PayerNews } from './messages';

/** Posts entries of an online payment, and emails its payer about them. */
export async function postForPayer(
  tx: Services,
  topup: TopupRow,
  drafts: Draft[],
  message: Template<PayerNews>,
): Promise<TransactionRow[]> {
  const rows = await post(tx, drafts);
  const payer = await loadUser(tx, topup.payerId);
  if (payer.disabledAt !== null) return rows;
  const lines = drafts.map(({ account, amount }, index) => ({
    studentId: account.id,
    name: fullName(account),
    amount,
    balance: account.balance,
    receiptNumber: receiptNumber(account, present(rows[index]?.seq)),
  }));
  await queueMail(tx, {
    to: payer.email,
    about: [payer.id, ...lines.map(line => line.studentId)],
    ...message[payer.language]({
      schoolName: present(drafts[0]).account.schoolName,
      currency: topup.currency,
      reference: topup.paymentId,
      shortfall: drafts.reduce(
        (sum, draft) => sum + (draft.corrects?.shortfall ?? 0),
        0,
      ),
      lines,
    }),
  });
  return rows;
}
