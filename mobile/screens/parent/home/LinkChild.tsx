import { routes } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { call } from '../../../clients/api';
import { Fact } from '../../../components/Fact';
import { SaveButton } from '../../../components/forms/SaveButton';
import { TextField } from '../../../components/forms/TextField';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useDiscardGuard } from '../../../context/useDiscardGuard';
import { useSave } from '../../../context/useSave';
import type { ScreenProps } from '../../../models/navigation';
import { typeScale } from '../../../styles/type';
import { toast } from '../../../utils/toast';
import { useZodForm } from '../../../utils/useZodForm';

const styles = StyleSheet.create({
  code: { ...typeScale.figure, letterSpacing: 3 },
});

export function LinkChild({ navigation }: ScreenProps<'LinkChild'>): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(routes.linkChild.body, { code: '' });
  const save = useSave(
    (body: { code: string }) => call(routes.linkChild, { body }),
    {
      form,
      fieldOf: {
        link_code_unknown: 'code',
        link_code_used: 'code',
        code_expired: 'code',
        already_linked: 'code',
        too_many_guardians: 'code',
      },
      onSuccess: child =>
        toast(t('parent.link.done', { name: child.firstName })),
      leave: () => navigation.popTo('Tabs', { screen: 'Home' }),
    },
  );
  const submit = form.handleSubmit(save.run);
  useDiscardGuard(form.formState.isDirty && !save.busy);

  return (
    <Screen title={t('parent.link.title')}>
      <Text color="secondary">{t('parent.link.intro')}</Text>
      <TextField
        control={form.control}
        name="code"
        label={t('parent.link.code')}
        hint={t('parent.link.hint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
        style={styles.code}
      />
      <SaveButton save={save} label={t('parent.link.title')} onPress={submit} />
      <Fact icon="help-circle" text={t('parent.link.noCode')} />
    </Screen>
  );
}
