import { anyAmount, routes, type Transaction } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../../clients/api';
import { toast } from '../../utils/toast';
import { useFormat } from '../../utils/useFormat';
import { AmountDialog } from './AmountDialog';

const TOAST_KINDS = {
  succeeded: 'success',
  pending: 'info',
  failed: 'error',
} as const;

interface Props {
  /** One child's part of an online payment. */
  transaction: Transaction;
  topupId: string;
  balance: number;
  onClose: () => void;
}

export function RefundDialog({
  transaction: { studentId, studentName, currency, amount: paid },
  topupId,
  balance,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  const refund = async (
    amount: number,
    idempotencyKey: string,
  ): Promise<void> => {
    const { status } = await call(routes.refundTopup, {
      params: { id: topupId },
      body: { studentId, amount },
      idempotencyKey,
    });
    toast(
      t(`staff.refund.${status}`, { amount: format.money(amount, currency) }),
      { kind: TOAST_KINDS[status] },
    );
  };

  return (
    <AmountDialog
      title={t('staff.refund.title')}
      message={t('staff.refund.message', { name: studentName })}
      hint={t('staff.refund.hint', {
        paid: format.money(paid, currency),
        balance: format.money(balance, currency),
      })}
      submitLabel={t('staff.refund.action')}
      currency={currency}
      rule={anyAmount}
      suggested={Math.min(paid, balance)}
      send={refund}
      onClose={onClose}
    />
  );
}
