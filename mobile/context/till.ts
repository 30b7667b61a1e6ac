import type { Scan, Transaction } from '@cafeteria/contract';
import { create } from 'zustand';
import { useSession } from './session';

interface Till {
  /** What Scan hands to Confirm meal. A ticket does not belong in an address. */
  scan: Scan | null;
  /** What Confirm meal hands back, for the result and its Undo. */
  served: Transaction | null;
}

const EMPTY: Till = { scan: null, served: null };

export const useTill = create<Till>(() => EMPTY);

export function forgetServed(transactionId: string): void {
  if (useTill.getState().served?.id === transactionId)
    useTill.setState({ served: null });
}

useSession.subscribe((now, before) => {
  if (now.user?.id !== before.user?.id) useTill.setState(EMPTY);
});
