import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function TabIcon({
  name,
  color,
}: {
  name: string;
  color: string;
}): ReactNode {
  return (
    <View aria-hidden>
      <FontAwesome6 name={name} solid size={20} color={color} />
    </View>
  );
}
