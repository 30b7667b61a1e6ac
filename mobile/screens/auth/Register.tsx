import { routes } from '@cafeteria/contract';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { call } from '../../clients/api';
import { SaveButton } from '../../components/forms/SaveButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useDiscardGuard } from '../../context/useDiscardGuard';
import { useSave } from '../../context/useSave';
import { currentLanguage } from '../../locales';
import { useZodForm } from '../../utils/useZodForm';
import { NewAccountFields } from './NewAccountFields';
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
  const askForCode = useChallenge();
  const [sent, setSent] = useState(false);
  const save = useSave(
    (fields: z.output<typeof schema>) =>
      call(routes.register, {
        body: { ...fields, language: currentLanguage() },
      }),
    {
      form,
      onSuccess(challenge, fields) {
        setSent(true);
        askForCode(challenge, fields);
      },
    },
  );
  useDiscardGuard(form.formState.isDirty && !sent);

  return (
    <Screen title={t('auth.register.title')}>
      <Text color="secondary">{t('auth.register.intro')}</Text>
      <FormProvider {...form}>
        <NewAccountFields asksEmail />
      </FormProvider>
      <SaveButton
        save={save}
        label={t('auth.register.submit')}
        onPress={form.handleSubmit(save.run)}
      />
    </Screen>
  );
}
