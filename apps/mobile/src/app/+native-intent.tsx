export { redirectSystemPath } from '../features/backup/redirect-system-path';
