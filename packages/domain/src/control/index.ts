export type * from './audit';
export * from './periodic-review';
export * from './next-review';
export * from './trail';
