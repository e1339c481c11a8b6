export * from './import-sop';
