import { routes } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BalanceCard } from '../../../components/Card';
import { PeriodSwitch } from '../../../components/Chips';
import { ChildFacts, ChildTag } from '../../../components/family/ChildFacts';
import { TopUpButton } from '../../../components/family/TopUpButton';
import {
  WithChild,
  type ChildInFamily,
} from '../../../components/family/WithChild';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { TransactionList } from '../../../components/transactions/TransactionList';
import { usePagedQuery } from '../../../context/usePagedQuery';
import { shortName } from '../../../data/family';
import type { ScreenProps } from '../../../models/navigation';
import { useFormat } from '../../../utils/useFormat';
import { ChildActions } from './ChildActions';

const TABS = ['meals', 'transactions'] as const;
type Tab = (typeof TABS)[number];

const styles = StyleSheet.create({ underBalance: { gap: 12 } });

interface Props extends ChildInFamily {
  tab: Tab;
  onTabChange: (tab: Tab) => void;
}

function ChildHistory({
  child,
  family,
  familyQuery,
  tab,
  onTabChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const showsMeals = tab === 'meals';
  const list = usePagedQuery(
    showsMeals ? routes.listMeals : routes.listStudentTransactions,
    { params: { id: child.id } },
  );

  const header = (
    <>
      <BalanceCard
        label={t('common.balance')}
        amount={format.money(child.balance, child.currency)}
      >
        <View style={styles.underBalance}>
          <ChildTag child={child} />
          <ChildFacts child={child} onBlue />
          <TopUpButton child={child} variant="secondary" />
        </View>
      </BalanceCard>
      <ChildActions child={child} family={family} />
      <PeriodSwitch
        label={t('parent.child.history')}
        options={TABS.map(value => ({
          value,
          label: t(`parent.child.${value}`),
        }))}
        value={tab}
        onChange={onTabChange}
      />
    </>
  );
  const nothing = showsMeals ? 'noMeals' : 'noEntries';

  return (
    <Screen
      title={shortName(child, family)}
      scroll={false}
      queries={[familyQuery, list]}
    >
      <TransactionList
        query={list}
        alsoRefresh={[familyQuery]}
        today={child.today}
        header={header}
        empty={
          <EmptyState
            icon={showsMeals ? 'coffee' : 'inbox'}
            title={t(`parent.child.${nothing}`)}
            message={t(`parent.child.${nothing}Hint`)}
          />
        }
      />
    </Screen>
  );
}

export function ChildDetail({
  route: { params },
  navigation,
}: ScreenProps<'ChildDetail'>): ReactNode {
  const { t } = useTranslation();
  return (
    <WithChild studentId={params.studentId} title={t('parent.child.history')}>
      {found => (
        <ChildHistory
          {...found}
          tab={params.tab === 'transactions' ? 'transactions' : 'meals'}
          onTabChange={tab => navigation.setParams({ tab })}
        />
      )}
    </WithChild>
  );
}
