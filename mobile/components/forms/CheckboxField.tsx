import { Checkbox } from 'expo-checkbox';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { layout, TOUCH_TARGET } from '../../styles/layout';
import { Text } from '../Text';
import { FieldError } from './FieldError';
import type { FieldProps } from './TextField';

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET },
  field: { gap: 4 },
  box: { width: 24, height: 24, borderRadius: 6 },
});

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function CheckboxRow({ label, value, onChange }: Props): ReactNode {
  const box = (
    <Checkbox
      value={value}
      onValueChange={onChange}
      color={value ? colors.blue : colors.outline}
      style={styles.box}
    />
  );
  const text = <Text style={layout.fill}>{label}</Text>;

  // On the web the box is a real input, which a label names and enlarges.
  if (Platform.OS === 'web')
    return (
      // eslint-disable-next-line jsx-a11y/label-has-associated-control -- the input is inside Checkbox
      <label>
        <View style={[layout.row, styles.row]}>
          {box}
          {text}
        </View>
      </label>
    );
  return (
    <Pressable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[layout.row, styles.row]}
    >
      <View aria-hidden>{box}</View>
      {text}
    </Pressable>
  );
}

export function CheckboxField<Fields extends FieldValues>({
  control,
  name,
  label,
}: Pick<FieldProps<Fields>, 'control' | 'name' | 'label'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <View style={styles.field}>
      <CheckboxRow
        label={label}
        value={Boolean(field.value)}
        onChange={field.onChange}
      />
      <FieldError error={fieldState.error?.message} />
    </View>
  );
}
