import { routes, type Child } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card, SectionCard } from '../../../components/Card';
import { ChildCard } from '../../../components/family/ChildCard';
import { NoChildren } from '../../../components/family/NoChildren';
import { ListRow } from '../../../components/ListRow';
import { PaymentRows } from '../../../components/payments/PaymentRows';
import { Screen } from '../../../components/Screen';
import { EmptyState, Loaded } from '../../../components/States';
import { TransactionRows } from '../../../components/transactions/TransactionRows';
import { useQuery } from '../../../context/useQuery';
import { useUnfinishedPayments } from '../../../context/useUnfinishedPayments';
import { totalOf } from '../../../data/payments';
import type { ScreenProps } from '../../../models/navigation';
import type { TopupRequest } from '../../../models/payment';
import { useAppNavigation } from '../../../utils/useAppNavigation';
import { useFormat } from '../../../utils/useFormat';

const RECENT_ROWS = 3;

function UnansweredPayment({
  request,
  family,
}: {
  request: TopupRequest;
  family: Child[];
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const paidFor = [request, ...request.siblings].flatMap(
    share => family.find(child => child.id === share.studentId) ?? [],
  );
  const [first] = paidFor;
  if (first?.id !== request.studentId) return null;
  return (
    <Card flush>
      <ListRow
        first
        icon="pause"
        tone="orange"
        title={t('topup.unfinished.unanswered')}
        subtitle={t('topup.unfinished.summary', {
          amount: format.money(totalOf(request), first.currency),
          names: paidFor.map(child => child.firstName).join(', '),
        })}
        onPress={() => navigation.navigate('TopUp', { studentId: first.id })}
      />
    </Card>
  );
}

export function Home({ navigation }: ScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation();
  const familyQuery = useQuery(routes.listChildren);
  const recent = useQuery(routes.listActivity, {
    query: { limit: RECENT_ROWS },
  });
  const payments = useUnfinishedPayments();

  const showFamily = (family: Child[]): ReactNode => (
    <>
      {payments.unanswered && (
        <UnansweredPayment request={payments.unanswered} family={family} />
      )}
      {family.map(child => (
        <ChildCard key={child.id} child={child} />
      ))}
      <SectionCard
        title={t('parent.home.recent')}
        link={{
          label: t('parent.home.allActivity'),
          onPress: () => navigation.navigate('Activity', {}),
        }}
      >
        <Loaded query={recent}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState
                title={t('parent.child.noEntries')}
                message={t('parent.child.noEntriesHint')}
              />
            ) : (
              <TransactionRows
                entries={items}
                showStudent={family.length > 1}
              />
            )
          }
        </Loaded>
      </SectionCard>
      <Button
        variant="secondary"
        icon="user-plus"
        label={t('parent.link.another')}
        onPress={() => navigation.navigate('LinkChild')}
      />
    </>
  );

  return (
    <Screen
      title={t('parent.tabs.home')}
      queries={[familyQuery, recent, payments.query]}
    >
      <PaymentRows
        topups={payments.topups}
        onOpen={topupId => navigation.navigate('Payment', { topupId })}
      />
      <Loaded query={familyQuery}>
        {({ items }) =>
          items.length === 0 ? <NoChildren /> : showFamily(items)
        }
      </Loaded>
    </Screen>
  );
}
