import { routes } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { downloadAndShare } from '../../../clients/api';
import { Button } from '../../../components/Button';
import { NoChildren } from '../../../components/family/NoChildren';
import { Screen } from '../../../components/Screen';
import { EmptyState, Loaded } from '../../../components/States';
import { TransactionList } from '../../../components/transactions/TransactionList';
import { useDownload } from '../../../context/useAction';
import { usePagedQuery } from '../../../context/usePagedQuery';
import { useQuery } from '../../../context/useQuery';
import { readFilter } from '../../../data/activityFilter';
import type { ScreenProps } from '../../../models/navigation';
import type { ActivityParams } from '../../../models/parentParams';
import { layout } from '../../../styles/layout';
import { useFormat } from '../../../utils/useFormat';
import { ActivityFilters, ActivitySearch } from './ActivityFilters';
import { ActivityTotals } from './ActivityTotals';

export function Activity({
  route,
  navigation,
}: ScreenProps<'Activity'>): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const familyQuery = useQuery(routes.listChildren);
  const family = familyQuery.data?.items ?? [];
  const filter = readFilter(route.params ?? {}, family);
  const { query, narrowed } = filter;
  const input = family.length > 0 ? { query } : null;
  const list = usePagedQuery(routes.listActivity, input, {
    keepPrevious: true,
  });
  const totals = useQuery(routes.getActivityTotals, input, {
    keepPrevious: true,
  });
  const csv = useDownload(() =>
    downloadAndShare(
      routes.getActivityCsv,
      { query: { ...query, language } },
      `${t('parent.activity.fileName')}.csv`,
    ),
  );
  const change = (params: ActivityParams): void => navigation.setParams(params);
  const clear = {
    label: t('parent.activity.clear'),
    onPress: () => navigation.replaceParams({}),
  };
  const title = t('parent.tabs.activity');

  if (family.length === 0)
    return (
      <Screen title={title} queries={[familyQuery]}>
        <Loaded query={familyQuery}>{() => <NoChildren />}</Loaded>
      </Screen>
    );

  const header = (
    <>
      <View style={layout.tightStack}>
        <ActivitySearch applied={route.params?.q} onChange={change} />
        <ActivityFilters
          filter={filter}
          family={family}
          onChange={change}
          onClear={
            list.items.length > 0 && narrowed ? clear.onPress : undefined
          }
        />
      </View>
      <ActivityTotals totals={totals.data?.items ?? []} range={filter.range} />
    </>
  );
  const empty = narrowed ? (
    <EmptyState
      icon="search"
      tone="grey"
      title={t('parent.activity.noMatch')}
      message={t(
        query.paidByMe
          ? 'parent.activity.paidByMeHint'
          : 'parent.activity.noMatchHint',
      )}
      action={clear}
    />
  ) : (
    <EmptyState
      title={t('parent.child.noEntries')}
      message={t('parent.child.noEntriesHint')}
    />
  );

  return (
    <Screen
      title={title}
      scroll={false}
      queries={[list, totals]}
      action={
        <Button
          variant="link"
          icon="download"
          label="CSV"
          accessibilityLabel={t('parent.activity.export')}
          busy={csv.busy}
          disabled={list.items.length === 0}
          onPress={csv.start}
        />
      }
    >
      <TransactionList
        query={list}
        alsoRefresh={[totals, familyQuery]}
        today={filter.dayForHeadings}
        showStudent={family.length > 1}
        header={header}
        empty={empty}
      />
    </Screen>
  );
}
