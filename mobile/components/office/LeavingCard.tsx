import {
  errorText,
  fullName,
  routes,
  type Student,
  type StudentStatus,
} from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../../clients/api';
import { clearCache } from '../../context/cache';
import { useFormat } from '../../utils/useFormat';
import { SectionCard } from '../Card';
import { ListRow } from '../ListRow';
import { ActionRow } from './actions';

export function LeavingCard({
  student,
  currency,
}: {
  student: Student;
  currency: string;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const name = fullName(student);
  const params = { id: student.id };
  const setStatus = (status: StudentStatus): Promise<Student> =>
    call(routes.updateStudent, { params, body: { status } });

  if (student.status === 'active')
    return (
      <SectionCard title={t('office.record.leaving')}>
        <ActionRow
          icon="archive"
          tone="grey"
          title={t('office.record.archive')}
          action={{
            question: {
              title: t('office.record.archiveTitle', { name }),
              message: t('office.record.archiveMessage', {
                balance: format.money(student.balance, currency),
              }),
              confirmLabel: t('office.record.archive'),
            },
            perform: () => setStatus('archived'),
            done: t('office.record.archived'),
          }}
        />
      </SectionCard>
    );

  const erase = { icon: 'trash-2', title: t('office.record.erase') } as const;
  return (
    <SectionCard title={t('office.record.leaving')}>
      <ActionRow
        icon="rotate-ccw"
        title={t('office.record.restore')}
        action={{
          perform: () => setStatus('active'),
          done: t('office.record.restored'),
        }}
      />
      {student.balance > 0 ? (
        <ListRow
          {...erase}
          tone="grey"
          subtitle={errorText('student_has_balance', format.language)}
        />
      ) : (
        <ActionRow
          {...erase}
          tone="red"
          action={{
            question: {
              title: t('office.record.eraseTitle', { name }),
              message: t('office.record.eraseMessage'),
              confirmLabel: t('office.record.eraseAction'),
              destructive: true,
            },
            // The name must not live on in this device's saved lists.
            perform: () =>
              call(routes.eraseStudent, { params }).then(clearCache),
            done: t('office.record.erased'),
          }}
        />
      )}
    </SectionCard>
  );
}
