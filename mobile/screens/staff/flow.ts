import type { Flow } from '../../models/flow';
import { Dashboard } from './Dashboard';

export const staffFlow: Flow = {
  tabs: {
    Dashboard: {
      component: Dashboard,
      path: 'dashboard',
      label: 'staff.tabs.dashboard',
      icon: 'gauge-high',
    },
  },
  screens: {},
};

/** What an admin has beyond other staff. */
export const officeFlow: Flow = { tabs: {}, screens: {} };
