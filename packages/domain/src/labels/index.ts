export * from './check-scan';
export * from './sop-link';
