import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PasswordField, type FieldProps } from './TextField';

export function NewPasswordField<Fields extends FieldValues>(
  props: FieldProps<Fields>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <PasswordField
      autoComplete="new-password"
      passwordRules="minlength: 10; required: lower; required: digit;"
      hint={t('auth.passwordRule')}
      {...props}
    />
  );
}
