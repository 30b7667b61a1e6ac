import { sumOf } from '@cafeteria/contract';
import type { PaymentReturnRow, TopupRow, TransactionRow } from '../db/schema';
import { lockAccount, lockAccounts } from '../ledger/accounts';
import { loadEntry } from '../ledger/entries';
import { post, reversalOf, type Draft } from '../ledger/post';
import { present } from '../platform/errors';
import { newId } from '../platform/random';
import type { Services } from '../services';
import { closeIssue, issueOf, raiseIssue } from './issues';
import { takenBackMessage } from './messages';
import { postForPayer } from './postForPayer';
import type {
  DisputeState,
  PaymentState,
  RefundState,
} from './provider/provider';
import { shareFacts, sharesOf } from './records';

export function returnsOf(
  { db }: Services,
  topup: TopupRow,
): Promise<PaymentReturnRow[]> {
  return db
    .selectFrom('paymentReturns')
    .selectAll()
    .where('topupId', '=', topup.id)
    .execute();
}

/** What a child was credited, less what has gone or is going back. */
export function unreturned(
  share: TransactionRow,
  returns: PaymentReturnRow[],
): number {
  const gone = returns.filter(
    each => each.studentId === share.studentId && each.status !== 'failed',
  );
  return Math.max(0, share.amount - sumOf(gone));
}

/**
 * Splits money that the provider has already given back. Balances pay first, in
 * order, each up to its cap. The rest is owed, likewise, and by the first child
 * beyond all caps.
 */
export function splitDebt(
  amount: number,
  children: { cap: number; balance: number }[],
): { taken: number; shortfall: number }[] {
  let rest = amount;
  const draw = (most: number): number => {
    const drawn = Math.min(rest, most);
    rest -= drawn;
    return drawn;
  };
  return children
    .map(({ cap, balance }) => ({ cap, taken: draw(Math.min(cap, balance)) }))
    .map(({ cap, taken }) => ({ taken, shortfall: draw(cap - taken) }))
    .map(({ taken, shortfall }) => ({
      taken,
      shortfall: shortfall + draw(rest),
    }));
}

/** Mirrors a refund or chargeback, once for each id of the provider's. */
async function takeBack(
  tx: Services,
  topup: TopupRow,
  type: 'refund' | 'chargeback',
  { id: providerId, amount }: { id: string; amount: number },
): Promise<void> {
  const returns = await returnsOf(tx, topup);
  if (amount <= 0 || returns.some(each => each.providerId === providerId))
    return;
  const shares = await sharesOf(tx, topup);
  const accounts = await lockAccounts(
    tx,
    shares.map(share => share.studentId),
  );
  const children = shares.map(share => {
    const account = present(accounts.get(share.studentId));
    return {
      share,
      account,
      cap: unreturned(share, returns),
      balance: account.balance,
    };
  });
  const debts = splitDebt(amount, children)
    .map((debt, index) => ({
      ...debt,
      ...present(children[index]),
      owed: debt.taken + debt.shortfall,
    }))
    .filter(debt => debt.owed > 0);
  const rows = await postForPayer(
    tx,
    topup,
    debts.map(({ account, share, taken, shortfall, owed }): Draft => ({
      ...shareFacts(topup),
      account,
      type,
      actorId: null,
      amount: 0 - taken,
      corrects: {
        original: share,
        shortfall,
        inFull:
          type === 'chargeback' &&
          owed >= share.amount &&
          share.status !== 'reversed',
      },
    })),
    takenBackMessage,
  );
  await tx.db
    .insertInto('paymentReturns')
    .values(
      rows.map((row, index) => ({
        id: newId(),
        topupId: topup.id,
        studentId: row.studentId,
        providerId,
        amount: present(debts[index]).owed,
        status: 'succeeded' as const,
        transactionId: row.id,
        createdAt: row.createdAt,
      })),
    )
    .execute();
}

/** Applies the provider's word on a refund. The caller holds the top-up's lock. */
export async function applyRefund(
  tx: Services,
  topup: TopupRow,
  refund: RefundState,
): Promise<void> {
  const ours = (await returnsOf(tx, topup)).find(
    each => each.providerId === refund.id,
  );
  const { status } = refund;
  if (!ours) {
    if (status === 'succeeded') await takeBack(tx, topup, 'refund', refund);
    return;
  }
  if (status === 'pending' || status === ours.status) return;
  const issue = issueOf(topup, 'refund_unconfirmed', refund);
  if (status === 'review' || ours.status !== 'pending') {
    await raiseIssue(tx, issue);
    return;
  }
  await tx.db
    .updateTable('paymentReturns')
    .set({ status, dueAt: null })
    .where('id', '=', ours.id)
    .execute();
  await closeIssue(tx, issue);
  if (status === 'failed') {
    const account = await lockAccount(tx, topup.schoolId, ours.studentId);
    await post(tx, [
      reversalOf(account, await loadEntry(tx, ours.transactionId)),
    ]);
  }
}

async function applyDispute(
  tx: Services,
  topup: TopupRow,
  dispute: DisputeState,
): Promise<void> {
  const open = issueOf(topup, 'dispute_open', dispute);
  await (dispute.status === 'open' ? raiseIssue : closeIssue)(tx, open);
  if (dispute.status === 'lost')
    await takeBack(tx, topup, 'chargeback', dispute);
  const wasLost = (await returnsOf(tx, topup)).some(
    each => each.providerId === dispute.id,
  );
  if (dispute.status === 'expired' || (dispute.status === 'won' && wasLost))
    await raiseIssue(tx, issueOf(topup, 'dispute_review', dispute));
}

/** Brings a credited top-up in line with whatever has gone back at the provider. */
export async function applyReturns(
  tx: Services,
  topup: TopupRow,
  state: PaymentState,
): Promise<void> {
  for (const refund of state.refunds) await applyRefund(tx, topup, refund);
  for (const dispute of state.disputes) await applyDispute(tx, topup, dispute);
  if (state.stage === 'voided') {
    const gone = (await returnsOf(tx, topup)).filter(
      each => each.status === 'succeeded',
    );
    await takeBack(tx, topup, 'chargeback', {
      id: topup.paymentId,
      amount: topup.amount - sumOf(gone),
    });
  }
}
