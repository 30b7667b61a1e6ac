import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextColor } from '../styles/colors';
import { layout } from '../styles/layout';
import { Icon, type IconName } from './icons/Icon';
import { Text } from './Text';

const styles = StyleSheet.create({ fact: { gap: 8 } });

interface Props {
  icon: IconName;
  text: string;
  color?: TextColor;
}

/** A short line of text after a small icon. */
export function Fact({ icon, text, color = 'secondary' }: Props): ReactNode {
  return (
    <View style={[layout.row, styles.fact]}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="small" color={color} style={layout.fill}>
        {text}
      </Text>
    </View>
  );
}
