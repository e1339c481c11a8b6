export { TrashScreen as default } from '../../features/library/trash-screen';
