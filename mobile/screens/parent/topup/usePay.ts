import { routes, type Topup } from '@cafeteria/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { rememberOpened, startPayment } from '../../../clients/payments';
import { paymentSheet } from '../../../clients/paymentSheet';
import { setCached } from '../../../context/cache';
import { useSave, type SaveState } from '../../../context/useSave';
import type { TopupRequest } from '../../../models/payment';
import { toast } from '../../../utils/toast';
import { useAppNavigation } from '../../../utils/useAppNavigation';

interface Pay extends SaveState {
  /** The request that `error` is about. */
  sent: TopupRequest | undefined;
  /** Starts a payment, opens its page, and moves on to its screen. */
  start: (request: TopupRequest) => void;
  reopen: (topup: Topup) => void;
}

/** Call either function in the tap itself, with nothing awaited before it. */
export function usePay(): Pay {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [sent, setSent] = useState<TopupRequest>();

  function reopen({ id, payable, paymentUrl }: Topup): void {
    if (!payable || !paymentUrl) paymentSheet.close();
    else if (paymentSheet.show(paymentUrl)) void rememberOpened(id);
    else toast(t('topup.blocked'), { kind: 'error' });
  }

  const save = useSave((request: TopupRequest) => startPayment(request), {
    onSuccess(topup) {
      // A parent who left meanwhile finds the payment on Home.
      if (!navigation.isFocused()) {
        paymentSheet.close();
        return;
      }
      setCached(routes.getTopup, { params: { id: topup.id } }, topup);
      reopen(topup);
      navigation.replace('Payment', { topupId: topup.id });
    },
    onError: paymentSheet.close,
  });

  function start(request: TopupRequest): void {
    paymentSheet.reserve();
    setSent(request);
    void save.run(request);
  }

  return { busy: save.busy, error: save.error, sent, start, reopen };
}
