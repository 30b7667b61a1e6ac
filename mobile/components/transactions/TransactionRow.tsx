import {
  transactionTitle,
  type Transaction,
  type TransactionStatus,
  type TransactionType,
} from '@cafeteria/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TextColor, Tone } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { useAppNavigation } from '../../utils/useAppNavigation';
import { useFormat } from '../../utils/useFormat';
import type { IconName } from '../icons/Icon';
import { RoundIcon } from '../icons/RoundIcon';
import { RowFrame } from '../ListRow';
import { Tag } from '../Tag';
import { Text } from '../Text';

const ICONS: Record<TransactionType, { name: IconName; tone: Tone }> = {
  meal: { name: 'coffee', tone: 'orange' },
  topup_online: { name: 'credit-card', tone: 'green' },
  topup_counter: { name: 'plus', tone: 'green' },
  refund: { name: 'corner-up-left', tone: 'purple' },
  reversal: { name: 'rotate-ccw', tone: 'purple' },
  chargeback: { name: 'alert-triangle', tone: 'red' },
  transfer: { name: 'repeat', tone: 'blue' },
  opening_balance: { name: 'flag', tone: 'blue' },
};

export const STATUS_TONES: Record<TransactionStatus, Tone> = {
  pending: 'orange',
  succeeded: 'green',
  failed: 'red',
  reversed: 'grey',
};

const styles = StyleSheet.create({
  lines: { flex: 1, gap: 2 },
  void: { textDecorationLine: 'line-through' },
});

function amountColor({ seq, amount }: Transaction): TextColor {
  if (seq === null) return 'muted';
  return amount > 0 ? 'green' : 'primary';
}

interface Props {
  transaction: Transaction;
  showStudent?: boolean;
  /** For a row that stands under no day heading. */
  showDate?: boolean;
  first?: boolean;
}

/** Any entry of the ledger. A tap opens its receipt. */
export const TransactionRow = memo(function TransactionRow({
  transaction,
  showStudent = false,
  showDate = false,
  first,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { type, status, currency, balanceAfter, mealDate, listedOn } =
    transaction;
  const when = [
    showDate && format.date(listedOn, 'd MMM'),
    format.time(transaction.listedAt, transaction.timezone),
  ]
    .filter(Boolean)
    .join(', ');
  const note =
    (status === 'failed' && t('entries.notCredited')) ||
    (type === 'reversal' && t('entries.corrects')) ||
    (type === 'meal' &&
      mealDate &&
      mealDate !== listedOn &&
      t('entries.recordedLate', { date: format.date(mealDate, 'd MMM') }));

  return (
    <RowFrame
      first={first}
      onPress={() =>
        navigation.navigate('Receipt', { transactionId: transaction.id })
      }
    >
      <RoundIcon
        {...ICONS[type]}
        {...(status === 'failed' && { tone: 'grey' })}
      />
      <View style={styles.lines}>
        <View style={layout.spread}>
          <Text variant="strong">
            {transactionTitle(transaction, format.language)}
          </Text>
          <Text
            variant="strong"
            color={amountColor(transaction)}
            style={status === 'failed' && styles.void}
          >
            {format.signedMoney(transaction.amount, currency)}
          </Text>
        </View>
        {showStudent && (
          <Text variant="small" color="secondary">
            {transaction.studentName}
          </Text>
        )}
        <View style={layout.spread}>
          <Text variant="caption" color="muted">
            {transaction.method === 'balance'
              ? when
              : `${when} · ${format.labels.method[transaction.method]}`}
          </Text>
          {balanceAfter !== null && (
            <Text variant="caption" color="muted">
              {t('entries.balanceAfter', {
                amount: format.money(balanceAfter, currency),
              })}
            </Text>
          )}
        </View>
        {(status !== 'succeeded' || Boolean(note)) && (
          <View style={layout.wrap}>
            {status !== 'succeeded' && (
              <Tag
                label={format.labels.status[status]}
                tone={STATUS_TONES[status]}
              />
            )}
            {note ? (
              <Text variant="caption" color="secondary">
                {note}
              </Text>
            ) : null}
          </View>
        )}
      </View>
    </RowFrame>
  );
});
