import { routes, type Scan } from '@cafeteria/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { call } from '../clients/api';
import type { ApiError } from '../models/ApiError';
import { useOnline } from './connection';
import { useTill } from './till';
import { useSave } from './useSave';

export interface MealTicket {
  scan: Scan | null;
  /** Why there is no ticket, as when the student was already served. */
  refusal: ApiError | null;
  renew: () => void;
}

/** Takes the ticket that Scan got, or after a search or a reload asks for one. */
export function useMealTicket(studentId: string): MealTicket {
  const online = useOnline();
  const [scan, setScan] = useState(() => {
    const handed = useTill.getState().scan;
    return handed?.student.id === studentId ? handed : null;
  });
  const lookUp = useSave(() => call(routes.scan, { body: { studentId } }), {
    invalidates: false,
    onSuccess: setScan,
  });

  function renew(): void {
    setScan(null);
    void lookUp.run();
  }

  const fillIn = useEffectEvent(() => {
    if (!scan) void lookUp.run();
  });
  useEffect(() => {
    useTill.setState({ scan: null });
    if (online) fillIn();
  }, [online]);

  return { scan, refusal: lookUp.error, renew };
}
