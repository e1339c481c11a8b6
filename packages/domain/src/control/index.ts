export * from './periodic-review';
