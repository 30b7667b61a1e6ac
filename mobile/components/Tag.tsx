import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '../styles/colors';
import { Text } from './Text';

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 6,
  },
});

export function Tag({
  label,
  tone = 'grey',
}: {
  label: string;
  tone?: Tone;
}): ReactNode {
  return (
    <View style={[styles.tag, { backgroundColor: tones[tone].tint }]}>
      <Text variant="tag" color={tone}>
        {label}
      </Text>
    </View>
  );
}
