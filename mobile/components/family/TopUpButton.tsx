import type { Child } from '@cafeteria/contract';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../context/connection';
import { useAppNavigation } from '../../utils/useAppNavigation';
import { Button } from '../Button';

export function TopUpButton({
  child,
  ...look
}: { child: Child } & Pick<
  ComponentProps<typeof Button>,
  'variant' | 'style'
>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const online = useOnline();
  if (child.status === 'archived') return null;
  return (
    <Button
      {...look}
      compact
      icon="plus"
      label={t('topup.title')}
      accessibilityLabel={t('topup.topUpChild', { name: child.firstName })}
      disabled={!online}
      onPress={() => navigation.navigate('TopUp', { studentId: child.id })}
    />
  );
}
