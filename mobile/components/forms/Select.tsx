import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChoiceProps } from '../Chips';
import { Text } from '../Text';
import { SelectInput } from './SelectInput';

const styles = StyleSheet.create({ field: { gap: 6 } });

export function Select<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      <SelectInput
        label={label}
        choices={options.map(option => option.label)}
        index={options.findIndex(option => option.value === value)}
        onChange={index => {
          const chosen = options[index];
          if (chosen) onChange(chosen.value);
        }}
      />
    </View>
  );
}
