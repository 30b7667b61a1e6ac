import { errorText, routes } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../../clients/api';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { NewPasswordField } from '../../components/forms/NewPasswordField';
import { SaveButton } from '../../components/forms/SaveButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { signOut, useSession } from '../../context/session';
import { useSave } from '../../context/useSave';
import { currentLanguage } from '../../locales';
import type { ScreenProps } from '../../models/navigation';
import { useZodForm } from '../../utils/useZodForm';

const schema = routes.resetPassword.body.pick({ password: true });

export function ResetPassword({
  route,
  navigation,
}: ScreenProps<'ResetPassword'>): ReactNode {
  const { t } = useTranslation();
  const token = route.params?.token ?? '';
  const signedOut = useSession(state => state.user === null);
  const form = useZodForm(schema, { password: '' });
  const save = useSave(
    ({ password }: { password: string }) =>
      call(routes.resetPassword, { body: { token, password } }),
    {
      form,
      onSuccess: () => {
        navigation.popToTop();
        return signOut('passwordReset');
      },
    },
  );
  const submit = form.handleSubmit(save.run);

  if (!token || save.error?.code === 'link_invalid')
    return (
      <Screen title={t('auth.reset.title')}>
        <Banner
          kind="error"
          message={errorText('link_invalid', currentLanguage())}
        />
        {signedOut && (
          <Button
            label={t('auth.reset.askAgain')}
            onPress={() => navigation.replace('ForgotPassword')}
          />
        )}
      </Screen>
    );

  return (
    <Screen title={t('auth.reset.title')}>
      <Text color="secondary">{t('auth.reset.intro')}</Text>
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        onSubmitEditing={() => submit()}
      />
      <SaveButton save={save} label={t('auth.reset.submit')} onPress={submit} />
    </Screen>
  );
}
