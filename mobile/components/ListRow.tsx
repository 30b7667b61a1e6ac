import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, type Tone } from '../styles/colors';
import { GUTTER, layout } from '../styles/layout';
import { Icon, type IconName } from './icons/Icon';
import { RoundIcon } from './icons/RoundIcon';
import { Text } from './Text';

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    backgroundColor: colors.card,
  },
  pressed: { backgroundColor: colors.pressed },
  detail: { paddingVertical: 2 },
});

interface FrameProps {
  onPress?: () => unknown;
  /** The first row of a card has no line above it. */
  first?: boolean;
  testID?: string;
  children: ReactNode;
}

export function RowFrame({
  onPress,
  first = false,
  testID,
  children,
}: FrameProps): ReactNode {
  const style = [layout.row, styles.row, !first && layout.divided];
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Pressable
      role="button"
      testID={testID}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

interface Props extends Omit<FrameProps, 'children' | 'testID'> {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stands in place of the icon, as an avatar does. */
  leading?: ReactNode;
  /** Stands in place of the chevron. */
  trailing?: ReactNode;
  /** Stands under the text, as tags do. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  children,
  onPress,
  first,
}: Props): ReactNode {
  return (
    <RowFrame onPress={onPress} first={first}>
      {icon ? <RoundIcon name={icon} tone={tone} /> : leading}
      <View style={layout.fill}>
        <View style={layout.spread}>
          <Text variant="strong">{title}</Text>
          {value ? (
            <Text variant="strong" style={layout.atEnd}>
              {value}
            </Text>
          ) : null}
        </View>
        {subtitle ? (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" color="muted" />)}
    </RowFrame>
  );
}

/** A label and its value, inside a card. */
export function DetailRow({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactNode {
  return (
    <View accessible style={[layout.spread, styles.detail]}>
      <Text color="secondary">{label}</Text>
      <Text variant="strong" selectable style={layout.atEnd}>
        {value}
      </Text>
    </View>
  );
}
