import type { Services } from '../services';
import { queueMail, type Template } from './outbox';

export async function mailAdmins<Facts>(
  tx: Services,
  schoolId: string,
  template: Template<Facts>,
  facts: Facts,
): Promise<number> {
  const admins = await tx.db
    .selectFrom('users')
    .select(['id', 'email', 'language'])
    .where('schoolId', '=', schoolId)
    .where('isAdmin', '=', 1)
    .where('disabledAt', 'is', null)
    .execute();
  await queueMail(
    tx,
    ...admins.map(admin => ({
      to: admin.email,
      about: [admin.id],
      ...template[admin.language](facts),
    })),
  );
  return admins.length;
}
