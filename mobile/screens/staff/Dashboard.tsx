import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export function Dashboard(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('staff.tabs.dashboard')} />;
}
