export { PlacardScreen as default } from '../../../../features/export/export-screen';
