export type * from './dependencies';
export * from './system-clock';
