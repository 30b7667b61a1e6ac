import { transactionTitle, type Transaction } from '@cafeteria/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { useAppNavigation } from '../../utils/useAppNavigation';
import { useFormat } from '../../utils/useFormat';
import { RowFrame } from '../ListRow';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { EntryAmount, EntryIcon, STATUS_TONES } from './entryLook';

const styles = StyleSheet.create({ lines: { flex: 1, gap: 2 } });

/** The status and what explains it. An ordinary entry has neither. */
function Remarks({ entry }: { entry: Transaction }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { type, status, detail, mealDate, pspReference, shortfall } = entry;
  const notes = [
    status === 'pending' &&
      entry.paidByMe &&
      detail &&
      t(`topup.states.${detail}.title`),
    status === 'failed' &&
      t(
        detail === 'declined' && entry.paidByMe
          ? 'entries.declined'
          : 'entries.notCredited',
      ),
    status === 'failed' &&
      pspReference &&
      t('entries.reference', { reference: pspReference }),
    entry.originalId && t('entries.corrects'),
    type === 'meal' &&
      mealDate &&
      mealDate !== entry.listedOn &&
      t('entries.recordedLate', { date: format.shortDate(mealDate) }),
  ].filter(note => typeof note === 'string');
  if (status === 'succeeded' && shortfall === 0 && notes.length === 0)
    return null;

  return (
    <View style={[layout.wrap, { rowGap: 2 }]}>
      {status !== 'succeeded' && (
        <Tag label={format.labels.status[status]} tone={STATUS_TONES[status]} />
      )}
      {shortfall > 0 && (
        <Tag
          tone="red"
          label={t('entries.shortfall', {
            amount: format.money(shortfall, entry.currency),
          })}
        />
      )}
      {notes.map(note => (
        <Text key={note} variant="caption" color="secondary">
          {note}
        </Text>
      ))}
    </View>
  );
}

interface Props {
  transaction: Transaction;
  showStudent?: boolean;
  /** For a row that stands under no day heading. */
  showDate?: boolean;
  first?: boolean;
}

/** Any entry of the ledger. A tap opens its receipt. */
export const TransactionRow = memo(
  ({
    transaction,
    showStudent = false,
    showDate = false,
    first,
  }: Props): ReactNode => {
    const { t } = useTranslation();
    const format = useFormat();
    const navigation = useAppNavigation();
    const { type, method, currency, balanceAfter, listedOn } = transaction;
    const when = [
      showDate && format.date(listedOn, 'd MMM'),
      format.time(transaction.listedAt, transaction.timezone),
    ]
      .filter(Boolean)
      .join(', ');
    const how =
      method === 'balance'
        ? type === 'meal' && !showDate && t('entries.fromBalance')
        : format.labels.method[method];

    return (
      <RowFrame
        testID="transaction-row"
        first={first}
        onPress={() =>
          navigation.navigate('Receipt', { transactionId: transaction.id })
        }
      >
        <EntryIcon entry={transaction} />
        <View style={styles.lines}>
          <View style={layout.spread}>
            <Text variant="strong">
              {transactionTitle(transaction, format.language)}
            </Text>
            <View style={layout.atEnd}>
              <EntryAmount entry={transaction} />
            </View>
          </View>
          {showStudent && (
            <Text variant="small" color="secondary">
              {transaction.studentName}
            </Text>
          )}
          <View style={layout.spread}>
            <Text variant="caption" color="muted">
              {how ? `${when} · ${how}` : when}
            </Text>
            {balanceAfter !== null && (
              <Text variant="caption" color="muted" style={layout.atEnd}>
                {t('entries.balanceAfter', {
                  amount: format.money(balanceAfter, currency),
                })}
              </Text>
            )}
          </View>
          <Remarks entry={transaction} />
        </View>
      </RowFrame>
    );
  },
);
