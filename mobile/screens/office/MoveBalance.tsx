import { anyAmount, routes, typedAmount } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { call } from '../../clients/api';
import { SaveButton } from '../../components/forms/SaveButton';
import { AmountField } from '../../components/forms/TextField';
import { Screen } from '../../components/Screen';
import { StudentChoice } from '../../components/staff/StudentChoice';
import { StudentField } from '../../components/staff/StudentField';
import { Loaded } from '../../components/States';
import { useOnline } from '../../context/connection';
import { useSchool } from '../../context/schoolQueries';
import { useDiscardGuard } from '../../context/useDiscardGuard';
import { useSave } from '../../context/useSave';
import type { ScreenProps } from '../../models/navigation';
import { toast } from '../../utils/toast';
import { useFormat } from '../../utils/useFormat';
import { useZodForm } from '../../utils/useZodForm';

const move = z.object({
  toStudentId: routes.transfer.body.shape.toStudentId,
  amount: typedAmount(anyAmount),
});

export function MoveBalance({
  route,
  navigation,
}: ScreenProps<'MoveBalance'>): ReactNode {
  const fromStudentId = route.params.studentId;
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const school = useSchool();
  const form = useZodForm(move, { toStudentId: '', amount: '' });
  const save = useSave(
    (fields: z.output<typeof move>, idempotencyKey) =>
      call(routes.transfer, {
        body: { ...fields, fromStudentId },
        idempotencyKey,
      }),
    {
      form,
      fieldOf: { insufficient_funds: 'amount' },
      onSuccess: ({ transactions: [entry] }, { amount }) => {
        if (entry)
          toast(
            t('office.move.done', {
              amount: format.money(amount, entry.currency),
            }),
          );
      },
      leave: () => navigation.goBack(),
    },
  );
  useDiscardGuard(form.formState.isDirty && !save.busy);

  return (
    <Screen title={t('office.move.title')} queries={[school]}>
      <Loaded query={school}>
        {({ currency }) => (
          <>
            <StudentChoice
              label={t('office.move.from')}
              currency={currency}
              value={fromStudentId}
            />
            <StudentField
              control={form.control}
              name="toStudentId"
              label={t('office.move.to')}
              currency={currency}
            />
            <AmountField
              control={form.control}
              name="amount"
              label={t('staff.amount')}
              currency={currency}
            />
            <SaveButton
              save={save}
              label={t('office.move.action')}
              disabled={!online}
              onPress={form.handleSubmit(save.run)}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
