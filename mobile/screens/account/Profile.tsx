import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/icons/Icon';
import { DetailRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useUser } from '../../context/useUser';
import { colors } from '../../styles/colors';
import { GUTTER, layout } from '../../styles/layout';

const styles = StyleSheet.create({
  name: { padding: GUTTER, backgroundColor: colors.blue },
  details: { padding: GUTTER, gap: 8 },
});

export function Profile(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Card flush>
      <View style={[layout.row, styles.name]}>
        <Icon name="user" size={24} color="white" />
        <Text variant="heading" color="white" level={2} style={layout.fill}>
          {user.name}
        </Text>
      </View>
      <View style={styles.details}>
        <DetailRow label={t('auth.email')} value={user.email} />
        <DetailRow
          label={t('account.role')}
          value={t(`account.roles.${user.isAdmin ? 'admin' : user.role}`)}
        />
      </View>
    </Card>
  );
}
