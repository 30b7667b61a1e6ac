import { formatDecimal, typedAmount } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useSave } from '../../context/useSave';
import { useFormat } from '../../utils/useFormat';
import { useZodForm } from '../../utils/useZodForm';
import { AmountField } from '../forms/TextField';
import { FormDialog, type FormDialogProps } from './FormDialog';

interface Props extends FormDialogProps {
  currency: string;
  rule: z.ZodType<number, number>;
  /** The amount that the field starts with. */
  suggested: number;
  hint?: string;
  send: (amount: number, idempotencyKey: string) => Promise<unknown>;
}

/** Asks for one amount, sends it, and closes. */
export function AmountDialog({
  currency,
  rule,
  suggested,
  hint,
  send,
  children,
  ...dialog
}: Props): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const form = useZodForm(z.object({ amount: typedAmount(rule) }), {
    amount: suggested > 0 ? formatDecimal(suggested, language) : '',
  });
  const save = useSave(send, {
    form,
    fieldOf: {
      insufficient_funds: 'amount',
      refund_too_large: 'amount',
      refund_too_small: 'amount',
    },
    onSuccess: dialog.onClose,
  });
  const submit = form.handleSubmit(({ amount }) => save.run(amount));
  return (
    <FormDialog {...dialog} save={save} onSubmit={submit}>
      {children}
      <AmountField
        control={form.control}
        name="amount"
        label={t('staff.amount')}
        hint={hint}
        currency={currency}
      />
    </FormDialog>
  );
}
