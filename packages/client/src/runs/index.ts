export * from './run-actions';
export * from './run-queries';
