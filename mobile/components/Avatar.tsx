import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tones } from '../styles/colors';
import { layout } from '../styles/layout';
import { Text } from './Text';

const AVATAR_TONES = ['blue', 'purple', 'green', 'orange'] as const;

function initialsOf(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0] ?? '');
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

export function Avatar({
  name,
  size = 40,
}: {
  name: string;
  size?: number;
}): ReactNode {
  const sum = [...name].reduce(
    (total, letter) => total + letter.charCodeAt(0),
    0,
  );
  const tone = AVATAR_TONES[sum % AVATAR_TONES.length] ?? 'blue';
  return (
    <View
      aria-hidden
      style={[
        layout.centered,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: tones[tone].tint,
        },
      ]}
    >
      <Text
        variant="strong"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38 }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}
