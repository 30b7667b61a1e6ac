import {
  formatDecimal,
  routes,
  thresholdAmount,
  typedAmount,
  type Child,
} from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { call } from '../../../clients/api';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { SaveButton } from '../../../components/forms/SaveButton';
import { AmountField } from '../../../components/forms/TextField';
import { useSave } from '../../../context/useSave';
import { toast } from '../../../utils/toast';
import { useFormat } from '../../../utils/useFormat';
import { useZodForm } from '../../../utils/useZodForm';

const schema = z.object({ lowThreshold: typedAmount(thresholdAmount) });

export function ThresholdDialog({
  child,
  onClose,
}: {
  child: Child;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const form = useZodForm(schema, {
    lowThreshold: formatDecimal(child.lowThreshold, language),
  });
  const save = useSave(
    (body: z.output<typeof schema>) =>
      call(routes.updateChild, { params: { id: child.id }, body }),
    {
      form,
      onSuccess() {
        onClose();
        toast(t('common.saved'));
      },
    },
  );
  const submit = form.handleSubmit(save.run);

  return (
    <Dialog title={t('parent.threshold.title')} onClose={onClose}>
      <AmountField
        control={form.control}
        name="lowThreshold"
        currency={child.currency}
        label={t('parent.threshold.label')}
        hint={t('parent.threshold.hint', { name: child.firstName })}
        selectTextOnFocus
        onSubmitEditing={() => submit()}
      />
      <SaveButton save={save} label={t('common.save')} onPress={submit} />
      <Button variant="link" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
