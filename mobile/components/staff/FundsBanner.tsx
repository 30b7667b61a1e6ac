import { errorText } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../context/connection';
import { useAppNavigation } from '../../utils/useAppNavigation';
import { useFormat } from '../../utils/useFormat';
import { Banner } from '../Banner';
import { Button } from '../Button';

interface Props {
  studentId: string;
  missing: number;
  currency: string;
}

/** A balance that does not cover a meal, and the way to mend it. */
export function FundsBanner({
  studentId,
  missing,
  currency,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const online = useOnline();
  return (
    <>
      <Banner
        kind="error"
        title={errorText('insufficient_funds', format.language)}
        message={t('staff.confirm.missing', {
          amount: format.money(missing, currency),
        })}
      />
      <Button
        icon="plus"
        label={t('staff.topup.title')}
        disabled={!online}
        onPress={() => navigation.navigate('RecordTopup', { studentId })}
      />
    </>
  );
}
