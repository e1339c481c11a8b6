export type * from './services';
