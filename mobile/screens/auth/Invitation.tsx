import { errorText, routes } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { call } from '../../clients/api';
import { Banner } from '../../components/Banner';
import { SaveButton } from '../../components/forms/SaveButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { startSession } from '../../context/session';
import { useSave } from '../../context/useSave';
import { currentLanguage } from '../../locales';
import type { ScreenProps } from '../../models/navigation';
import { useZodForm } from '../../utils/useZodForm';
import { NewAccountFields } from './NewAccountFields';

const schema = routes.acceptInvitation.body.omit({ token: true });

export function Invitation({ route }: ScreenProps<'Invitation'>): ReactNode {
  const { t } = useTranslation();
  const token = route.params?.token ?? '';
  const form = useZodForm(schema, { name: '', password: '', consent: false });
  const save = useSave(
    (fields: z.output<typeof schema>) =>
      call(routes.acceptInvitation, {
        body: { ...fields, token, language: currentLanguage() },
      }),
    { form, onSuccess: startSession },
  );

  return (
    <Screen title={t('auth.invitation.title')}>
      {token ? (
        <>
          <Text color="secondary">{t('auth.invitation.intro')}</Text>
          <FormProvider {...form}>
            <NewAccountFields />
          </FormProvider>
          <SaveButton
            save={save}
            label={t('auth.register.submit')}
            onPress={form.handleSubmit(save.run)}
          />
        </>
      ) : (
        <Banner
          kind="error"
          message={errorText('link_invalid', currentLanguage())}
        />
      )}
    </Screen>
  );
}
