export * from './client-builders';
export * from './content-builders';
export * from './control-builders';
export * from './fake-dependencies';
export * from './event-builders';
export * from './microsoft';
export * from './node-sql-connection';
export * from './voice-builders';
