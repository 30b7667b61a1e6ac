import { fullName, type LocalDate } from '@cafeteria/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStudent } from '../../context/schoolQueries';
import { periodOf, TRANSACTION_TYPES } from '../../data/staffHistoryFilter';
import type { StaffHistoryParams } from '../../models/staffParams';
import { layout } from '../../styles/layout';
import { useFormat } from '../../utils/useFormat';
import { Button } from '../Button';
import { DateRangeDialog } from '../calendar/DateRangeDialog';
import { Chip, PeriodSwitch } from '../Chips';
import { Dialog } from '../Dialog';
import { MenuChip } from '../MenuChip';
import { StudentChoice } from './StudentChoice';

interface Props {
  params: StaffHistoryParams;
  today: LocalDate;
  currency: string;
  onChange: (change: StaffHistoryParams) => void;
}

export function HistoryFilters({
  params,
  today,
  currency,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [dialog, setDialog] = useState<'dates' | 'student' | null>(null);
  const student = useStudent(params.studentId).data;
  const { from, to } = params;
  const dates = from && to ? { from, to } : undefined;
  const close = (): void => setDialog(null);

  const chooseStudent = (studentId?: string): void => {
    onChange({ studentId });
    close();
  };

  return (
    <>
      <PeriodSwitch
        label={t('staff.history.period')}
        options={[
          { value: 'today', label: t('common.today') },
          { value: 'month', label: t('staff.history.month') },
          { value: 'all', label: t('staff.history.all') },
        ]}
        value={periodOf(params)}
        onChange={period =>
          onChange({
            period: period === 'month' || period === 'all' ? period : undefined,
            from: undefined,
            to: undefined,
          })
        }
      />
      <View style={layout.wrap}>
        <Chip
          icon="calendar"
          label={dates ? format.range(dates) : t('staff.history.dates')}
          selected={Boolean(dates)}
          onPress={() => setDialog('dates')}
        />
        <Chip
          icon="user"
          label={student ? fullName(student) : t('staff.student')}
          selected={Boolean(params.studentId)}
          onPress={() => setDialog('student')}
        />
        <MenuChip
          chosenLabel={params.type && format.labels.type[params.type]}
          label={t('staff.history.type')}
          options={[
            { value: undefined, label: t('staff.history.allTypes') },
            ...TRANSACTION_TYPES.map(value => ({
              value,
              label: format.labels.type[value],
            })),
          ]}
          value={params.type}
          onChange={type => onChange({ type })}
        />
      </View>
      {dialog === 'dates' && (
        <DateRangeDialog
          value={dates}
          today={today}
          onChange={range => onChange({ ...range, period: undefined })}
          onClose={close}
        />
      )}
      {dialog === 'student' && (
        <Dialog title={t('staff.history.chooseStudent')} onClose={close}>
          <StudentChoice
            label={t('staff.student')}
            currency={currency}
            value=""
            onChange={chooseStudent}
          />
          <Button
            variant="secondary"
            label={t('staff.history.allStudents')}
            onPress={() => chooseStudent()}
          />
          <Button variant="link" label={t('common.close')} onPress={close} />
        </Dialog>
      )}
    </>
  );
}
