import { fullName, routes } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { TransactionList } from '../../components/transactions/TransactionList';
import { useSchoolDay, useStudent } from '../../context/schoolQueries';
import { usePagedQuery } from '../../context/usePagedQuery';
import type { ScreenProps } from '../../models/navigation';

export function StudentEntries({
  route,
}: ScreenProps<'StudentEntries'>): ReactNode {
  const id = route.params.studentId;
  const { t } = useTranslation();
  const student = useStudent(id).data;
  const today = useSchoolDay().data;
  const entries = usePagedQuery(routes.listStudentTransactions, {
    params: { id },
  });
  return (
    <Screen
      title={student ? fullName(student) : t('office.record.entries')}
      scroll={false}
      queries={[entries]}
    >
      <TransactionList
        query={entries}
        today={today}
        empty={
          <EmptyState
            title={t('office.record.noEntries')}
            message={t('office.record.noEntriesHelp')}
          />
        }
      />
    </Screen>
  );
}
