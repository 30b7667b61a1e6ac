import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { textColors, type TextColor } from '../../styles/colors';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Decoration: the words beside it carry the meaning. */
export function Icon({
  name,
  size = 20,
  color = 'secondary',
}: Props): ReactNode {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Feather name={name} size={size} color={textColors[color]} />
    </View>
  );
}
