export { RecoveredScreen as default } from '../../../features/sync/recovered-screen';
