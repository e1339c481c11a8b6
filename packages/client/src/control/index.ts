export { countLibraryTasks, type LibraryTask } from '../library/library-tasks';
export * from './acknowledgements';
export * from './audit-trail';
export * from './master-list';
export * from './periodic-reviews';
export * from './trail';
