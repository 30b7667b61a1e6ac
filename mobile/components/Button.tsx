import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, textColors, tones } from '../styles/colors';
import { GUTTER, layout, RADIUS, TOUCH_TARGET } from '../styles/layout';
import { Icon, type IconName } from './icons/Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { rest: colors.blue, pressed: colors.darkBlue, text: 'white' },
  secondary: { rest: tones.blue.tint, pressed: colors.card, text: 'blue' },
  danger: { rest: tones.red.text, pressed: tones.orange.text, text: 'white' },
  link: { rest: 'transparent', pressed: tones.blue.tint, text: 'blue' },
  dangerLink: { rest: 'transparent', pressed: tones.red.tint, text: 'red' },
} as const;

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: 8,
    minHeight: 52,
    maxWidth: '100%',
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderRadius: RADIUS,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: 12 },
  round: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
  },
  roundPressed: { backgroundColor: colors.divider },
});

interface Props {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** For when the label alone is ambiguous. It should begin with the label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabled = false,
  compact = false,
  accessibilityLabel,
  style,
}: Props): ReactNode {
  const look = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled}
      // A busy button stays enabled, so that it keeps the keyboard's focus.
      onPress={() => busy || onPress()}
      style={({ pressed }) => [
        layout.centered,
        styles.button,
        (compact || look.rest === 'transparent') && styles.compact,
        { backgroundColor: pressed ? look.pressed : look.rest },
        disabled && layout.dimmed,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={textColors[look.text]} />}
      {icon && !busy && <Icon name={icon} color={look.text} />}
      <Text
        variant="strong"
        color={look.text}
        align="center"
        style={layout.shrink}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function IconButton({
  icon,
  label,
  onPress,
  disabled,
}: Pick<Props, 'label' | 'onPress' | 'disabled'> & {
  icon: IconName;
}): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        layout.centered,
        styles.round,
        pressed && styles.roundPressed,
        disabled && layout.dimmed,
      ]}
    >
      <Icon name={icon} size={22} color={disabled ? 'muted' : 'primary'} />
    </Pressable>
  );
}
