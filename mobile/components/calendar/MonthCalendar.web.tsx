import { lazyPart } from '../lazyPart';

export const MonthCalendar = lazyPart(() => import('./MonthGrid'));
