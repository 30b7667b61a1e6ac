import {
  fullName,
  monthRange,
  routes,
  type DateRange,
  type Summary,
} from '@cafeteria/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { downloadAndShare } from '../../../clients/api';
import { Button, IconButton } from '../../../components/Button';
import { DateRangeDialog } from '../../../components/calendar/DateRangeDialog';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chips';
import {
  WithChild,
  type ChildInFamily,
} from '../../../components/family/WithChild';
import { DetailRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { Loaded } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useDownload } from '../../../context/useAction';
import { useQuery } from '../../../context/useQuery';
import {
  NAMED_PERIODS,
  rangeOf,
  upTo,
  validRange,
} from '../../../data/periods';
import type { ScreenProps } from '../../../models/navigation';
import { layout } from '../../../styles/layout';
import { sameJson } from '../../../utils/sameJson';
import { useFormat } from '../../../utils/useFormat';

const styles = StyleSheet.create({ ruled: { gap: 10, paddingTop: 12 } });

function SummaryLines({
  summary,
  currency,
}: {
  summary: Summary;
  currency: string;
}): ReactNode {
  const { t } = useTranslation();
  const { money, signedMoney } = useFormat();
  return (
    <>
      <View style={[layout.divided, styles.ruled]}>
        <DetailRow
          label={t('parent.statement.opening')}
          value={money(summary.opening, currency)}
        />
        <DetailRow
          label={t('parent.figures.toppedUp')}
          value={signedMoney(summary.toppedUp, currency)}
        />
        <DetailRow
          label={t('parent.statement.spentOn', { count: summary.meals })}
          value={signedMoney(-summary.spent, currency)}
        />
        {summary.other !== 0 && (
          <DetailRow
            label={t('parent.figures.other')}
            value={signedMoney(summary.other, currency)}
          />
        )}
      </View>
      <View style={[layout.divided, styles.ruled]}>
        <DetailRow
          label={t('parent.statement.closing')}
          value={money(summary.closing, currency)}
        />
      </View>
    </>
  );
}

function ChildStatement({
  child,
  route,
  navigation,
}: ChildInFamily & ScreenProps<'Statement'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  const range = validRange(route.params) ?? rangeOf('thisMonth', child);
  const choose = (chosen: DateRange): void => navigation.setParams(chosen);
  const monthAt = (offset: number): DateRange =>
    upTo(child.today, monthRange(range.to, offset));
  const isMonth = sameJson(range, monthAt(0));

  const params = { id: child.id };
  const summary = useQuery(routes.getSummary, { params, query: range });
  const file = { params, query: { ...range, language: format.language } };
  const name = [
    t('parent.statement.fileName'),
    child.firstName,
    range.from,
    range.to,
  ].join('-');
  const pdf = useDownload(() =>
    downloadAndShare(routes.getStatementPdf, file, `${name}.pdf`),
  );
  const csv = useDownload(() =>
    downloadAndShare(routes.getStudentCsv, file, `${name}.csv`),
  );

  return (
    <Screen title={t('parent.statement.title')} queries={[summary]}>
      <View
        role="group"
        aria-label={t('parent.activity.period')}
        style={layout.wrap}
      >
        {NAMED_PERIODS.map(period => (
          <Chip
            key={period}
            label={t(`parent.periods.${period}`)}
            selected={sameJson(range, rangeOf(period, child))}
            onPress={() => choose(rangeOf(period, child))}
          />
        ))}
        <Chip
          icon="calendar"
          label={t('common.calendar.chooseDates')}
          onPress={() => setPicking(true)}
        />
      </View>
      <Card>
        <View style={layout.row}>
          <IconButton
            icon="chevron-left"
            label={t('common.calendar.previousMonth')}
            onPress={() => choose(monthAt(-1))}
          />
          <View aria-live="polite" style={layout.fill}>
            <Text variant="heading" level={2} align="center">
              {isMonth ? format.month(range.from) : format.range(range)}
            </Text>
            <Text variant="small" color="muted" align="center">
              {fullName(child)}
            </Text>
          </View>
          <IconButton
            icon="chevron-right"
            label={t('common.calendar.nextMonth')}
            disabled={monthAt(1).from > child.today}
            onPress={() => choose(monthAt(1))}
          />
        </View>
        <Loaded query={summary}>
          {data => <SummaryLines summary={data} currency={child.currency} />}
        </Loaded>
      </Card>
      <Button
        icon="file-text"
        label={t('parent.statement.pdf')}
        busy={pdf.busy}
        onPress={pdf.start}
      />
      <Button
        variant="secondary"
        icon="download"
        label={t('parent.activity.export')}
        busy={csv.busy}
        onPress={csv.start}
      />
      {picking && (
        <DateRangeDialog
          value={range}
          today={child.today}
          onChange={choose}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}

export function Statement(props: ScreenProps<'Statement'>): ReactNode {
  const { t } = useTranslation();
  const { route } = props;
  return (
    <WithChild
      studentId={route.params.studentId}
      title={t('parent.statement.title')}
    >
      {found => <ChildStatement {...found} {...props} />}
    </WithChild>
  );
}
