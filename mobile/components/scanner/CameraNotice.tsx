import { PermissionStatus, type PermissionResponse } from 'expo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canOpenSettings, openSettings } from '../../utils/openSettings';
import { Button } from '../Button';
import { Card } from '../Card';
import { EmptyState } from '../States';
import { Text } from '../Text';

interface Props {
  /** Null where the browser cannot tell without asking. */
  permission: PermissionResponse | null;
  onAsk: () => unknown;
}

/** Stands in place of the camera while the app may not use it. */
export function CameraNotice({ permission, onAsk }: Props): ReactNode {
  const { t } = useTranslation();
  const denied = permission?.status === PermissionStatus.DENIED;
  return (
    <Card>
      <EmptyState
        icon={denied ? 'camera-off' : 'camera'}
        tone={denied ? 'grey' : 'blue'}
        title={t(denied ? 'staff.scan.deniedTitle' : 'staff.scan.askTitle')}
        message={t('staff.scan.why')}
      />
      {denied && !canOpenSettings && (
        <Text variant="small" color="secondary" align="center">
          {t('staff.scan.browserHelp')}
        </Text>
      )}
      {permission?.canAskAgain !== false && (
        <Button label={t('staff.scan.allow')} onPress={onAsk} />
      )}
      {denied && canOpenSettings && (
        <Button
          variant={permission.canAskAgain ? 'secondary' : 'primary'}
          icon="settings"
          label={t('staff.scan.openSettings')}
          onPress={openSettings}
        />
      )}
    </Card>
  );
}
