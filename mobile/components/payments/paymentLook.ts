import type { PaymentState } from '../../data/payments';
import type { Tone } from '../../styles/colors';
import type { IconName } from '../icons/Icon';

export const PAYMENT_LOOKS: Record<
  PaymentState,
  { icon: IconName; tone: Tone }
> = {
  starting: { icon: 'pause', tone: 'orange' },
  awaiting_payment: { icon: 'credit-card', tone: 'blue' },
  processing: { icon: 'clock', tone: 'orange' },
  paid_unconfirmed: { icon: 'clock', tone: 'orange' },
  being_checked: { icon: 'search', tone: 'orange' },
  declined: { icon: 'x', tone: 'red' },
  not_completed: { icon: 'x', tone: 'grey' },
  closed_by_school: { icon: 'archive', tone: 'grey' },
  succeeded: { icon: 'check', tone: 'green' },
};
