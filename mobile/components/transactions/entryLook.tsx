import type {
  Transaction,
  TransactionStatus,
  TransactionType,
} from '@cafeteria/contract';
import type { ReactNode } from 'react';
import type { TextColor, Tone } from '../../styles/colors';
import type { TextVariant } from '../../styles/type';
import { useFormat } from '../../utils/useFormat';
import type { IconName } from '../icons/Icon';
import { RoundIcon } from '../icons/RoundIcon';
import { Text } from '../Text';

const ICONS: Record<TransactionType, { name: IconName; tone: Tone }> = {
  meal: { name: 'coffee', tone: 'orange' },
  topup_online: { name: 'credit-card', tone: 'green' },
  topup_counter: { name: 'plus', tone: 'green' },
  refund: { name: 'corner-up-left', tone: 'purple' },
  reversal: { name: 'rotate-ccw', tone: 'purple' },
  chargeback: { name: 'alert-triangle', tone: 'red' },
  transfer: { name: 'repeat', tone: 'blue' },
  opening_balance: { name: 'flag', tone: 'blue' },
};

export const STATUS_TONES: Record<TransactionStatus, Tone> = {
  pending: 'orange',
  succeeded: 'green',
  failed: 'red',
  reversed: 'grey',
};

function amountColor({ seq, amount }: Transaction): TextColor {
  if (seq === null) return 'muted';
  return amount > 0 ? 'green' : 'primary';
}

export function EntryIcon({
  entry,
  size,
}: {
  entry: Transaction;
  size?: number;
}): ReactNode {
  const { name, tone } = ICONS[entry.type];
  return (
    <RoundIcon
      name={name}
      tone={entry.seq === null ? 'grey' : tone}
      size={size}
    />
  );
}

export function EntryAmount({
  entry,
  variant = 'strong',
}: {
  entry: Transaction;
  variant?: TextVariant;
}): ReactNode {
  const format = useFormat();
  return (
    <Text
      variant={variant}
      color={amountColor(entry)}
      style={
        entry.status === 'failed' && { textDecorationLine: 'line-through' }
      }
    >
      {format.signedMoney(entry.amount, entry.currency)}
    </Text>
  );
}
