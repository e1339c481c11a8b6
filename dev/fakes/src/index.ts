export * from './client-builders';
export * from './content-builders';
export * from './fake-dependencies';
