import type { CSSProperties, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SelectInputProps } from '../../models/select';
import { colors, textColors } from '../../styles/colors';
import { RADIUS } from '../../styles/layout';
import { typeScale } from '../../styles/type';
import { Icon } from '../icons/Icon';

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  chevron: { position: 'absolute', right: 12, pointerEvents: 'none' },
});

const selectStyle: CSSProperties = {
  ...typeScale.body,
  appearance: 'none',
  width: '100%',
  minHeight: 52,
  padding: '0 40px 0 12px',
  border: `1px solid ${colors.outline}`,
  borderRadius: RADIUS,
  background: colors.card,
  color: textColors.primary,
  textOverflow: 'ellipsis',
};

/** The browser's own control: the phone's dropdown has no roles or keys on the web. */
export function SelectInput({
  label,
  choices,
  index,
  onChange,
}: SelectInputProps): ReactNode {
  const items = choices.map((text, position) => ({ text, position }));
  return (
    <View style={styles.frame}>
      <select
        aria-label={label}
        value={index}
        onChange={event => onChange(Number(event.target.value))}
        style={selectStyle}
      >
        {index < 0 && <option value={-1}>–</option>}
        {items.map(({ text, position }) => (
          <option key={position} value={position}>
            {text}
          </option>
        ))}
      </select>
      <View style={styles.chevron}>
        <Icon name="chevron-down" />
      </View>
    </View>
  );
}
