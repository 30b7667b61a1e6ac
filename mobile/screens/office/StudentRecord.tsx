import {
  fullName,
  routes,
  type School,
  type Student,
} from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { BalanceCard, Card, SectionCard } from '../../components/Card';
import { DetailRow } from '../../components/ListRow';
import { AccessCard } from '../../components/office/AccessCard';
import { GuardiansCard } from '../../components/office/GuardiansCard';
import { LeavingCard } from '../../components/office/LeavingCard';
import { MoneyCard } from '../../components/office/MoneyCard';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { TransactionRows } from '../../components/transactions/TransactionRows';
import { both, useSchool, useStudent } from '../../context/schoolQueries';
import { useQuery } from '../../context/useQuery';
import type { ScreenProps } from '../../models/navigation';
import { useAppNavigation } from '../../utils/useAppNavigation';
import { useFormat } from '../../utils/useFormat';

function Details({ student }: { student: Student }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card>
      <View>
        <DetailRow
          label={t('office.form.className')}
          value={student.className || t('staff.noClass')}
        />
        {student.externalId ? (
          <DetailRow
            label={t('office.form.externalId')}
            value={student.externalId}
          />
        ) : null}
        <DetailRow label={t('office.form.cardCode')} value={student.cardCode} />
      </View>
      <Button
        compact
        variant="secondary"
        icon="edit-2"
        label={t('office.record.edit')}
        onPress={() =>
          navigation.navigate('EditStudent', { studentId: student.id })
        }
      />
    </Card>
  );
}

function RecentEntries({ studentId }: { studentId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const recent = useQuery(routes.listStudentTransactions, {
    params: { id: studentId },
    query: { limit: 3 },
  });
  if (recent.data?.items.length === 0) return null;
  return (
    <SectionCard
      title={t('office.record.entries')}
      link={{
        label: t('office.record.allEntries'),
        onPress: () => navigation.navigate('StudentEntries', { studentId }),
      }}
    >
      <Loaded query={recent}>
        {({ items }) => <TransactionRows entries={items} />}
      </Loaded>
    </SectionCard>
  );
}

function Sections({
  student,
  school: { currency, timezone },
}: {
  student: Student;
  school: School;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const active = student.status === 'active';
  if (student.erased)
    return (
      <>
        <Banner message={t('office.record.erasedNotice')} />
        <RecentEntries studentId={student.id} />
        <MoneyCard student={student} currency={currency} />
      </>
    );
  return (
    <>
      {!active && (
        <Banner kind="warning" message={t('office.record.archivedNotice')} />
      )}
      <BalanceCard
        label={t('common.balance')}
        amount={format.money(student.balance, currency)}
      />
      <Details student={student} />
      <GuardiansCard student={student} timezone={timezone} />
      <MoneyCard student={student} currency={currency} />
      <RecentEntries studentId={student.id} />
      {active && <AccessCard student={student} />}
      <LeavingCard student={student} currency={currency} />
    </>
  );
}

export function StudentRecord({
  route,
}: ScreenProps<'StudentRecord'>): ReactNode {
  const { t } = useTranslation();
  const record = both(useStudent(route.params.studentId), useSchool());
  const named = record.data?.[0].erased === false && record.data[0];
  return (
    <Screen
      title={named ? fullName(named) : t('staff.student')}
      queries={[record]}
    >
      <Loaded query={record}>
        {([student, school]) => <Sections student={student} school={school} />}
      </Loaded>
    </Screen>
  );
}
