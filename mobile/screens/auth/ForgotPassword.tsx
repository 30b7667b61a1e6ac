import { routes } from '@cafeteria/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../../clients/api';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SaveButton } from '../../components/forms/SaveButton';
import { EmailField } from '../../components/forms/TextField';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSave } from '../../context/useSave';
import type { ScreenProps } from '../../models/navigation';
import { useZodForm } from '../../utils/useZodForm';
import { DemoMailbox } from './Demo';

export function ForgotPassword({
  navigation,
}: ScreenProps<'ForgotPassword'>): ReactNode {
  const { t } = useTranslation();
  const [sentTo, setSentTo] = useState<string>();
  const form = useZodForm(routes.forgotPassword.body, { email: '' });
  const save = useSave(
    (body: { email: string }) => call(routes.forgotPassword, { body }),
    { form, onSuccess: (_, { email }) => setSentTo(email) },
  );
  const submit = form.handleSubmit(save.run);

  return (
    <Screen title={t('auth.forgot.title')}>
      {sentTo ? (
        <>
          <Banner
            kind="success"
            message={t('auth.forgot.sent', { email: sentTo })}
          />
          <DemoMailbox email={sentTo} />
          <Button
            label={t('auth.toSignIn')}
            onPress={() => navigation.popToTop()}
          />
        </>
      ) : (
        <>
          <Text color="secondary">{t('auth.forgot.intro')}</Text>
          <EmailField
            control={form.control}
            name="email"
            label={t('auth.email')}
            enterKeyHint="send"
            onSubmitEditing={() => submit()}
          />
          <SaveButton
            save={save}
            label={t('auth.forgot.submit')}
            onPress={submit}
          />
        </>
      )}
    </Screen>
  );
}
