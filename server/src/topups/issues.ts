import type { PaymentIssueRow, TopupRow } from '../db/schema';
import { mailAdmins } from '../notifications/admins';
import { Refusal } from '../platform/errors';
import { newId } from '../platform/random';
import type { Services } from '../services';
import { issueMessage } from './messages';
import { isShare } from './records';

type Issue = Omit<PaymentIssueRow, 'id' | 'createdAt' | 'resolvedAt'>;

export function issueOf(
  topup: TopupRow,
  kind: Issue['kind'],
  { id, amount } = { id: topup.paymentId, amount: topup.amount },
): Issue {
  const { schoolId, currency } = topup;
  return { schoolId, kind, reference: id, topupId: topup.id, amount, currency };
}

/** Lists a matter for the admins and emails them, once however often it is seen. */
export async function raiseIssue(tx: Services, issue: Issue): Promise<void> {
  const raised = await tx.db
    .insertInto('paymentIssues')
    .values({ id: newId(), createdAt: tx.clock.now(), ...issue })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (raised)
    await mailAdmins(tx, issue.schoolId, issueMessage, {
      ...issue,
      url: tx.site.publicUrl,
    });
}

/** Forgets a matter that ended by itself, so that it is raised afresh if it comes back. */
export async function closeIssue(
  tx: Services,
  { schoolId, reference, kind }: Issue,
): Promise<void> {
  await tx.db
    .deleteFrom('paymentIssues')
    .where('schoolId', '=', schoolId)
    .where('reference', '=', reference)
    .where('kind', '=', kind)
    .where('resolvedAt', 'is', null)
    .execute();
}

/** The bank may yet take this money back, so it must not leave another way. */
export async function refuseIfDisputed(
  { db }: Services,
  student: { id: string; schoolId: string },
): Promise<void> {
  const dispute = await db
    .selectFrom('paymentIssues')
    .innerJoin('transactions', 'transactions.topupId', 'paymentIssues.topupId')
    .select('paymentIssues.id')
    .where('paymentIssues.schoolId', '=', student.schoolId)
    .where('kind', '=', 'dispute_open')
    .where('resolvedAt', 'is', null)
    .where(isShare)
    .where('studentId', '=', student.id)
    .executeTakeFirst();
  if (dispute) throw new Refusal('dispute_open');
}
