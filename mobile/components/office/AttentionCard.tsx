import { localDateAt, routes, type AttentionItem } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { call } from '../../clients/api';
import { layout } from '../../styles/layout';
import { useAppNavigation } from '../../utils/useAppNavigation';
import { useFormat } from '../../utils/useFormat';
import { Card } from '../Card';
import { Chip } from '../Chips';
import { Text } from '../Text';
import { ActionButton } from './actions';

export function AttentionCard({
  item,
  timezone,
}: {
  item: AttentionItem;
  timezone: string;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { id, kind, reference, transactionId } = item;
  const endsPayment = kind === 'mismatch';
  return (
    <Card>
      <View>
        <View style={layout.spread}>
          <Text variant="heading" level={2}>
            {t(`office.attention.kinds.${kind}.title`)}
          </Text>
          <Text variant="heading">
            {format.money(item.amount, item.currency)}
          </Text>
        </View>
        <Text variant="caption" color="muted">
          {t('office.attention.since', {
            date: format.date(localDateAt(item.since, timezone)),
          })}
        </Text>
        {reference ? (
          <Text selectable variant="caption" color="muted">
            {t('office.attention.reference', { reference })}
          </Text>
        ) : null}
      </View>
      <Text variant="small" color="secondary">
        {t(`office.attention.kinds.${kind}.happened`)}
      </Text>
      <View>
        <Text variant="label">{t('office.attention.todo')}</Text>
        <Text variant="small" color="secondary">
          {t(`office.attention.kinds.${kind}.todo`)}
        </Text>
      </View>
      <View style={layout.wrap}>
        {item.students.map(({ id: studentId, name }) => (
          <Chip
            key={studentId}
            icon="user"
            label={name}
            onPress={() => navigation.navigate('StudentRecord', { studentId })}
          />
        ))}
        {transactionId ? (
          <Chip
            icon="file-text"
            label={t('office.attention.openEntry')}
            onPress={() => navigation.navigate('Receipt', { transactionId })}
          />
        ) : null}
      </View>
      {item.resolvable && (
        <ActionButton
          compact
          variant="secondary"
          icon="check"
          label={t('office.attention.resolve')}
          action={{
            question: {
              title: t('office.attention.resolveTitle'),
              message: t(
                endsPayment
                  ? 'office.attention.resolveMismatch'
                  : 'office.attention.resolveMessage',
              ),
              confirmLabel: t('office.attention.resolve'),
              destructive: endsPayment,
            },
            perform: () => call(routes.resolveAttention, { params: { id } }),
            done: t('office.attention.resolved'),
          }}
        />
      )}
    </Card>
  );
}
