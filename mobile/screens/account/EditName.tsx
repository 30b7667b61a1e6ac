import { routes } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveButton } from '../../components/forms/SaveButton';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/Screen';
import { useDiscardGuard } from '../../context/useDiscardGuard';
import { useSave } from '../../context/useSave';
import { useUser } from '../../context/useUser';
import type { ScreenProps } from '../../models/navigation';
import { toast } from '../../utils/toast';
import { useZodForm } from '../../utils/useZodForm';
import { saveAccount } from './saveAccount';

const schema = routes.updateAccount.body.pick({ name: true }).required();

export function EditName({ navigation }: ScreenProps<'EditName'>): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(schema, { name: useUser().name });
  const save = useSave(saveAccount, {
    form,
    onSuccess: () => toast(t('common.saved')),
    leave: () => navigation.goBack(),
  });
  const submit = form.handleSubmit(save.run);
  useDiscardGuard(form.formState.isDirty && !save.busy);

  return (
    <Screen title={t('account.editName')}>
      <TextField
        control={form.control}
        name="name"
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => submit()}
      />
      <SaveButton save={save} label={t('common.save')} onPress={submit} />
    </Screen>
  );
}
