export * from './resolve-scan';
