import { routes } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { downloadAndShare } from '../../clients/api';
import { Button } from '../../components/Button';
import { Card, SectionCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { signOut } from '../../context/session';
import { useDownload } from '../../context/useAction';
import type { ScreenProps } from '../../models/navigation';
import { colors } from '../../styles/colors';
import { Preferences } from './Preferences';
import { Profile } from './Profile';

export function Account({ navigation }: ScreenProps<'Account'>): ReactNode {
  const { t } = useTranslation();
  const download = useDownload(() =>
    downloadAndShare(routes.exportAccount, {}, t('account.downloadName')),
  );

  return (
    <Screen title={t('account.title')}>
      <Profile />
      <Card flush>
        <ListRow
          first
          icon="edit-2"
          title={t('account.editName')}
          onPress={() => navigation.navigate('EditName')}
        />
        <ListRow
          icon="lock"
          tone="purple"
          title={t('account.password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </Card>
      <Preferences />
      <SectionCard title={t('account.help')}>
        <ListRow
          icon="message-circle"
          tone="green"
          title={t('account.support.title')}
          onPress={() => navigation.navigate('Support')}
        />
        <ListRow
          icon="shield"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="download"
          tone="purple"
          title={t('account.download')}
          onPress={download.start}
          trailing={
            download.busy ? (
              <ActivityIndicator
                aria-label={t('common.loading')}
                color={colors.blue}
              />
            ) : undefined
          }
        />
        <ListRow
          icon="trash-2"
          tone="red"
          title={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SectionCard>
      <Button icon="log-out" label={t('account.signOut')} onPress={signOut} />
    </Screen>
  );
}
