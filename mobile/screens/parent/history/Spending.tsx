import { routes, type Child } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, PeriodSwitch } from '../../../components/Chips';
import { NoChildren } from '../../../components/family/NoChildren';
import { Screen } from '../../../components/Screen';
import { Loaded } from '../../../components/States';
import { useQuery } from '../../../context/useQuery';
import { byCurrency, shortName } from '../../../data/family';
import {
  calendarOf,
  SPENDING_PERIODS,
  spendingSpan,
} from '../../../data/periods';
import type { ScreenProps } from '../../../models/navigation';
import { SpendingSection } from './SpendingSection';

export function Spending({
  route,
  navigation,
}: ScreenProps<'Spending'>): ReactNode {
  const { t } = useTranslation();
  const familyQuery = useQuery(routes.listChildren);
  const family = familyQuery.data?.items ?? [];
  const child = family.find(each => each.id === route.params?.studentId);
  const period =
    SPENDING_PERIODS.find(each => each === route.params?.period) ?? 'month';
  const groups = byCurrency(child ? [child] : family);
  const calendar = calendarOf(child ? [child] : family);
  const span = calendar && spendingSpan(period, calendar);
  const spending = useQuery(
    routes.getSpending,
    span ? { query: { ...span, studentId: child?.id } } : null,
  );
  const namesOf = (members: Child[]): string =>
    members.map(member => shortName(member, family)).join(', ');

  return (
    <Screen title={t('parent.tabs.spending')} queries={[familyQuery, spending]}>
      {span ? (
        <>
          <PeriodSwitch
            label={t('parent.activity.period')}
            options={SPENDING_PERIODS.map(value => ({
              value,
              label: t(`parent.spending.periods.${value}`),
            }))}
            value={period}
            onChange={value => navigation.setParams({ period: value })}
          />
          {family.length > 1 && (
            <Chips
              label={t('parent.activity.child')}
              options={[
                { value: undefined, label: t('parent.spending.all') },
                ...family.map(each => ({
                  value: each.id,
                  label: namesOf([each]),
                })),
              ]}
              value={child?.id}
              onChange={studentId => navigation.setParams({ studentId })}
            />
          )}
          <Loaded query={spending}>
            {({ items }) =>
              groups.map(({ currency, members }) => {
                const figures = items.find(each => each.currency === currency);
                const studentId =
                  members.length === 1 ? members[0]?.id : undefined;
                return (
                  figures && (
                    <SpendingSection
                      key={`${currency} ${period}`}
                      title={namesOf(members)}
                      spending={figures}
                      period={period}
                      bucket={span.bucket}
                      onOpen={range =>
                        navigation.navigate('Activity', { ...range, studentId })
                      }
                    />
                  )
                );
              })
            }
          </Loaded>
        </>
      ) : (
        <Loaded query={familyQuery}>{() => <NoChildren />}</Loaded>
      )}
    </Screen>
  );
}
