export * from './acknowledgements';
export * from './periodic-reviews';
