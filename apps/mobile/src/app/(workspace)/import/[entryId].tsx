export { ImportPreviewScreen as default } from '../../../features/import/import-preview-screen';
