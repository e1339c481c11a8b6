export { getIllustrationUri, ILLUSTRATION_NAMES } from './illustrations/illustrations';
export { loadSampleWorkspace } from './load-workspace';
