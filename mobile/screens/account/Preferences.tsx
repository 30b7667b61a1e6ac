import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, Switch, View } from 'react-native';
import { Button } from '../../components/Button';
import { SectionCard } from '../../components/Card';
import { LanguageChips } from '../../components/LanguageChips';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useAlertPermission } from '../../context/useAlertPermission';
import { useSave } from '../../context/useSave';
import { useUser } from '../../context/useUser';
import type { ApiError } from '../../models/ApiError';
import { colors } from '../../styles/colors';
import { openSettings } from '../../utils/openSettings';
import { toast } from '../../utils/toast';
import { saveAccount } from './saveAccount';

const styles = StyleSheet.create({
  chips: { marginTop: 8 },
  settings: { alignSelf: 'flex-start', marginLeft: -12 },
});

const onError = (error: ApiError): void => toast(error.text, { kind: 'error' });

function AlertsRow(): ReactNode {
  const { t } = useTranslation();
  const { notificationsEnabled } = useUser();
  const { permission, request } = useAlertPermission();
  // The switch stays usable meanwhile, since it governs the emails too.
  const blocked = permission === 'denied' || permission === 'undetermined';
  const save = useSave(
    async (enabled: boolean) => {
      await saveAccount({ notificationsEnabled: enabled });
      if (enabled) await request();
    },
    { onError },
  );

  return (
    <ListRow
      icon="bell"
      tone="orange"
      title={t('account.alerts.label')}
      subtitle={t(blocked ? 'account.alerts.blocked' : 'account.alerts.hint')}
      trailing={
        <Switch
          aria-label={t('account.alerts.label')}
          value={notificationsEnabled}
          onValueChange={save.run}
          trackColor={{ true: colors.blue, false: colors.outline }}
          thumbColor={colors.white}
          {...Platform.select({
            web: {
              activeThumbColor: colors.white,
              style: { width: 52, height: 28 },
            },
          })}
        />
      }
    >
      {blocked && notificationsEnabled && (
        <Text variant="small" color="muted">
          {t('account.alerts.emailOnly')}
        </Text>
      )}
      {blocked && (
        <Button
          variant="link"
          label={t(
            permission === 'denied'
              ? 'account.alerts.openSettings'
              : 'account.alerts.allow',
          )}
          onPress={permission === 'denied' ? openSettings : request}
          style={styles.settings}
        />
      )}
    </ListRow>
  );
}

export function Preferences(): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  const save = useSave(saveAccount, { onError });
  return (
    <SectionCard title={t('account.preferences')}>
      {/* Alerts go to guardians only. */}
      {role === 'parent' && <AlertsRow />}
      <ListRow icon="globe" title={t('auth.language')}>
        <View style={styles.chips}>
          <LanguageChips onChange={language => save.run({ language })} />
        </View>
      </ListRow>
    </SectionCard>
  );
}
