export * from './end-run';
export * from './problems';
export * from './run-actions';
export * from './run-queries';
export * from './start-run';
