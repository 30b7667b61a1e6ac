import { field } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useSave } from '../../context/useSave';
import { toast } from '../../utils/toast';
import { useZodForm } from '../../utils/useZodForm';
import { EmailField } from '../forms/TextField';
import { FormDialog, type FormDialogProps } from '../staff/FormDialog';

const invitation = z.object({ email: field.email });

interface Props extends Omit<FormDialogProps, 'submitLabel'> {
  send: (email: string) => Promise<unknown>;
}

export function InviteDialog({ send, children, ...dialog }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(invitation, { email: '' });
  const save = useSave(send, {
    form,
    fieldOf: { email_taken: 'email' },
    onSuccess: (_, email) => {
      toast(t('office.invite.done', { email }));
      dialog.onClose();
    },
  });
  const submit = form.handleSubmit(({ email }) => save.run(email));
  return (
    <FormDialog
      {...dialog}
      submitLabel={t('office.invite.action')}
      save={save}
      onSubmit={submit}
    >
      <EmailField
        control={form.control}
        name="email"
        label={t('office.invite.email')}
        // It is someone else's address.
        autoComplete="off"
      />
      {children}
    </FormDialog>
  );
}
