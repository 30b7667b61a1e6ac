import type { Topup } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { stateOf } from '../../data/payments';
import { useFormat } from '../../utils/useFormat';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { PAYMENT_LOOKS } from './paymentLook';

interface Props {
  topups: Topup[];
  onOpen: (topupId: string) => void;
}

export function PaymentRows({ topups, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (topups.length === 0) return null;
  return (
    <Card flush>
      {topups.map((topup, index) => (
        <ListRow
          key={topup.id}
          first={index === 0}
          {...PAYMENT_LOOKS[stateOf(topup)]}
          title={t(`topup.states.${stateOf(topup)}.title`)}
          subtitle={t('topup.unfinished.summary', {
            amount: format.money(topup.amount, topup.currency),
            names: topup.transactions
              .map(share => share.studentName)
              .join(', '),
          })}
          onPress={() => onOpen(topup.id)}
        />
      ))}
    </Card>
  );
}
