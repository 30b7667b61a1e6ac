import {
  fullName,
  localDateAt,
  routes,
  type RouteResponse,
  type Student,
} from '@cafeteria/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { call } from '../../clients/api';
import { printLetters } from '../../clients/printing';
import { useQuery } from '../../context/useQuery';
import { layout } from '../../styles/layout';
import { useFormat } from '../../utils/useFormat';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { SectionCard } from '../Card';
import { Dialog } from '../Dialog';
import { ListRow, RowFrame } from '../ListRow';
import { Loaded } from '../States';
import { Text } from '../Text';
import { ActionButton, ActionRow, rowAction } from './actions';

type LinkCode = RouteResponse<typeof routes.createLinkCode>;

const styles = StyleSheet.create({ code: { letterSpacing: 3 } });

function Guardians({ studentId }: { studentId: string }): ReactNode {
  const { t } = useTranslation();
  const guardians = useQuery(routes.listGuardians, {
    params: { id: studentId },
  });
  const none = (
    <RowFrame>
      <Text variant="small" color="muted" style={layout.fill}>
        {t('office.guardians.none')}
      </Text>
    </RowFrame>
  );
  return (
    <Loaded query={guardians}>
      {({ items }) =>
        items.length === 0
          ? none
          : items.map(({ id, name, email }) => (
              <ListRow
                key={id}
                leading={<Avatar name={name} />}
                title={name}
                subtitle={email}
              >
                <ActionButton
                  variant="dangerLink"
                  style={rowAction}
                  label={t('office.guardians.remove')}
                  accessibilityLabel={t('office.guardians.removeNamed', {
                    name,
                  })}
                  action={{
                    question: {
                      title: t('office.guardians.removeTitle', { name }),
                      message: t('office.guardians.removeMessage'),
                      confirmLabel: t('office.guardians.remove'),
                      destructive: true,
                    },
                    perform: () =>
                      call(routes.removeGuardian, {
                        params: { id: studentId, guardianId: id },
                      }),
                    done: t('office.guardians.removed'),
                  }}
                />
              </ListRow>
            ))
      }
    </Loaded>
  );
}

export function GuardiansCard({
  student,
  timezone,
}: {
  student: Student;
  timezone: string;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [link, setLink] = useState<LinkCode | null>(null);
  const { id } = student;
  const close = (): void => setLink(null);
  return (
    <SectionCard title={t('office.guardians.title')}>
      <Guardians studentId={id} />
      {student.status === 'active' && (
        <>
          <ActionRow
            icon="link"
            title={t('office.guardians.newCode')}
            action={{
              invalidates: false,
              perform: () =>
                call(routes.createLinkCode, { params: { id } }).then(setLink),
            }}
          />
          <ActionRow
            icon="printer"
            tone="purple"
            title={t('office.guardians.printLetter')}
            action={{
              invalidates: false,
              perform: () => printLetters({ studentId: id }, fullName(student)),
            }}
          />
        </>
      )}
      {link && (
        <Dialog title={t('office.guardians.codeTitle')} onClose={close}>
          <Text selectable variant="balance" align="center" style={styles.code}>
            {link.code}
          </Text>
          <Text color="secondary">
            {t('office.guardians.codeHelp', {
              date: format.date(localDateAt(link.expiresAt, timezone)),
            })}
          </Text>
          <Button label={t('common.done')} onPress={close} />
        </Dialog>
      )}
    </SectionCard>
  );
}
