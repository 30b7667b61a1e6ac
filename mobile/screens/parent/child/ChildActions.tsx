import { routes, type Child } from '@cafeteria/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { call } from '../../../clients/api';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/icons/Icon';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { forgetStudent } from '../../../context/cache';
import { askToConfirm } from '../../../context/confirmation';
import { useSave } from '../../../context/useSave';
import { transferPartnersOf } from '../../../data/family';
import { colors } from '../../../styles/colors';
import { toast } from '../../../utils/toast';
import { useAppNavigation } from '../../../utils/useAppNavigation';
import { useFormat } from '../../../utils/useFormat';
import { ThresholdDialog } from './ThresholdDialog';

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    minWidth: 56,
    paddingHorizontal: 4,
    paddingVertical: 14,
  },
  pressed: { backgroundColor: colors.pressed },
});

interface TileProps {
  icon: IconName;
  label: string;
  color?: 'blue' | 'red';
  busy?: boolean;
  onPress: () => unknown;
}

function Tile({
  icon,
  label,
  color = 'blue',
  busy,
  onPress,
}: TileProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      onPress={() => busy || onPress()}
      style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden />
      ) : (
        <Icon name={icon} color={color} />
      )}
      <Text variant="tag" color={color} align="center">
        {label}
      </Text>
    </Pressable>
  );
}

function UnlinkTile({ child }: { child: Child }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const name = child.firstName;
  const unlink = useSave(
    () => call(routes.unlinkChild, { params: { id: child.id } }),
    {
      onSuccess() {
        navigation.popTo('Tabs', { screen: 'Home' });
        forgetStudent(child.id);
        toast(t('parent.unlink.done', { name }));
      },
      onError: error => toast(error.text, { kind: 'error' }),
    },
  );

  const ask = async (): Promise<void> => {
    const confirmed = await askToConfirm({
      title: t('parent.unlink.title', { name }),
      message: t('parent.unlink.message', {
        amount: format.money(child.balance, child.currency),
      }),
      confirmLabel: t('parent.unlink.action'),
      destructive: true,
    });
    if (confirmed) await unlink.run();
  };

  return (
    <Tile
      icon="user-minus"
      color="red"
      label={t('parent.unlink.action')}
      busy={unlink.busy}
      onPress={ask}
    />
  );
}

export function ChildActions({
  child,
  family,
}: {
  child: Child;
  family: Child[];
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const [editing, setEditing] = useState(false);
  const params = { studentId: child.id };

  return (
    <Card flush>
      <View style={styles.tiles}>
        <Tile
          icon="calendar"
          label={t('parent.calendar.action')}
          onPress={() => navigation.navigate('MealCalendar', params)}
        />
        <Tile
          icon="file-text"
          label={t('parent.statement.title')}
          onPress={() => navigation.navigate('Statement', params)}
        />
        {transferPartnersOf(child, family).length > 0 && (
          <Tile
            icon="repeat"
            label={t('topup.move.title')}
            onPress={() => navigation.navigate('MoveMoney', params)}
          />
        )}
        <UnlinkTile child={child} />
      </View>
      {child.status === 'active' && (
        <ListRow
          icon="bell"
          tone="purple"
          title={t('parent.threshold.title')}
          subtitle={
            child.lowThreshold === 0
              ? t('parent.threshold.off')
              : t('parent.threshold.below', {
                  amount: format.money(child.lowThreshold, child.currency),
                })
          }
          onPress={() => setEditing(true)}
        />
      )}
      {editing && (
        <ThresholdDialog child={child} onClose={() => setEditing(false)} />
      )}
    </Card>
  );
}
