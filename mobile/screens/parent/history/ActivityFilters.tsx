import type { Child } from '@cafeteria/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { Button } from '../../../components/Button';
import { DateRangeDialog } from '../../../components/calendar/DateRangeDialog';
import { Chip } from '../../../components/Chips';
import { SearchField } from '../../../components/forms/SearchField';
import { MenuChip } from '../../../components/MenuChip';
import {
  ENTRY_KINDS,
  SEARCH_MAX,
  type ActivityFilter,
} from '../../../data/activityFilter';
import { shortName } from '../../../data/family';
import { NAMED_PERIODS } from '../../../data/periods';
import type { ActivityParams } from '../../../models/parentParams';
import { layout } from '../../../styles/layout';
import { useFormat } from '../../../utils/useFormat';

const TYPING_PAUSE_MS = 300;

type Change = (params: ActivityParams) => void;

export function ActivitySearch({
  applied = '',
  onChange,
}: {
  applied: string | undefined;
  onChange: Change;
}): ReactNode {
  const { t } = useTranslation();
  // Only what is typed and not yet applied, so that a change from elsewhere shows.
  const [draft, setDraft] = useState<string>();
  const apply = useDebouncedCallback((text: string) => {
    onChange({ q: text === '' ? undefined : text });
    setDraft(undefined);
  }, TYPING_PAUSE_MS);
  return (
    <SearchField
      label={t('parent.activity.search')}
      maxLength={SEARCH_MAX}
      value={draft ?? applied}
      onChangeText={text => {
        setDraft(text);
        apply(text);
      }}
    />
  );
}

interface Props {
  filter: ActivityFilter;
  family: Child[];
  onChange: Change;
  onClear?: () => void;
}

function PeriodChip({
  filter,
  onChange,
}: Pick<Props, 'filter' | 'onChange'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  const { period, range, calendar } = filter;
  return (
    <>
      <MenuChip<string | undefined>
        label={t('parent.activity.period')}
        chosenLabel={
          period ? t(`parent.periods.${period}`) : range && format.range(range)
        }
        options={[
          { value: undefined, label: t('parent.activity.allTime') },
          ...NAMED_PERIODS.map(value => ({
            value,
            label: t(`parent.periods.${value}`),
          })),
          { value: 'dates', label: t('common.calendar.chooseDates') },
        ]}
        value={period ?? (range && 'dates')}
        onChange={value =>
          value === 'dates'
            ? setPicking(true)
            : onChange({ period: value, from: undefined, to: undefined })
        }
      />
      {picking && calendar && (
        <DateRangeDialog
          value={range}
          today={calendar.today}
          onChange={dates => onChange({ ...dates, period: undefined })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

export function ActivityFilters({
  filter,
  family,
  onChange,
  onClear,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { child, kind, query } = filter;
  return (
    <View
      role="group"
      aria-label={t('parent.activity.filters')}
      style={layout.wrap}
    >
      {family.length > 1 && (
        <MenuChip
          label={t('parent.activity.child')}
          chosenLabel={child && shortName(child, family)}
          options={[
            { value: undefined, label: t('parent.activity.allChildren') },
            ...family.map(each => ({
              value: each.id,
              label: shortName(each, family),
            })),
          ]}
          value={child?.id}
          onChange={studentId => onChange({ studentId })}
        />
      )}
      <MenuChip
        label={t('parent.activity.kind')}
        chosenLabel={kind && t(`parent.activity.kinds.${kind}`)}
        options={[
          { value: undefined, label: t('parent.activity.allKinds') },
          ...ENTRY_KINDS.map(value => ({
            value,
            label: t(`parent.activity.kinds.${value}`),
          })),
        ]}
        value={kind}
        onChange={value => onChange({ kind: value })}
      />
      <PeriodChip filter={filter} onChange={onChange} />
      <Chip
        label={t('parent.activity.paidByMe')}
        selected={Boolean(query.paidByMe)}
        onPress={() => onChange({ paidBy: query.paidByMe ? undefined : 'me' })}
      />
      {onClear && (
        <Button
          variant="link"
          label={t('parent.activity.clear')}
          onPress={onClear}
        />
      )}
    </View>
  );
}
