import { routes } from '@cafeteria/contract';
import { sessionIdOfBearer } from '../access/actor';
import { endpoint, type Endpoint } from '../access/endpoint';
import { toBit } from '../db/schema';
import { listAlerts } from '../notifications/alerts';
import type { Services } from '../services';
import { answerChallenge, resendCode } from './challenges';
import { acceptInvitation } from './invitations';
import {
  changePassword,
  resetPassword,
  sendResetLink,
} from './passwordChanges';
import {
  endSession,
  refreshSession,
  sessionIdOfRefreshToken,
} from './sessions';
import { register, signIn } from './signIn';
import { loadUser, viewUser } from './users';

export function accountEndpoints(services: Services): Endpoint[] {
  const { db, clock } = services;
  return [
    endpoint(routes.register, call => register(services, call)),
    endpoint(routes.login, call => signIn(services, call)),
    endpoint(routes.resendCode, ({ body }) =>
      resendCode(services, body.challengeId),
    ),
    endpoint(routes.verifyCode, ({ body }) =>
      answerChallenge(services, body.challengeId, body.code),
    ),
    endpoint(routes.refresh, ({ body }) =>
      refreshSession(services, body.refreshToken),
    ),
    endpoint(routes.logout, async ({ body, headers }) => {
      const sessionId = body.refreshToken
        ? await sessionIdOfRefreshToken(services, body.refreshToken)
        : sessionIdOfBearer(services, headers.authorization);
      if (sessionId) await endSession(services, sessionId);
    }),
    endpoint(routes.forgotPassword, ({ body }) =>
      sendResetLink(services, body.email),
    ),
    endpoint(routes.resetPassword, call => resetPassword(services, call)),
    endpoint(routes.acceptInvitation, call => acceptInvitation(services, call)),

    endpoint(routes.getAccount, async ({ actor }) =>
      viewUser(await loadUser(services, actor.userId)),
    ),
    endpoint(routes.updateAccount, async ({ actor, body }) => {
      const { notificationsEnabled: wantsAlerts, ...rest } = body;
      if (Object.keys(body).length > 0)
        await db
          .updateTable('users')
          .set({
            ...rest,
            notificationsEnabled:
              wantsAlerts === undefined ? undefined : toBit(wantsAlerts),
          })
          .where('id', '=', actor.userId)
          .execute();
      return viewUser(await loadUser(services, actor.userId));
    }),
    endpoint(routes.changePassword, ({ actor, body }) =>
      changePassword(services, actor, body),
    ),

    endpoint(routes.registerDevice, async ({ actor, body }) => {
      const device = { ...body, updatedAt: clock.now() };
      await db
        .insertInto('devices')
        .values({ sessionId: actor.sessionId, userId: actor.userId, ...device })
        .onConflict(conflict =>
          conflict.column('sessionId').doUpdateSet(device),
        )
        .execute();
    }),
    endpoint(routes.unregisterDevice, async ({ actor }) => {
      await db
        .deleteFrom('devices')
        .where('sessionId', '=', actor.sessionId)
        .execute();
    }),
    endpoint(routes.listNotifications, ({ actor, query }) =>
      listAlerts(services, actor.userId, query),
    ),
  ];
}
