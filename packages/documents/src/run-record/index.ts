export * from './export-run-record';
export type { RunRecordDocument } from './types';
