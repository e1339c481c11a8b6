export type * from './services';
export type * from './voice-services';
