import { routes } from '@cafeteria/contract';
import type * as z from 'zod';
import { call } from '../../clients/api';
import { setUser, useSession } from '../../context/session';

export async function saveAccount(
  body: z.input<typeof routes.updateAccount.body>,
): Promise<void> {
  const user = await call(routes.updateAccount, { body });
  // The user may have signed out while the reply was on its way.
  if (useSession.getState().user?.id === user.id) setUser(user);
}
