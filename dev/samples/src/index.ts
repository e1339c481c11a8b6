export { getIllustrationUri, ILLUSTRATION_NAMES } from './illustrations/illustrations';
export { createEmptyWorkspace, loadSampleWorkspace } from './load-workspace';
