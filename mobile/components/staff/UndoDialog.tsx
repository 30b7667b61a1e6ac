import { routes, type Transaction } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../../clients/api';
import { forgetServed } from '../../context/till';
import { useSave } from '../../context/useSave';
import { toast } from '../../utils/toast';
import { useFormat } from '../../utils/useFormat';
import { useZodForm } from '../../utils/useZodForm';
import { Chips } from '../Chips';
import { TextField } from '../forms/TextField';
import { FormDialog } from './FormDialog';

const USUAL_REASONS = {
  meal: ['wrongStudent', 'notServed'],
  topup: ['wrongStudent', 'wrongAmount'],
} as const;

interface Props {
  /** A meal or a counter top-up. */
  transaction: Transaction;
  onClose: () => void;
}

export function UndoDialog({ transaction, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const kind = transaction.type === 'meal' ? 'meal' : 'topup';
  const form = useZodForm(routes.undo.body, { reason: '' });
  const save = useSave(
    (body: { reason: string }, idempotencyKey) =>
      call(routes.undo, {
        params: { id: transaction.id },
        body,
        idempotencyKey,
      }),
    {
      form,
      onSuccess: ({ transaction: correction }) => {
        const shortfall = transaction.amount + correction.amount;
        toast(format.labels[`${kind}Undone`], {
          detail:
            shortfall > 0
              ? t('staff.undo.shortfall', {
                  amount: format.money(shortfall, transaction.currency),
                })
              : transaction.studentName,
        });
        onClose();
        forgetServed(transaction.id);
      },
    },
  );
  const submit = form.handleSubmit(save.run);

  return (
    <FormDialog
      title={t(`staff.undo.${kind}.title`)}
      message={t(`staff.undo.${kind}.message`, {
        name: transaction.studentName,
        amount: format.money(
          Math.abs(transaction.amount),
          transaction.currency,
        ),
      })}
      submitLabel={t(`staff.undo.${kind}.action`)}
      save={save}
      onSubmit={submit}
      onClose={onClose}
    >
      <Chips
        label={t('staff.undo.usualReasons')}
        options={USUAL_REASONS[kind]
          .map(reason => t(`staff.undo.${reason}`))
          .map(label => ({ label, value: label }))}
        value={form.watch('reason')}
        onChange={reason =>
          form.setValue('reason', reason, { shouldValidate: true })
        }
      />
      <TextField
        control={form.control}
        name="reason"
        label={t('staff.undo.reason')}
        hint={t('staff.undo.reasonHint')}
      />
    </FormDialog>
  );
}
