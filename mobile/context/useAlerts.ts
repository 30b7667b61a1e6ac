import { routes, type Child, type Page } from '@cafeteria/contract';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { notifier } from '../clients/notifier';
import { pollingGateway, stopPolling } from '../clients/pushGateway';
import { storedValue } from '../storage/storedValue';
import { toast } from '../utils/toast';
import { invalidate, readReply, useCache } from './cache';
import { useSession } from './session';
import { useAlertPermission } from './useAlertPermission';

/** One toast shows at a time, so alerts that come together take turns. */
const TOAST_TURN_MS = 6000;

const askedBefore = storedValue<true>('askedForAlerts');

/** Asks once, when there is a child to be alerted about. */
function useFirstRequest(wanted: boolean): void {
  const hasChild = useCache(() =>
    Boolean(readReply<Page<Child>>(routes.listChildren.path)?.items.length),
  );
  const { permission, request } = useAlertPermission();
  useEffect(() => {
    if (!wanted || !hasChild || permission !== 'undetermined') return;
    void askedBefore.read().then(async asked => {
      if (asked) return;
      await askedBefore.write(true);
      await request();
    });
  }, [wanted, hasChild, permission, request]);
}

/** Delivers a parent's low-balance alerts for as long as it is mounted. */
export function useAlerts(
  wanted: boolean,
  openChild: (studentId: string) => void,
): void {
  useFirstRequest(wanted);

  useEffect(() => {
    if (!wanted) return undefined;
    // Alerts are emailed too, so a set-up that fails is not worth an interruption.
    void Promise.allSettled([
      pollingGateway.register(randomUUID()),
      notifier.setBackgroundChecks(true),
    ]);
    return () => {
      stopPolling();
      const { user } = useSession.getState();
      // Android also unmounts the app when its window closes; checks must go on then.
      if (user?.notificationsEnabled) return;
      void Promise.allSettled([
        user && pollingGateway.unregister(),
        notifier.setBackgroundChecks(false),
        notifier.dismissAll(),
      ]);
    };
  }, [wanted]);

  useEffect(() => {
    if (!wanted) return undefined;
    const timers: ReturnType<typeof setTimeout>[] = [];
    let nextTurn = 0;
    const stopOpening = notifier.onOpened(openChild);
    const stopShowing = pollingGateway.onMessage(async message => {
      invalidate();
      if (await notifier.show(message)) return;
      const wait = Math.max(nextTurn - Date.now(), 0);
      nextTurn = Date.now() + wait + TOAST_TURN_MS;
      const show = (): void =>
        toast(message.title, {
          kind: 'info',
          detail: message.body,
          onPress: () => openChild(message.studentId),
        });
      timers.push(setTimeout(show, wait));
    });
    return () => {
      stopOpening();
      stopShowing();
      timers.forEach(clearTimeout);
    };
  }, [wanted, openChild]);
}
