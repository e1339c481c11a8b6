export { UnassignedTextScreen as default } from '../../../../features/import/unassigned-text-screen';
