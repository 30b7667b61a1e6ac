import * as z from 'zod';
import { user } from '../entities';
import * as field from '../fields';
import type { Route } from '../route';

/** Stored with each consent. Change it whenever the notice's text changes. */
export const PRIVACY_NOTICE_VERSION = '2027-01';

const challenge = z.object({ challengeId: field.id });
const session = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user,
});
export type Session = z.output<typeof session>;

const newAccount = z.object({
  name: field.personName,
  password: field.newPassword,
  consent: field.consent,
  language: field.language.optional(),
});

export const accountRoutes = {
  register: {
    method: 'POST',
    path: '/auth/register',
    summary: 'Start a parent account, and email a code',
    audience: 'anyone',
    body: newAccount.extend({ email: field.email }),
    response: challenge,
  },
  login: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Check a password, and email a code',
    audience: 'anyone',
    body: z.object({ email: field.email, password: field.password }),
    response: challenge,
  },
  resendCode: {
    method: 'POST',
    path: '/auth/resend-code',
    summary: 'Email a new code for the same challenge',
    audience: 'anyone',
    body: challenge,
    response: challenge,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify-code',
    summary: 'Trade the emailed code for a session',
    audience: 'anyone',
    body: challenge.extend({ code: field.emailedCode }),
    response: session,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    audience: 'anyone',
    body: z.object({ refreshToken: field.token }),
    response: session,
  },
  logout: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End the session of the refresh token, or else of the bearer',
    audience: 'anyone',
    body: z.object({ refreshToken: field.token.optional() }),
    response: field.done,
  },
  forgotPassword: {
    method: 'POST',
    path: '/auth/forgot',
    summary: 'Email a link to /app/reset?token=',
    audience: 'anyone',
    body: z.object({ email: field.email }),
    response: field.done,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset',
    summary: 'Set a new password, and end every session',
    audience: 'anyone',
    body: z.object({ token: field.token, password: field.newPassword }),
    response: field.done,
  },
  acceptInvitation: {
    method: 'POST',
    path: '/auth/accept-invitation',
    summary: 'Open the account behind a link to /app/invitation?token=',
    audience: 'anyone',
    body: newAccount.extend({ token: field.token }),
    response: session,
  },
  getAccount: {
    method: 'GET',
    path: '/account',
    summary: 'The signed-in user',
    audience: 'user',
    response: user,
  },
  updateAccount: {
    method: 'PATCH',
    path: '/account',
    summary: 'Change the name, the language or the alerts switch',
    audience: 'user',
    body: z
      .object({
        name: field.personName,
        language: field.language,
        notificationsEnabled: z.boolean(),
      })
      .partial(),
    response: user,
  },
  changePassword: {
    method: 'POST',
    path: '/account/password',
    summary: 'Change the password, and end the other sessions',
    audience: 'user',
    body: z.object({
      currentPassword: field.password,
      password: field.newPassword,
    }),
    response: field.done,
  },
  exportAccount: {
    method: 'GET',
    path: '/account/export.json',
    summary: 'Everything held about the signed-in user',
    audience: 'user',
    file: 'application/json',
  },
  deleteAccount: {
    method: 'POST',
    path: '/account/deletion',
    summary: 'Disable the account now, and have it erased',
    audience: 'user',
    body: z.object({ password: field.password }),
    response: field.done,
  },
} as const satisfies Record<string, Route>;
