export { default as BarCanvas } from './SkiaBars';

export const canDraw = (): boolean => true;
