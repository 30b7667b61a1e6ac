import type { StudentStatus } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStudent } from '../../context/schoolQueries';
import { useStudentSearch } from '../../context/useStudentSearch';
import { layout } from '../../styles/layout';
import { IconButton } from '../Button';
import { Card } from '../Card';
import { FieldError } from '../forms/FieldError';
import { SearchField } from '../forms/SearchField';
import { Loaded } from '../States';
import { Text } from '../Text';
import { StudentMatches } from './StudentMatches';
import { StudentRow } from './StudentRow';

interface Props {
  label: string;
  currency: string;
  /** A student's id, or empty while none is chosen. */
  value: string;
  /** Without it the student cannot be changed. */
  onChange?: (studentId: string) => void;
  /** Narrows the search. */
  status?: StudentStatus;
  invalid?: string;
}

/** A search until a student is chosen, and then that student. */
export function StudentChoice({
  label,
  currency,
  value,
  onChange,
  status,
  invalid,
}: Props): ReactNode {
  const { t } = useTranslation();
  const search = useStudentSearch({ status });
  const chosen = useStudent(value);
  const change = onChange && (
    <IconButton
      icon="x"
      label={t('staff.search.changeStudent')}
      onPress={() => onChange('')}
    />
  );

  return (
    <View role="group" aria-label={label} style={layout.tightStack}>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      {value ? (
        <Card flush>
          <Loaded query={chosen}>
            {student => (
              <StudentRow
                first
                student={student}
                currency={currency}
                trailing={change}
              />
            )}
          </Loaded>
        </Card>
      ) : (
        <>
          <SearchField
            label={t('staff.search.label')}
            value={search.text}
            onChangeText={search.setText}
          />
          <StudentMatches
            search={search}
            currency={currency}
            onPick={student => onChange?.(student.id)}
          />
        </>
      )}
      <FieldError
        error={invalid === 'required' ? t('staff.search.choose') : invalid}
      />
    </View>
  );
}
