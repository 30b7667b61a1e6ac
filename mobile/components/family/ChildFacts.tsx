import { shiftDays, type Child } from '@cafeteria/contract';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isLow, outlookOf } from '../../data/family';
import { useFormat } from '../../utils/useFormat';
import { Fact } from '../Fact';
import { Tag } from '../Tag';

const styles = StyleSheet.create({ facts: { gap: 6 } });

export function coversText(t: TFunction, meals: number): string {
  return meals === 0
    ? t('parent.child.coversNone')
    : t('parent.child.covers', { count: meals });
}

export function ChildTag({ child }: { child: Child }): ReactNode {
  const { t } = useTranslation();
  if (child.status === 'archived')
    return <Tag label={t('parent.child.archived')} />;
  return isLow(child) && <Tag tone="orange" label={t('parent.child.low')} />;
}

interface Props {
  child: Child;
  onBlue?: boolean;
}

function LastMeal({ child, onBlue }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { lastMeal, today, timezone } = child;
  const color = onBlue ? 'white' : undefined;
  if (!lastMeal)
    return (
      <Fact icon="coffee" color={color} text={t('parent.child.noMealYet')} />
    );
  if (lastMeal.localDate === today)
    return (
      <Fact
        icon="check-circle"
        color={color ?? 'green'}
        text={t('parent.child.ateToday', {
          time: format.time(lastMeal.servedAt, timezone),
        })}
      />
    );
  const isRecent = lastMeal.localDate > shiftDays(today, -180);
  const day = [
    isRecent && format.date(lastMeal.localDate, 'EEE'),
    format.shortDate(lastMeal.localDate, !isRecent),
  ]
    .filter(Boolean)
    .join(' ');
  return (
    <Fact
      icon="coffee"
      color={color}
      text={t('parent.child.lastMeal', { day })}
    />
  );
}

function Outlook({ child, onBlue }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const color = onBlue ? 'white' : undefined;
  if (child.status === 'archived')
    return (
      child.balance > 0 && (
        <Fact icon="info" color={color} text={t('parent.child.archivedHint')} />
      )
    );
  const { meals, runsOutOn } = outlookOf(child);
  const covers = coversText(t, meals);
  if (!runsOutOn)
    return (
      <Fact
        icon={meals === 0 ? 'alert-circle' : 'calendar'}
        color={color ?? (meals === 0 ? 'red' : undefined)}
        text={covers}
      />
    );
  const isSoon = runsOutOn < shiftDays(child.today, 180);
  const date = format.shortDate(runsOutOn, !isSoon);
  return (
    <Fact
      icon="calendar"
      color={color}
      text={t('parent.child.runsOut', { covers, date })}
    />
  );
}

/** Did they eat today, and how long will the money last. */
export function ChildFacts(props: Props): ReactNode {
  return (
    <View style={styles.facts}>
      <LastMeal {...props} />
      <Outlook {...props} />
    </View>
  );
}
