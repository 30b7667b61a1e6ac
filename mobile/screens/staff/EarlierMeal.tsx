import {
  field,
  LATE_MEAL_DAYS,
  routes,
  shiftDays,
  type LocalDate,
  type School,
} from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { call } from '../../clients/api';
import { Banner } from '../../components/Banner';
import { SaveButton } from '../../components/forms/SaveButton';
import { Select } from '../../components/forms/Select';
import { Screen } from '../../components/Screen';
import { FundsBanner } from '../../components/staff/FundsBanner';
import { StudentField } from '../../components/staff/StudentField';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { useOnline } from '../../context/connection';
import {
  both,
  useSchool,
  useSchoolDay,
  useStudent,
} from '../../context/schoolQueries';
import { useSave } from '../../context/useSave';
import { toast } from '../../utils/toast';
import { useFormat } from '../../utils/useFormat';
import { useZodForm } from '../../utils/useZodForm';

const lateMeal = z.object({ studentId: field.id, localDate: field.localDate });

function MealForm({
  school: { currency, mealPrice },
  today,
}: {
  school: School;
  today: LocalDate;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const form = useZodForm(lateMeal, { studentId: '', localDate: today });
  const student = useStudent(form.watch('studentId')).data;
  const save = useSave(
    (body: z.output<typeof lateMeal>, idempotencyKey) =>
      call(routes.checkIn, { body, idempotencyKey }),
    {
      form,
      fieldOf: { already_served: 'studentId' },
      onSuccess: ({ transaction }, { localDate }) => {
        toast(t('staff.earlier.done', { name: transaction.studentName }), {
          detail: format.date(localDate),
        });
        // The day stays: an outage leaves a list of names for one day.
        form.reset({ studentId: '', localDate });
      },
    },
  );
  const days = Array.from({ length: LATE_MEAL_DAYS + 1 }, (_, back) =>
    shiftDays(today, -back),
  );

  return (
    <>
      {!online && <Banner kind="warning" message={t('staff.offline')} />}
      <Text color="secondary">
        {t('staff.earlier.help', {
          days: LATE_MEAL_DAYS,
          price: format.money(mealPrice, currency),
        })}
      </Text>
      <Select
        label={t('staff.earlier.day')}
        options={days.map(day => ({
          value: day,
          label: format.day(day, today),
        }))}
        value={form.watch('localDate')}
        onChange={day => {
          form.setValue('localDate', day);
          form.clearErrors();
        }}
      />
      <StudentField
        control={form.control}
        name="studentId"
        label={t('staff.student')}
        currency={currency}
      />
      {student && student.balance < mealPrice && !save.error?.retryable ? (
        <FundsBanner
          studentId={student.id}
          missing={mealPrice - student.balance}
          currency={currency}
        />
      ) : (
        <SaveButton
          save={save}
          label={t('staff.earlier.action')}
          disabled={!online}
          onPress={form.handleSubmit(save.run)}
        />
      )}
    </>
  );
}

export function EarlierMeal(): ReactNode {
  const { t } = useTranslation();
  const context = both(useSchool(), useSchoolDay());
  return (
    <Screen title={t('staff.earlier.title')} queries={[context]}>
      <Loaded query={context}>
        {([school, today]) => <MealForm school={school} today={today} />}
      </Loaded>
    </Screen>
  );
}
