import {
  errorText,
  type Transaction,
  type TransactionDetail,
} from '@cafeteria/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../context/connection';
import { useSchoolDay, useStudent } from '../../context/schoolQueries';
import { useUser } from '../../context/useUser';
import { useFormat } from '../../utils/useFormat';
import { Button } from '../Button';
import { Loaded } from '../States';
import { Text } from '../Text';
import { RefundDialog } from './RefundDialog';
import { UndoDialog } from './UndoDialog';

function UndoAction({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { isAdmin } = useUser();
  const online = useOnline();
  const [open, setOpen] = useState(false);
  const today = useSchoolDay().data;

  if (!isAdmin && today && transaction.listedOn < today)
    return (
      <Text variant="small" color="muted" align="center">
        {errorText('undo_needs_admin', language)}
      </Text>
    );
  return (
    <>
      <Button
        variant="secondary"
        icon="rotate-ccw"
        label={t('staff.undo.open')}
        disabled={!online}
        onPress={() => setOpen(true)}
      />
      {open && (
        <UndoDialog transaction={transaction} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

function RefundAction({
  transaction,
  topupId,
}: {
  transaction: Transaction;
  topupId: string;
}): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const [open, setOpen] = useState(false);
  const student = useStudent(transaction.studentId);
  return (
    <Loaded query={student}>
      {({ balance }) => (
        <>
          <Button
            variant="secondary"
            icon="corner-up-left"
            label={t('staff.refund.title')}
            disabled={!online}
            onPress={() => setOpen(true)}
          />
          {open && (
            <RefundDialog
              transaction={transaction}
              topupId={topupId}
              balance={balance}
              onClose={() => setOpen(false)}
            />
          )}
        </>
      )}
    </Loaded>
  );
}

/** What staff can do about an entry, under its receipt. Others see nothing. */
export function EntryActions({
  detail: { transaction },
}: {
  detail: TransactionDetail;
}): ReactNode {
  const { role, isAdmin } = useUser();
  const { type, status, topupId } = transaction;
  if (role !== 'staff' || status !== 'succeeded') return null;
  if (type === 'meal' || type === 'topup_counter')
    return <UndoAction transaction={transaction} />;
  if (type === 'topup_online' && topupId && isAdmin)
    return <RefundAction transaction={transaction} topupId={topupId} />;
  return null;
}
