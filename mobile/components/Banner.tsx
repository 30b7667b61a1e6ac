import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tones } from '../styles/colors';
import { layout, RADIUS } from '../styles/layout';
import { useAnnouncement } from '../utils/useAnnouncement';
import { Button } from './Button';
import { Icon } from './icons/Icon';
import { Text } from './Text';

export const MESSAGE_KINDS = {
  error: { tone: 'red', icon: 'alert-circle' },
  warning: { tone: 'orange', icon: 'alert-triangle' },
  success: { tone: 'green', icon: 'check-circle' },
  info: { tone: 'blue', icon: 'info' },
} as const;

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 10, padding: 12, borderRadius: RADIUS },
  action: { alignSelf: 'flex-start', marginLeft: -12, marginBottom: -8 },
});

interface Props {
  kind?: keyof typeof MESSAGE_KINDS;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => unknown };
}

/** A message that screen readers announce when it appears. */
export function Banner({
  kind = 'info',
  title,
  message,
  action,
}: Props): ReactNode {
  const { tone, icon } = MESSAGE_KINDS[kind];
  useAnnouncement(title ? `${title}. ${message}` : message);
  return (
    <View
      role={kind === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} color={tone} />
      <View style={layout.fill}>
        {title ? (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="small" color={title ? 'primary' : tone}>
          {message}
        </Text>
        {action && (
          <Button
            {...action}
            variant={kind === 'error' ? 'dangerLink' : 'link'}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}
