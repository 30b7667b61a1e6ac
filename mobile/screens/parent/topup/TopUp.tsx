import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import {
  WithChild,
  type ChildInFamily,
} from '../../../components/family/WithChild';
import { PaymentRows } from '../../../components/payments/PaymentRows';
import { Screen } from '../../../components/Screen';
import { EmptyState, LoadingState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useUnfinishedPayments } from '../../../context/useUnfinishedPayments';
import { takesTopups } from '../../../data/family';
import { resumableFor } from '../../../data/payments';
import type { ScreenProps } from '../../../models/navigation';
import type { TopupRequest } from '../../../models/payment';
import { useAppNavigation } from '../../../utils/useAppNavigation';
import { TopUpForm } from './TopUpForm';

/** Shows any payment still in progress before it offers a new one. */
function NewPayment(found: ChildInFamily): ReactNode {
  const { child, family } = found;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { ready, topups, unanswered, query } = useUnfinishedPayments();
  // Once shown the form stays, whatever a later poll brings.
  const [form, setForm] = useState<{ resumed: TopupRequest | undefined }>();
  const showForm = (): void =>
    setForm({ resumed: resumableFor(child, family, unanswered) });

  if (form) return <TopUpForm {...found} {...form} />;
  if (ready && topups.length === 0) showForm();
  return (
    <Screen title={t('topup.title')} queries={[query]}>
      {ready ? (
        <>
          <Text variant="heading" level={2}>
            {t('topup.unfinished.title')}
          </Text>
          <Text color="secondary">{t('topup.unfinished.hint')}</Text>
          <PaymentRows
            topups={topups}
            onOpen={topupId => navigation.replace('Payment', { topupId })}
          />
          <Button
            variant="secondary"
            label={t('topup.unfinished.another')}
            onPress={showForm}
          />
        </>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

function Unavailable({ child }: ChildInFamily): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('topup.title')}>
      <EmptyState
        icon="credit-card"
        tone="grey"
        title={t('topup.unavailable.title')}
        message={
          child.status === 'archived'
            ? t('topup.unavailable.archived', { name: child.firstName })
            : t('topup.unavailable.noProvider', { school: child.schoolName })
        }
        action={{ label: t('common.close'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}

export function TopUp({ route }: ScreenProps<'TopUp'>): ReactNode {
  const { t } = useTranslation();
  return (
    <WithChild studentId={route.params.studentId} title={t('topup.title')}>
      {found =>
        takesTopups(found.child) ? (
          <NewPayment key={found.child.id} {...found} />
        ) : (
          <Unavailable {...found} />
        )
      }
    </WithChild>
  );
}
