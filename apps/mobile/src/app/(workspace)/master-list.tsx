export { MasterListScreen as default } from '../../features/control/master-list-screen';
