import * as z from 'zod';
import type { Route } from '../route';
import { accountRoutes } from './accounts';
import { counterRoutes } from './counter';
import { familyRoutes } from './family';
import { historyRoutes } from './history';
import { officeRoutes } from './office';
import { supportRoutes } from './support';
import { topupRoutes } from './topups';

/** The whole API. The server, the app and the OpenAPI document all read this. */
export const routes = {
  health: {
    method: 'GET',
    path: '/health',
    summary: '200 when the service and its database are ready',
    audience: 'anyone',
    response: z.object({ ok: z.literal(true), demo: z.boolean() }),
  },
  ...accountRoutes,
  ...familyRoutes,
  ...historyRoutes,
  ...topupRoutes,
  ...counterRoutes,
  ...officeRoutes,
  ...supportRoutes,
} as const satisfies Record<string, Route>;
