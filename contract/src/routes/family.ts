import * as z from 'zod';
import { child } from '../entities';
import * as field from '../fields';
import { thresholdAmount } from '../money';
import type { Route } from '../route';

const qrCode = z.object({ code: z.string(), expiresAt: field.instant });

const notification = z.object({
  id: field.id,
  kind: z.enum(['low_balance']),
  studentId: field.id,
  title: z.string(),
  body: z.string(),
  createdAt: field.instant,
});
export type Notification = z.output<typeof notification>;

export const familyRoutes = {
  listChildren: {
    method: 'GET',
    path: '/children',
    summary: 'A parent’s children, with their balances',
    audience: 'parent',
    response: field.pageOf(child),
  },
  linkChild: {
    method: 'POST',
    path: '/link',
    summary: 'Link a child with the school’s code',
    audience: 'parent',
    body: z.object({ code: field.linkCode }),
    response: child,
  },
  updateChild: {
    method: 'PATCH',
    path: '/children/:id',
    summary: 'Set the low-balance threshold',
    audience: 'parent',
    params: field.byId,
    body: z.object({ lowThreshold: thresholdAmount }),
    response: child,
  },
  unlinkChild: {
    method: 'DELETE',
    path: '/children/:id',
    summary: 'Unlink a child',
    audience: 'parent',
    params: field.byId,
    response: field.done,
  },
  getOwnStudent: {
    method: 'GET',
    path: '/account/student',
    summary: 'A student’s own balance',
    audience: 'student',
    response: child,
  },
  getQrCodes: {
    method: 'GET',
    path: '/students/:id/qr',
    summary: 'A student’s current QR code and the next 30',
    audience: 'student',
    params: field.byId,
    response: qrCode.extend({
      upcoming: z.array(qrCode),
      serverTime: field.instant,
    }),
  },
  registerDevice: {
    method: 'POST',
    path: '/devices',
    summary: 'Register this session’s device; signing out removes it',
    audience: 'user',
    body: z.object({
      platform: z.enum(['ios', 'android', 'web']),
      token: field.token,
    }),
    response: field.done,
  },
  unregisterDevice: {
    method: 'DELETE',
    path: '/devices',
    summary: 'Forget this session’s device',
    audience: 'user',
    response: field.done,
  },
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary:
      'Alerts after the cursor, oldest first. To poll, pass the last id seen',
    audience: 'user',
    query: z.object(field.paging),
    response: field.pageOf(notification),
  },
} as const satisfies Record<string, Route>;
