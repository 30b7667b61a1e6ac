import { transactionTitle, type TransactionDetail } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { useFormat } from '../../utils/useFormat';
import { Card } from '../Card';
import { DetailRow } from '../ListRow';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { EntryAmount, EntryIcon, STATUS_TONES } from './entryLook';

const styles = StyleSheet.create({
  head: { gap: 6, paddingVertical: 8 },
  lines: { gap: 10, paddingTop: 14 },
});

export function ReceiptCard({
  detail,
}: {
  detail: TransactionDetail;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { transaction: entry, className, schoolName, paidBy } = detail;
  const { mealDate, listedOn, balanceAfter } = entry;
  const lines: [label: string, value: string | false | null][] = [
    [
      t('entries.receipt.student'),
      [entry.studentName, className].filter(Boolean).join(', '),
    ],
    [t('entries.receipt.school'), schoolName],
    [
      t('entries.receipt.date'),
      `${format.date(listedOn)}, ${format.time(entry.listedAt, entry.timezone)}`,
    ],
    [
      t('entries.receipt.mealDate'),
      mealDate !== null && mealDate !== listedOn && format.date(mealDate),
    ],
    [t('entries.receipt.method'), format.labels.method[entry.method]],
    [t('entries.receipt.paidBy'), paidBy],
    [t('entries.receipt.reason'), entry.reason],
    [
      t('entries.receipt.balanceAfter'),
      balanceAfter !== null && format.money(balanceAfter, entry.currency),
    ],
    [t('entries.receipt.number'), entry.receiptNumber],
    [t('topup.payment.reference'), entry.pspReference],
  ];

  return (
    <Card>
      <View style={[layout.centered, styles.head]}>
        <EntryIcon entry={entry} size={56} />
        <Text variant="heading" level={2} align="center">
          {transactionTitle(entry, format.language)}
        </Text>
        <EntryAmount entry={entry} variant="balance" />
        <View>
          <Tag
            label={format.labels.status[entry.status]}
            tone={STATUS_TONES[entry.status]}
          />
        </View>
      </View>
      <View style={[layout.divided, styles.lines]}>
        {lines.map(([label, value]) =>
          value ? <DetailRow key={label} label={label} value={value} /> : null,
        )}
      </View>
    </Card>
  );
}
