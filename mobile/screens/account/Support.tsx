import { fullName, routes } from '@cafeteria/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { call } from '../../clients/api';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SaveButton } from '../../components/forms/SaveButton';
import { Select } from '../../components/forms/Select';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useDiscardGuard } from '../../context/useDiscardGuard';
import { useQuery } from '../../context/useQuery';
import { useSave } from '../../context/useSave';
import { useUser } from '../../context/useUser';
import type { ScreenProps } from '../../models/navigation';
import { useZodForm } from '../../utils/useZodForm';

const schema = routes.contactSupport.body.omit({ studentId: true });

export function Support({
  route,
  navigation,
}: ScreenProps<'Support'>): ReactNode {
  const { t } = useTranslation();
  const { role, email } = useUser();
  const children =
    useQuery(routes.listChildren, role === 'parent' ? {} : null, {
      pollMs: false,
    }).data?.items ?? [];
  const [chosenId, setChosenId] = useState(route.params?.studentId);
  const studentId = chosenId ?? children[0]?.id;
  const [sent, setSent] = useState(false);
  const form = useZodForm(schema, {
    subject: route.params?.subject ?? '',
    body: '',
  });
  const save = useSave(
    (fields: z.output<typeof schema>) =>
      call(routes.contactSupport, { body: { ...fields, studentId } }),
    { form, onSuccess: () => setSent(true) },
  );
  useDiscardGuard(form.formState.isDirty && !sent);

  if (sent)
    return (
      <Screen title={t('account.support.title')}>
        <Banner
          kind="success"
          title={t('account.support.sent')}
          message={t('account.support.sentDetail', { email })}
        />
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </Screen>
    );

  return (
    <Screen title={t('account.support.title')}>
      <Text color="secondary">{t('account.support.intro', { email })}</Text>
      {/* The child decides which school gets the message. */}
      {children.length > 1 && (
        <Select
          label={t('account.support.child')}
          options={children.map(child => ({
            value: child.id,
            label: `${fullName(child)} · ${child.schoolName}`,
          }))}
          value={studentId}
          onChange={setChosenId}
        />
      )}
      <TextField
        control={form.control}
        name="subject"
        label={t('account.support.subject')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <TextField
        control={form.control}
        name="body"
        label={t('account.support.body')}
        multiline
      />
      <SaveButton
        save={save}
        label={t('account.support.submit')}
        onPress={form.handleSubmit(save.run)}
      />
    </Screen>
  );
}
