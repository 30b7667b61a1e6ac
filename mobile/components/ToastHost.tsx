import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { layout } from '../styles/layout';
import type { ToastKind } from '../utils/toast';
import { useAnnouncement } from '../utils/useAnnouncement';
import { MESSAGE_KINDS } from './Banner';
import { Card } from './Card';
import { RoundIcon } from './icons/RoundIcon';
import { Text } from './Text';

const styles = StyleSheet.create({
  card: { paddingVertical: 12, boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)' },
});

function ToastCard({
  type,
  text1,
  text2,
  isVisible,
  onPress,
}: ToastConfigParams<unknown>): ReactNode {
  const { icon, tone } = MESSAGE_KINDS[type as ToastKind];
  useAnnouncement(isVisible ? text1 : undefined);
  // The library only moves a hidden toast out of sight, where it could still be read.
  return (
    <View aria-live="polite" style={layout.column}>
      {isVisible && (
        <Pressable role="button" onPress={onPress}>
          <Card style={[layout.row, styles.card]}>
            <RoundIcon name={icon} tone={tone} size={32} />
            <View style={layout.fill}>
              <Text variant="label">{text1}</Text>
              {text2 ? (
                <Text variant="small" color="secondary">
                  {text2}
                </Text>
              ) : null}
            </View>
          </Card>
        </Pressable>
      )}
    </View>
  );
}

const draw = (params: ToastConfigParams<unknown>): ReactNode => (
  <ToastCard {...params} />
);
const config = { success: draw, error: draw, info: draw };

export function ToastHost(): ReactNode {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 8} />;
}
