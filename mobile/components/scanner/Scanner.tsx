export { default as Scanner } from './CameraScanner';
