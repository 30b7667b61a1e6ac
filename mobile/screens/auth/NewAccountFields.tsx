import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CheckboxField } from '../../components/forms/CheckboxField';
import { NewPasswordField } from '../../components/forms/NewPasswordField';
import { EmailField, TextField } from '../../components/forms/TextField';
import { useAppNavigation } from '../../utils/useAppNavigation';

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    marginLeft: 24,
    flexShrink: 1,
    maxWidth: '92%',
  },
});

/** It fills the form of the FormProvider above it. */
export function NewAccountFields({
  asksEmail = false,
}: {
  asksEmail?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { control, setFocus } = useFormContext();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus(asksEmail ? 'email' : 'password')}
      />
      {asksEmail && (
        <EmailField
          control={control}
          name="email"
          label={t('auth.email')}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
      )}
      <NewPasswordField
        control={control}
        name="password"
        label={t('auth.password')}
      />
      <View>
        <CheckboxField
          control={control}
          name="consent"
          label={t('auth.consent')}
        />
        <Button
          variant="link"
          label={t('auth.readNotice')}
          onPress={() => navigation.navigate('Privacy')}
          style={styles.link}
        />
      </View>
    </>
  );
}
