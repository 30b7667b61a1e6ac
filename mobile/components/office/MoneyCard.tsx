import { anyAmount, fullName, routes, type Student } from '@cafeteria/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../../clients/api';
import { toast } from '../../utils/toast';
import { useAppNavigation } from '../../utils/useAppNavigation';
import { useFormat } from '../../utils/useFormat';
import { SectionCard } from '../Card';
import { ListRow } from '../ListRow';
import { AmountDialog } from '../staff/AmountDialog';

export function MoneyCard({
  student,
  currency,
}: {
  student: Student;
  currency: string;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const [payingOut, setPayingOut] = useState(false);
  const { id: studentId, balance, status } = student;

  const payOut = async (
    amount: number,
    idempotencyKey: string,
  ): Promise<void> => {
    await call(routes.payOut, { body: { studentId, amount }, idempotencyKey });
    toast(t('office.payout.done', { amount: format.money(amount, currency) }));
  };

  if (status === 'archived' && balance === 0 && !payingOut) return null;
  return (
    <SectionCard title={t('office.record.money')}>
      {status === 'active' && (
        <ListRow
          icon="plus"
          tone="green"
          title={t('staff.topup.title')}
          onPress={() => navigation.navigate('RecordTopup', { studentId })}
        />
      )}
      {balance > 0 && (
        <>
          <ListRow
            icon="corner-up-left"
            tone="purple"
            title={t('office.payout.title')}
            onPress={() => setPayingOut(true)}
          />
          <ListRow
            icon="repeat"
            title={t('office.move.title')}
            onPress={() => navigation.navigate('MoveBalance', { studentId })}
          />
        </>
      )}
      {payingOut && (
        <AmountDialog
          title={t('office.payout.title')}
          message={t('office.payout.message', { name: fullName(student) })}
          hint={t('office.payout.hint', {
            balance: format.money(balance, currency),
          })}
          submitLabel={t('office.payout.action')}
          currency={currency}
          rule={anyAmount}
          suggested={balance}
          send={payOut}
          onClose={() => setPayingOut(false)}
        />
      )}
    </SectionCard>
  );
}
