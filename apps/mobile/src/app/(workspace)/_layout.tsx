export { WorkspaceLayout as default } from '../../features/navigation/workspace-layout';

// A screen that is opened by a link gets the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
