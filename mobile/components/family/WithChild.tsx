import { routes, type Child } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuery } from '../../context/useQuery';
import type { Query } from '../../models/query';
import { useAppNavigation } from '../../utils/useAppNavigation';
import { Screen } from '../Screen';
import { EmptyState, Loaded } from '../States';

export interface ChildInFamily {
  child: Child;
  family: Child[];
  familyQuery: Query<unknown>;
}

interface Props {
  studentId: string;
  /** Heads the screen while there is no child to show. */
  title: string;
  children: (found: ChildInFamily) => ReactNode;
}

/** Draws a screen about one child, or says why it cannot. */
export function WithChild({ studentId, title, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const familyQuery = useQuery(routes.listChildren);
  const family = familyQuery.data?.items ?? [];
  const child = family.find(each => each.id === studentId);
  if (child) return children({ child, family, familyQuery });
  return (
    <Screen title={title} queries={[familyQuery]}>
      <Loaded query={familyQuery}>
        {() => (
          <EmptyState
            icon="user-x"
            tone="grey"
            title={t('parent.child.missing')}
            message={t('parent.child.missingHint')}
            action={{
              label: t('parent.child.goHome'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
            }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
