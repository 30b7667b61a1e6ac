import type { Flow } from '../../models/flow';
import { StudentHome } from './StudentHome';

export const studentFlow: Flow = {
  tabs: {
    StudentHome: {
      component: StudentHome,
      path: 'home',
      label: 'student.tabs.home',
      icon: 'qrcode',
    },
  },
};
