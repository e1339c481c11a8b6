export { createExpoEnvironment } from './expo-environment';
export { PREVIEW_DIRECTORY } from './page-assets';
export { startPreviewServer } from './preview-server';
