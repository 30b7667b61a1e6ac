import type { Flow } from '../../models/flow';
import { StudentHistory } from './StudentHistory';
import { StudentHome } from './StudentHome';

export const studentFlow: Flow = {
  tabs: {
    StudentHome: {
      component: StudentHome,
      path: 'home',
      label: 'student.tabs.home',
      icon: 'qrcode',
    },
    StudentHistory: {
      component: StudentHistory,
      path: 'history',
      label: 'student.tabs.history',
      icon: 'chart-simple',
    },
  },
};
