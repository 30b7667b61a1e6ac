import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { textColors, type TextColor } from '../styles/colors';
import { LARGEST_TEXT, typeScale, type TextVariant } from '../styles/type';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'center' | 'right';
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'primary',
  align,
  level,
  style,
  ...props
}: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT / typeScale[variant].fontSize}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[
        typeScale[variant],
        { color: textColors[color], textAlign: align, maxWidth: '100%' },
        style,
      ]}
    />
  );
}
