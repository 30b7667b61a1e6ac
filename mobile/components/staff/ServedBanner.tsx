import type { Transaction } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../utils/useFormat';
import { Banner } from '../Banner';

export function ServedBanner({
  meal,
  onUndo,
}: {
  meal: Transaction;
  onUndo: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Banner
      kind="success"
      title={t('staff.scan.served', { name: meal.studentName })}
      message={t('staff.scan.charged', {
        amount: format.money(-meal.amount, meal.currency),
        balance: format.money(meal.balanceAfter ?? 0, meal.currency),
      })}
      action={{ label: t('staff.undo.open'), onPress: onUndo }}
    />
  );
}
