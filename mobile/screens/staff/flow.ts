import type { Flow } from '../../models/flow';
import { ConfirmMeal } from './ConfirmMeal';
import { Dashboard } from './Dashboard';
import { EarlierMeal } from './EarlierMeal';
import { RecordTopup } from './RecordTopup';
import { Scan } from './Scan';
import { StaffHistory } from './StaffHistory';

export const staffFlow: Flow = {
  tabs: {
    Dashboard: {
      component: Dashboard,
      path: 'dashboard',
      label: 'staff.tabs.dashboard',
      icon: 'gauge-high',
    },
    Scan: {
      component: Scan,
      path: 'scan',
      label: 'staff.tabs.scan',
      icon: 'qrcode',
    },
    StaffHistory: {
      component: StaffHistory,
      path: 'history',
      label: 'staff.tabs.history',
      icon: 'receipt',
    },
  },
  screens: {
    ConfirmMeal: { component: ConfirmMeal, path: 'confirm-meal/:studentId' },
    RecordTopup: { component: RecordTopup, path: 'record-top-up' },
    EarlierMeal: { component: EarlierMeal, path: 'earlier-meal' },
  },
};
