import { fullName, type Student } from '@cafeteria/contract';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../utils/useFormat';
import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';
import { Tag } from '../Tag';

interface Props extends Pick<
  ComponentProps<typeof ListRow>,
  'first' | 'onPress' | 'trailing'
> {
  student: Student;
  currency: string;
}

export function StudentRow({ student, currency, ...row }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const name = fullName(student);
  return (
    <ListRow
      {...row}
      leading={<Avatar name={name} />}
      title={name}
      subtitle={[
        student.className || t('staff.noClass'),
        format.money(student.balance, currency),
      ].join(' · ')}
    >
      {student.status === 'archived' && <Tag label={t('staff.archived')} />}
    </ListRow>
  );
}
