import { useId, useState, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { textColors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { typeScale } from '../../styles/type';
import { IconButton } from '../Button';
import { Text } from '../Text';
import { FieldError } from './FieldError';

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: { ...typeScale.body, color: textColors.primary, paddingVertical: 12 },
  invalid: { borderColor: textColors.red },
  multiline: { minHeight: 140, textAlignVertical: 'top' },
  withAccessory: { paddingRight: 56 },
  currency: { paddingHorizontal: 8 },
  accessory: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 4,
    minWidth: 48,
  },
});

export interface FieldProps<Fields extends FieldValues> extends TextInputProps {
  control: Control<Fields, unknown, unknown>;
  name: Path<Fields>;
  label: string;
  hint?: string;
  /** Stands inside the input, at its right. */
  accessory?: ReactNode;
}

export function TextField<Fields extends FieldValues>({
  control,
  name,
  label,
  hint,
  accessory,
  style,
  ...input
}: FieldProps<Fields>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const noteId = useId();
  return (
    <View style={styles.field}>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      <View>
        <TextInput
          ref={ref}
          value={value ?? ''}
          onChangeText={onChange}
          onBlur={onBlur}
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={hint}
          placeholderTextColor={textColors.muted}
          {...input}
          style={[
            layout.input,
            styles.input,
            input.multiline && styles.multiline,
            Boolean(accessory) && styles.withAccessory,
            error && styles.invalid,
            style,
          ]}
        />
        {accessory ? (
          <View style={[layout.centered, styles.accessory]}>{accessory}</View>
        ) : null}
      </View>
      <FieldError id={noteId} error={error?.message} />
      {hint && !error ? (
        <Text id={noteId} variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function EmailField<Fields extends FieldValues>(
  props: FieldProps<Fields>,
): ReactNode {
  return (
    <TextField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Fields extends FieldValues>(
  props: FieldProps<Fields>,
): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          icon={shown ? 'eye-off' : 'eye'}
          label={t(shown ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

/** Its rule in the form is the contract's `typedAmount`. */
export function AmountField<Fields extends FieldValues>({
  currency,
  ...props
}: FieldProps<Fields> & { currency: string }): ReactNode {
  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      accessory={
        <Text
          variant="label"
          color="muted"
          allowFontScaling={false}
          style={styles.currency}
        >
          {currency}
        </Text>
      }
      {...props}
    />
  );
}
