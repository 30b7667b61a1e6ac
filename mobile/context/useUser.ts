import type { User } from '@cafeteria/contract';
import { createContext, use } from 'react';

export const UserContext = createContext<User | null>(null);

/** The signed-in user, for screens that only such a user can reach. */
export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('This screen needs a signed-in user');
  return user;
}
