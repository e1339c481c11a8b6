export * from './acknowledgements';
export * from './periodic-reviews';
export { countLibraryTasks, type LibraryTask } from '../library/library-tasks';
export * from './trail';
