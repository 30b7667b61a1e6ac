import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export function Account(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('account.title')} />;
}
