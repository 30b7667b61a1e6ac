import type { Flow } from '../../models/flow';
import { Home } from './Home';

export const parentFlow: Flow = {
  tabs: {
    Home: {
      component: Home,
      path: 'home',
      label: 'parent.tabs.home',
      icon: 'house',
    },
  },
  screens: {},
};

/** Open to every role. */
export const receiptFlow: Flow = { screens: {} };
