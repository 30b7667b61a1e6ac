import {
  counterAmount,
  routes,
  type Page,
  type School,
} from '@cafeteria/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../../clients/api';
import { useQuery } from '../../context/useQuery';
import { toast } from '../../utils/toast';
import { useAppNavigation } from '../../utils/useAppNavigation';
import { useFormat } from '../../utils/useFormat';
import { SectionCard } from '../Card';
import { ListRow } from '../ListRow';
import { AmountDialog } from '../staff/AmountDialog';
import { Tag } from '../Tag';

const COUNT_POLL = { pollMs: 60_000 };

function Waiting({ page }: { page: Page<unknown> | undefined }): ReactNode {
  const { t } = useTranslation();
  if (!page?.items.length) return null;
  const number = `${page.items.length}${page.nextCursor ? '+' : ''}`;
  return <Tag tone="orange" label={t('office.menu.waiting', { number })} />;
}

/** The admin's part of the dashboard. */
export function OfficeCard({
  school: { currency, mealPrice },
}: {
  school: School;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const [pricing, setPricing] = useState(false);
  const attention = useQuery(routes.listAttention, {}, COUNT_POLL);
  const inbox = useQuery(
    routes.listSupportMessages,
    { query: { status: 'open', limit: 9 } },
    COUNT_POLL,
  );

  const setPrice = async (price: number): Promise<void> => {
    await call(routes.updateSchool, { body: { mealPrice: price } });
    toast(t('office.price.done', { amount: format.money(price, currency) }));
  };

  return (
    <SectionCard title={t('office.menu.title')}>
      <ListRow
        icon="alert-triangle"
        tone="red"
        title={t('office.attention.title')}
        onPress={() => navigation.navigate('Attention')}
      >
        <Waiting page={attention.data} />
      </ListRow>
      <ListRow
        icon="mail"
        title={t('office.inbox.title')}
        onPress={() => navigation.navigate('Inbox')}
      >
        <Waiting page={inbox.data} />
      </ListRow>
      <ListRow
        icon="users"
        tone="purple"
        title={t('office.team.title')}
        onPress={() => navigation.navigate('StaffList')}
      />
      <ListRow
        icon="tag"
        tone="green"
        title={t('staff.mealPrice')}
        value={format.money(mealPrice, currency)}
        onPress={() => setPricing(true)}
      />
      {pricing && (
        <AmountDialog
          title={t('staff.mealPrice')}
          message={t('office.price.message')}
          submitLabel={t('common.save')}
          currency={currency}
          rule={counterAmount}
          suggested={mealPrice}
          send={setPrice}
          onClose={() => setPricing(false)}
        />
      )}
    </SectionCard>
  );
}
