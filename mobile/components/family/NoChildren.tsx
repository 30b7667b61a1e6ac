import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../utils/useAppNavigation';
import { Card } from '../Card';
import { EmptyState } from '../States';

export function NoChildren(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card>
      <EmptyState
        icon="user-plus"
        title={t('parent.home.linkFirst')}
        message={t('parent.home.linkFirstHint')}
        action={{
          label: t('parent.link.title'),
          onPress: () => navigation.navigate('LinkChild'),
        }}
      />
    </Card>
  );
}
