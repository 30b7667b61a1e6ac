import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import type { SelectInputProps } from '../../models/select';
import { textColors, tones } from '../../styles/colors';
import { layout, RADIUS } from '../../styles/layout';
import { typeScale } from '../../styles/type';

const styles = StyleSheet.create({
  text: { ...typeScale.body, color: textColors.primary },
  menu: { overflow: 'hidden', borderRadius: RADIUS },
});

export function SelectInput({
  label,
  choices,
  index,
  onChange,
}: SelectInputProps): ReactNode {
  const items = choices.map((text, position) => ({ text, position }));
  return (
    <Dropdown
      accessibilityLabel={[label, choices[index]].filter(Boolean).join(', ')}
      data={items}
      labelField="text"
      valueField="position"
      value={items[index] ?? null}
      placeholder=""
      autoScroll={false}
      onChange={item => onChange(item.position)}
      activeColor={tones.blue.tint}
      style={layout.input}
      containerStyle={styles.menu}
      selectedTextStyle={styles.text}
      itemTextStyle={styles.text}
    />
  );
}
