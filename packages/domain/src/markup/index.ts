export * from './annotation';
export * from './edit-annotations';
export * from './geometry';
export { fitInFrame, type Bounds, type Point, type Size } from './plane';
