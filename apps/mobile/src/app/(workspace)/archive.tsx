export { ArchiveScreen as default } from '../../features/library/archive-screen';
