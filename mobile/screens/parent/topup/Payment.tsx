import type { Topup, Transaction } from '@cafeteria/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { BalanceCard, Card } from '../../../components/Card';
import { Fact } from '../../../components/Fact';
import { SaveButton } from '../../../components/forms/SaveButton';
import { RoundIcon } from '../../../components/icons/RoundIcon';
import { DetailRow } from '../../../components/ListRow';
import { PAYMENT_LOOKS } from '../../../components/payments/paymentLook';
import { PaymentSteps } from '../../../components/payments/PaymentSteps';
import { Screen } from '../../../components/Screen';
import { Loaded } from '../../../components/States';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { STATUS_TONES } from '../../../components/transactions/entryLook';
import { useOnline } from '../../../context/connection';
import { useWatchedPayment } from '../../../context/useWatchedPayment';
import { nextStep, requestOf, stateOf } from '../../../data/payments';
import type { ScreenProps } from '../../../models/navigation';
import { layout } from '../../../styles/layout';
import { useAnnouncement } from '../../../utils/useAnnouncement';
import { useAppNavigation } from '../../../utils/useAppNavigation';
import { useFormat } from '../../../utils/useFormat';
import { usePay } from './usePay';

const styles = StyleSheet.create({
  outcome: { gap: 10, paddingVertical: 8 },
  receipt: { marginTop: 8 },
});

function Outcome({ topup }: { topup: Topup }): ReactNode {
  const { t } = useTranslation();
  const state = stateOf(topup);
  const { icon, tone } = PAYMENT_LOOKS[state];
  const title = t(`topup.states.${state}.title`);
  const message = t(`topup.states.${state}.message`);
  useAnnouncement(`${title}. ${message}`);
  return (
    <View
      role="status"
      aria-live="polite"
      style={[layout.centered, styles.outcome]}
    >
      <RoundIcon name={icon} tone={tone} size={72} />
      <View>
        <Tag
          label={t(`topup.payment.status.${topup.status}`)}
          tone={STATUS_TONES[topup.status]}
        />
      </View>
      <Text variant="figure" level={2} align="center">
        {title}
      </Text>
      <Text color="secondary" align="center">
        {message}
      </Text>
    </View>
  );
}

function NewBalance({ share }: { share: Transaction }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const who = { name: share.studentName };
  if (share.balanceAfter === null) return null;
  return (
    <BalanceCard
      label={t('topup.payment.newBalanceOf', who)}
      amount={format.money(share.balanceAfter, share.currency)}
    >
      <Button
        compact
        variant="secondary"
        icon="file-text"
        label={t('topup.payment.receipt')}
        accessibilityLabel={t('topup.payment.receiptFor', who)}
        onPress={() =>
          navigation.navigate('Receipt', { transactionId: share.id })
        }
        style={styles.receipt}
      />
    </BalanceCard>
  );
}

function Particulars({ topup }: { topup: Topup }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { transactions: shares, currency, reference } = topup;
  const ask = (): void =>
    navigation.navigate('Support', {
      subject: `${t('topup.payment.reference')} ${reference}`,
      studentId: shares[0]?.studentId,
    });
  return (
    <>
      {shares.map(share => (
        <NewBalance key={share.id} share={share} />
      ))}
      <Card>
        {shares.map(share => (
          <DetailRow
            key={share.id}
            label={share.studentName}
            value={format.money(share.amount, currency)}
          />
        ))}
        {shares.length > 1 && (
          <DetailRow
            label={t('topup.payment.total')}
            value={format.money(topup.amount, currency)}
          />
        )}
        <View accessible>
          <Text variant="caption" color="muted">
            {t('topup.payment.reference')}
          </Text>
          <Text variant="small" selectable>
            {reference}
          </Text>
        </View>
      </Card>
      {topup.status !== 'succeeded' && (
        <Button
          variant="link"
          icon="help-circle"
          label={t('entries.receipt.ask')}
          onPress={ask}
        />
      )}
    </>
  );
}

function Actions({ topup }: { topup: Topup }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const online = useOnline();
  const pay = usePay();
  const [reopened, setReopened] = useState(false);
  const step = nextStep(topup);
  const isWaiting = topup.detail === 'awaiting_payment';

  const proceed = (): void => {
    setReopened(step === 'reopen');
    if (step === 'reopen') pay.reopen(topup);
    else pay.start(requestOf(topup));
  };

  if (!step)
    return <Button label={t('common.done')} onPress={navigation.goBack} />;
  return (
    <>
      {reopened && !isWaiting && step === 'reopen' && (
        <Fact icon="external-link" text={t('topup.payment.reopened')} />
      )}
      <SaveButton
        save={pay}
        icon={isWaiting ? 'lock' : 'rotate-cw'}
        label={t(isWaiting ? 'topup.payment.open' : 'common.retry')}
        disabled={!online}
        onPress={proceed}
      />
    </>
  );
}

export function Payment({ route }: ScreenProps<'Payment'>): ReactNode {
  const { t } = useTranslation();
  const query = useWatchedPayment(route.params.topupId);
  return (
    <Screen
      title={t('topup.payment.title')}
      queries={[query]}
      footer={query.data && <Actions topup={query.data} />}
    >
      <Loaded query={query}>
        {topup => (
          <>
            <PaymentSteps
              at={topup.status === 'succeeded' ? 'credited' : 'payment'}
            />
            <Outcome topup={topup} />
            <Particulars topup={topup} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
