import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import { textColors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { typeScale } from '../../styles/type';
import { IconButton } from '../Button';
import { Icon } from '../icons/Icon';

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: {
    ...typeScale.body,
    color: textColors.primary,
    paddingLeft: 42,
    ...Platform.select({ web: { textOverflow: 'ellipsis' } }),
  },
  filled: { paddingRight: 48 },
  icon: { position: 'absolute', left: 12, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 4 },
});

interface Props extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function SearchField({
  label,
  value,
  onChangeText,
  ...input
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={textColors.muted}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        value={value}
        onChangeText={onChangeText}
        {...input}
        style={[layout.input, styles.input, value !== '' && styles.filled]}
      />
      <View style={styles.icon}>
        <Icon name="search" color="muted" />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon="x"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}
