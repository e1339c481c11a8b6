export { ImportLayout as default } from '../../../features/import/import-layout';
