import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextColor } from '../styles/colors';
import { Card } from './Card';
import { Text } from './Text';

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -6 },
  // Two to a line, unless a figure needs the whole line.
  cell: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: 6 },
  card: { flexGrow: 1, gap: 4 },
  // Words wrap to the card; only the figure decides its width.
  words: { width: 0, minWidth: '100%' },
});

export interface Figure {
  label: string;
  value: string;
  note?: string;
  noteColor?: TextColor;
}

export function FigureCards({ figures }: { figures: Figure[] }): ReactNode {
  return (
    <View style={styles.grid}>
      {figures.map(({ label, value, note, noteColor = 'muted' }) => (
        <View key={label} style={styles.cell}>
          <Card accessible style={styles.card}>
            <Text variant="small" color="secondary" style={styles.words}>
              {label}
            </Text>
            <Text variant="figure">{value}</Text>
            {note ? (
              <Text variant="caption" color={noteColor} style={styles.words}>
                {note}
              </Text>
            ) : null}
          </Card>
        </View>
      ))}
    </View>
  );
}
