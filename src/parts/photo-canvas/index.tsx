export { default as PhotoCanvas } from './canvas';
