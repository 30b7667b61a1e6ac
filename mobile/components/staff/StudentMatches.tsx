import type { Student } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { rememberStudent } from '../../context/schoolQueries';
import type { StudentSearch } from '../../context/useStudentSearch';
import { Card } from '../Card';
import { RowFrame } from '../ListRow';
import { EmptyState, Loaded } from '../States';
import { Text } from '../Text';
import { StudentRow } from './StudentRow';

export function NoMatch(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      tone="grey"
      title={t('staff.search.noMatch')}
      message={t('staff.search.noMatchHelp')}
    />
  );
}

interface Props {
  search: StudentSearch;
  currency: string;
  onPick: (student: Student) => void;
}

/** The first few students that a search finds. */
export function StudentMatches({ search, currency, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  if (!search.term) return null;

  function pick(student: Student): void {
    rememberStudent(student);
    search.setText('');
    onPick(student);
  }

  return (
    <Card flush>
      <Loaded query={search.query}>
        {({ items }) =>
          items.length === 0 ? (
            <NoMatch />
          ) : (
            items.map((student, index) => (
              <StudentRow
                key={student.id}
                student={student}
                currency={currency}
                first={index === 0}
                onPress={() => pick(student)}
              />
            ))
          )
        }
      </Loaded>
      {search.query.hasMore && (
        <RowFrame>
          <Text variant="small" color="muted">
            {t('staff.search.more')}
          </Text>
        </RowFrame>
      )}
    </Card>
  );
}
