import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tones, type Tone } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { Icon, type IconName } from './Icon';

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function RoundIcon({
  name,
  tone = 'blue',
  size = 40,
}: Props): ReactNode {
  return (
    <View
      style={[
        layout.centered,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: tones[tone].fill,
        },
      ]}
    >
      <Icon name={name} size={size / 2} color="white" />
    </View>
  );
}
