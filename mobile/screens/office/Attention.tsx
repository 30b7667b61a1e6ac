import { routes } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { AttentionCard } from '../../components/office/AttentionCard';
import { useEndlessList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/States';
import { useSchool } from '../../context/schoolQueries';
import { usePagedQuery } from '../../context/usePagedQuery';
import { GUTTER } from '../../styles/layout';

const gap = (): ReactNode => <View style={{ height: GUTTER }} />;

export function Attention(): ReactNode {
  const { t } = useTranslation();
  const school = useSchool();
  const query = usePagedQuery(routes.listAttention);
  const list = useEndlessList({
    query,
    empty: (
      <EmptyState
        icon="check"
        tone="green"
        title={t('office.attention.none')}
        message={t('office.attention.noneHelp')}
      />
    ),
  });
  return (
    <Screen
      title={t('office.attention.title')}
      scroll={false}
      queries={[query]}
    >
      <Loaded query={school}>
        {({ timezone }) => (
          <FlatList
            {...list}
            data={query.items}
            keyExtractor={item => item.id}
            ItemSeparatorComponent={gap}
            renderItem={({ item }) => (
              <AttentionCard item={item} timezone={timezone} />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
