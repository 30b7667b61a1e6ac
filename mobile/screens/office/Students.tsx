import type { Student, StudentStatus } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { PeriodSwitch } from '../../components/Chips';
import { SearchField } from '../../components/forms/SearchField';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { NoMatch } from '../../components/staff/StudentMatches';
import { StudentRow } from '../../components/staff/StudentRow';
import { EmptyState, Loaded } from '../../components/States';
import { rememberStudent, useSchool } from '../../context/schoolQueries';
import { useStudentSearch } from '../../context/useStudentSearch';
import type { ScreenProps } from '../../models/navigation';
import { layout } from '../../styles/layout';

const STATUSES: StudentStatus[] = ['active', 'archived'];
const TOOLS = [
  { name: 'import', icon: 'upload', screen: 'ImportStudents' },
  { name: 'print', icon: 'printer', screen: 'PrintClass' },
] as const;

const styles = StyleSheet.create({ tool: { flexGrow: 1 } });

export function Students({
  route,
  navigation,
}: ScreenProps<'Students'>): ReactNode {
  const status = route.params?.status ?? 'active';
  const { t } = useTranslation();
  const school = useSchool();
  const search = useStudentSearch({ status, browse: true });
  const none = status === 'active' ? 'none' : 'noneArchived';

  function open(student: Student): void {
    rememberStudent(student);
    navigation.navigate('StudentRecord', { studentId: student.id });
  }

  const header = (
    <>
      <View style={layout.wrap}>
        {TOOLS.map(({ name, icon, screen }) => (
          <Button
            key={name}
            compact
            variant="secondary"
            icon={icon}
            label={t(`office.students.${name}`)}
            style={styles.tool}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </View>
      <PeriodSwitch
        label={t('office.students.show')}
        options={STATUSES.map(value => ({
          value,
          label: t(`office.students.${value}`),
        }))}
        value={status}
        onChange={chosen => navigation.setParams({ status: chosen })}
      />
      <SearchField
        label={t('office.students.search')}
        value={search.text}
        onChangeText={search.setText}
      />
    </>
  );
  const empty = search.term ? (
    <NoMatch />
  ) : (
    <EmptyState
      icon="users"
      title={t(`office.students.${none}`)}
      message={t(`office.students.${none}Help`)}
    />
  );

  return (
    <Screen
      title={t('staff.tabs.students')}
      scroll={false}
      queries={[search.query]}
      action={
        <Button
          compact
          icon="plus"
          label={t('office.students.add')}
          onPress={() => navigation.navigate('NewStudent')}
        />
      }
    >
      <Loaded query={school}>
        {({ currency }) => (
          <PagedList
            query={search.query}
            header={header}
            empty={empty}
            renderRow={(student, first) => (
              <StudentRow
                student={student}
                currency={currency}
                first={first}
                onPress={() => open(student)}
              />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
