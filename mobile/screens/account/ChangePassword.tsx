import { routes } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { call } from '../../clients/api';
import { NewPasswordField } from '../../components/forms/NewPasswordField';
import { SaveButton } from '../../components/forms/SaveButton';
import { PasswordField } from '../../components/forms/TextField';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSave } from '../../context/useSave';
import type { ScreenProps } from '../../models/navigation';
import { toast } from '../../utils/toast';
import { useZodForm } from '../../utils/useZodForm';

const schema = routes.changePassword.body;

export function ChangePassword({
  navigation,
}: ScreenProps<'ChangePassword'>): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(schema, { currentPassword: '', password: '' });
  const save = useSave(
    (body: z.output<typeof schema>) => call(routes.changePassword, { body }),
    {
      form,
      fieldOf: { wrong_password: 'currentPassword' },
      onSuccess: () => toast(t('account.password.changed')),
      leave: () => navigation.goBack(),
    },
  );
  const submit = form.handleSubmit(save.run);

  return (
    <Screen title={t('account.password.title')}>
      <Text color="secondary">{t('account.password.note')}</Text>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('account.password.current')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        onSubmitEditing={() => submit()}
      />
      <SaveButton save={save} label={t('common.save')} onPress={submit} />
    </Screen>
  );
}
