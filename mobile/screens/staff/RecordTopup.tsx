import { counterAmount, routes, typedAmount } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type * as z from 'zod';
import { call } from '../../clients/api';
import { Banner } from '../../components/Banner';
import { Chips } from '../../components/Chips';
import { SaveButton } from '../../components/forms/SaveButton';
import { AmountField } from '../../components/forms/TextField';
import { Screen } from '../../components/Screen';
import { StudentField } from '../../components/staff/StudentField';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { useOnline } from '../../context/connection';
import { useSchool } from '../../context/schoolQueries';
import { useDiscardGuard } from '../../context/useDiscardGuard';
import { useSave } from '../../context/useSave';
import type { ScreenProps } from '../../models/navigation';
import { layout } from '../../styles/layout';
import { toast } from '../../utils/toast';
import { useFormat } from '../../utils/useFormat';
import { useZodForm } from '../../utils/useZodForm';

const { body: topup } = routes.recordCounterTopup;
const typedTopup = topup.extend({ amount: typedAmount(counterAmount) });

export function RecordTopup({
  route,
  navigation,
}: ScreenProps<'RecordTopup'>): ReactNode {
  const studentId = route.params?.studentId;
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const school = useSchool();
  const form = useZodForm(typedTopup, {
    studentId: studentId ?? '',
    amount: '',
    method: 'cash',
  });
  const save = useSave(
    (body: z.output<typeof topup>, idempotencyKey) =>
      call(routes.recordCounterTopup, { body, idempotencyKey }),
    {
      form,
      onSuccess: ({ transaction: { amount, currency, studentName } }) => {
        toast(
          t('staff.topup.done', {
            amount: format.money(amount, currency),
            name: studentName,
          }),
        );
      },
      leave: () => navigation.goBack(),
    },
  );
  useDiscardGuard(form.watch('amount') !== '' && !save.busy);

  return (
    <Screen title={t('staff.topup.title')} queries={[school]}>
      {!online && <Banner kind="warning" message={t('staff.offline')} />}
      <Loaded query={school}>
        {({ currency }) => (
          <>
            <StudentField
              control={form.control}
              name="studentId"
              label={t('staff.student')}
              currency={currency}
              fixed={Boolean(studentId)}
            />
            {/* Enter does not save: a scanner ends a stray barcode with it. */}
            <AmountField
              control={form.control}
              name="amount"
              label={t('staff.amount')}
              currency={currency}
            />
            <View style={layout.tightStack}>
              <Text variant="label" color="secondary">
                {t('staff.topup.method')}
              </Text>
              <Chips
                label={t('staff.topup.method')}
                options={topup.shape.method.options.map(value => ({
                  value,
                  label: format.labels.method[value],
                }))}
                value={form.watch('method')}
                onChange={method => form.setValue('method', method)}
              />
            </View>
            <SaveButton
              save={save}
              label={t('staff.topup.action')}
              disabled={!online}
              onPress={form.handleSubmit(save.run)}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
