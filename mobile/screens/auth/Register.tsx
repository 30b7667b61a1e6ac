import { routes } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { call } from '../../clients/api';
import { NewPasswordField } from '../../components/forms/NewPasswordField';
import { SaveButton } from '../../components/forms/SaveButton';
import { TextField, EmailField } from '../../components/forms/TextField';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useDiscardGuard } from '../../context/useDiscardGuard';
import { useSave } from '../../context/useSave';
import { currentLanguage } from '../../locales';
import { useZodForm } from '../../utils/useZodForm';
import { ConsentField } from './ConsentField';
import { useChallenge } from './useChallenge';

const schema = routes.register.body;

export function Register(): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(schema, {
    name: '',
    email: '',
    password: '',
    consent: false,
  });
  const save = useSave(
    (fields: z.output<typeof schema>) =>
      call(routes.register, {
        body: { ...fields, language: currentLanguage() },
      }),
    { form, onSuccess: useChallenge() },
  );
  const { isDirty, isSubmitSuccessful } = form.formState;
  useDiscardGuard(isDirty && !isSubmitSuccessful);

  return (
    <Screen title={t('auth.register.title')}>
      <Text color="secondary">{t('auth.register.intro')}</Text>
      <TextField
        control={form.control}
        name="name"
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
      />
      <ConsentField control={form.control} name="consent" />
      <SaveButton
        save={save}
        label={t('auth.register.submit')}
        onPress={form.handleSubmit(save.run)}
      />
    </Screen>
  );
}
