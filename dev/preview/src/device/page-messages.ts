/** The app's frame posts this to the preview page when the app opens the system settings. */
export const OPEN_SETTINGS_MESSAGE = 'open-settings';
