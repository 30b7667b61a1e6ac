import {
  formatDecimal,
  fullName,
  mealsCovered,
  routes,
  TOPUP_MAX,
  TOPUP_MIN,
  type Child,
} from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/Button';
import { BalanceCard, Card } from '../../../components/Card';
import { Chips } from '../../../components/Chips';
import { coversText } from '../../../components/family/ChildFacts';
import { AmountField } from '../../../components/forms/TextField';
import { Text } from '../../../components/Text';
import { useQuery } from '../../../context/useQuery';
import { lastAmountIn, USUAL_AMOUNTS } from '../../../data/payments';
import { typedTopup, type TopupFields } from '../../../data/topupForm';
import type { TopupRequest } from '../../../models/payment';
import { layout } from '../../../styles/layout';
import { typeScale } from '../../../styles/type';
import { useFormat } from '../../../utils/useFormat';

/** Enough to see past a few failed attempts. */
const TOPUPS_LOOKED_AT = 10;

const styles = StyleSheet.create({ amount: typeScale.figure });

interface Props {
  child: Child;
  control: Control<TopupFields, unknown, TopupRequest>;
  name: 'amount' | `siblings.${number}.amount`;
  onChoose: (typed: string) => void;
  onSubmit: () => void;
  onRemove?: () => void;
}

/** One child's part of a payment. */
export function ShareCard({
  child,
  control,
  name,
  onChoose,
  onSubmit,
  onRemove,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const typed = useWatch({ control, name });
  const ownTopups = useQuery(
    routes.listStudentTransactions,
    {
      params: { id: child.id },
      query: { paidByMe: true, limit: TOPUPS_LOOKED_AT },
    },
    { pollMs: false },
  );
  const money = (amount: number): string =>
    format.money(amount, child.currency);
  const amount = typedTopup.safeParse(typed).data;
  const balance = child.balance + (amount ?? 0);
  const last = lastAmountIn(ownTopups.data?.items ?? []);
  const options = [
    ...USUAL_AMOUNTS.map(value => ({ value, label: money(value) })),
    ...(last
      ? [{ value: last, label: t('topup.lastAmount', { amount: money(last) }) }]
      : []),
  ];
  const who = { name: child.firstName };

  return (
    <Card role="group" aria-label={fullName(child)}>
      <View style={layout.row}>
        <Avatar name={fullName(child)} />
        <View style={layout.fill}>
          <Text variant="strong" level={2}>
            {fullName(child)}
          </Text>
          <Text variant="small" color="muted">
            {t('entries.balanceAfter', { amount: money(child.balance) })}
          </Text>
        </View>
        {onRemove && (
          <IconButton
            icon="x"
            label={t('topup.removeSibling', who)}
            onPress={onRemove}
          />
        )}
      </View>
      <Chips
        stretch
        label={t('topup.amountsFor', who)}
        options={options}
        value={amount}
        onChange={value => onChoose(formatDecimal(value, format.language))}
      />
      <AmountField
        control={control}
        name={name}
        currency={child.currency}
        label={t('topup.amountFor', who)}
        hint={t('topup.limits', {
          min: money(TOPUP_MIN),
          max: money(TOPUP_MAX),
        })}
        onSubmitEditing={onSubmit}
        style={styles.amount}
      />
      <View aria-live="polite">
        <BalanceCard
          label={t(amount ? 'topup.newBalance' : 'common.balance')}
          amount={money(balance)}
          caption={coversText(t, mealsCovered(balance, child.mealPrice))}
        />
      </View>
    </Card>
  );
}
