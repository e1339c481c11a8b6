export * from './event-photos';
export * from './handover';
export * from './labels';
export * from './progress';
export * from './readings';
export * from './schema';
export * from './step-speech';
export * from './validate-run';
